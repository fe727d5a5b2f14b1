import { create } from 'zustand';

import { resolveSettings, type SettingKey, type Settings } from '@/domain/settings';

export const useSettingsStore = create<Settings>(() => resolveSettings({}));

export function useSetting<Key extends SettingKey>(key: Key): Settings[Key] {
  return useSettingsStore((settings) => settings[key]);
}
