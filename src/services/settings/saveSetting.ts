import { t } from 'i18next';

import { writeSetting } from '@/database/settingsRepository';
import type { SqlExecutor } from '@/database/types';
import type { SettingKey, Settings } from '@/domain/settings';
import { showSnackbar } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';

/** Applies `value` synchronously. If the write fails, restores the previous value and tells the user. */
export async function saveSetting<Key extends SettingKey>(
  database: SqlExecutor,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  const previousValue = useSettingsStore.getState()[key];
  useSettingsStore.setState({ [key]: value });
  try {
    await writeSetting(database, key, value);
  } catch {
    if (useSettingsStore.getState()[key] === value) useSettingsStore.setState({ [key]: previousValue });
    showSnackbar({ message: t('common.saveFailed') });
  }
}
