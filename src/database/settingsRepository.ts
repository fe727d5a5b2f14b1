import { resolveSettings, type SettingKey, type Settings } from '@/domain/settings';

import type { SqlExecutor } from './types';

export async function readSettings(database: SqlExecutor): Promise<Settings> {
  const rows = await database.getAllAsync<{ key: string; value_json: string }>(
    'SELECT key, value_json FROM settings WHERE json_valid(value_json)',
    [],
  );
  return resolveSettings(Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value_json)])));
}

export async function writeSetting<Key extends SettingKey>(
  database: SqlExecutor,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
