import type { SqlExecutor } from './types';

/** Returns the number of deleted History rows. If there are any, it also stores a request for `runPendingVacuum`. */
export async function deleteScansByValue(transaction: SqlExecutor, values: string[]): Promise<number> {
  const { changes } = await transaction.runAsync(
    'DELETE FROM scans WHERE value IN (SELECT value FROM json_each(?))',
    [JSON.stringify(values)],
  );
  if (changes > 0) await transaction.execAsync('INSERT INTO vacuum_requests DEFAULT VALUES');
  return changes;
}

/**
 * Removes the copies of deleted rows that the database file and its write-ahead log still hold. Never rejects: the
 * deletion is committed, and every launch repeats the checkpoint.
 */
export function purgeDeletedRows(database: SqlExecutor): Promise<void> {
  return database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

/**
 * Removes the stale copies that B-tree rebalancing leaves in unused page space, which `secure_delete` misses. Never
 * rejects: after a failure or a kill, the request remains for the next call.
 */
export async function runPendingVacuum(database: SqlExecutor): Promise<void> {
  try {
    if (await database.getFirstAsync('SELECT 1 FROM vacuum_requests', []))
      await database.execAsync('VACUUM; DELETE FROM vacuum_requests; PRAGMA wal_checkpoint(TRUNCATE)');
  } catch {
    // On a full disk, this frees the space that the failed VACUUM took in the write-ahead log.
    await purgeDeletedRows(database);
  }
}
