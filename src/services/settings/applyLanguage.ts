import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

import { createTaskQueue } from '@/domain/createTaskQueue';
import { resolveLanguage, type Settings } from '@/domain/settings';
import { changeLanguage } from '@/i18n';

const enqueueTask = createTaskQueue();

/** Loads the strings and fonts for `preference` and switches to them. The last call wins. */
export function applyLanguage(preference: Settings['language']): Promise<void> {
  return enqueueTask(async () => {
    const language = resolveLanguage(
      preference,
      getLocales().map((locale) => locale.languageTag),
    );
    if (language === i18next.language) return;
    if (language === 'hi') {
      await loadAsync({
        'NotoSansDevanagari-500': NotoSansDevanagari_500Medium,
        'NotoSansDevanagari-700': NotoSansDevanagari_700Bold,
      });
    }
    await changeLanguage(language);
  });
}
