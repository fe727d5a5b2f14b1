import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '@/database/types';

export function openSqliteConnection(): Promise<SqlExecutor> {
  return openDatabaseAsync('scanwren.db');
}
