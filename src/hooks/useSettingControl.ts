import { useServices } from '@/contexts/ServicesContext';
import type { SettingKey, Settings } from '@/domain/settings';
import { saveSetting } from '@/services/settings/saveSetting';
import { useSetting } from '@/store/settingsStore';

/** Returns the `value` and `onChange` props of the control for `key`. `onApplied` runs after each change. */
export function useSettingControl<Key extends SettingKey>(key: Key, onApplied?: () => void) {
  const { database } = useServices();
  return {
    value: useSetting(key),
    onChange(value: Settings[Key]): void {
      void saveSetting(database, key, value);
      onApplied?.();
    },
  };
}
