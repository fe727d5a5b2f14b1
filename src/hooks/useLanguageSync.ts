import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { applyLanguage } from '@/services/settings/applyLanguage';
import { useSetting } from '@/store/settingsStore';

/** Switches the language when the setting or the system's language list changes. */
export function useLanguageSync(): void {
  const preference = useSetting('language');
  const systemLocales = useLocales();
  useEffect(() => void applyLanguage(preference), [preference, systemLocales]);
}
