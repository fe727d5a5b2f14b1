import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '@/database/types';

let connection: SqlExecutor | undefined;

/** On Android, a second open shares the native handle, which closes when either object is collected. */
export async function openSqliteConnection(): Promise<SqlExecutor> {
  return (connection ??= await openDatabaseAsync('scanwren.db'));
}
