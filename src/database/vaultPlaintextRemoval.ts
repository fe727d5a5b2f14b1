import type { SqlExecutor } from './types';

/** Returns the number of deleted History rows. */
export async function deleteScansByValue(database: SqlExecutor, values: string[]): Promise<number> {
  const { changes } = await database.runAsync(
    'DELETE FROM scans WHERE value IN (SELECT value FROM json_each(?))',
    [JSON.stringify(values)],
  );
  return changes;
}

/** Removes the copies of deleted rows that the database file and its write-ahead log still hold. */
export function purgeDeletedRows(database: SqlExecutor): Promise<void> {
  return database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes the stale copies that B-tree rebalancing leaves in unused page space, which `secure_delete` misses. */
export function rebuildDatabase(database: SqlExecutor): Promise<void> {
  return database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
