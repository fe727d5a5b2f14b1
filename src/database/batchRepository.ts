import type { CodeFormat } from '@/domain/scan';

import type { SqlExecutor } from './types';

/** An item of the one active batch. A finished or discarded batch leaves no rows. */
export interface BatchItemRow {
  id: string;
  value: string;
  isEncrypted: number;
  format: CodeFormat;
  createdAt: string;
}

export async function insertBatchItem(database: SqlExecutor, row: BatchItemRow): Promise<void> {
  await database.runAsync(
    'INSERT INTO batch_items (id, value, is_encrypted, format, created_at) VALUES (?, ?, ?, ?, ?)',
    [row.id, row.value, row.isEncrypted, row.format, row.createdAt],
  );
}

/** Returns the newest item first. */
export function listBatchItems(database: SqlExecutor): Promise<BatchItemRow[]> {
  return database.getAllAsync(
    'SELECT id, value, is_encrypted AS isEncrypted, format, created_at AS createdAt FROM batch_items ORDER BY rowid DESC',
    [],
  );
}

export async function deleteBatchItems(database: SqlExecutor, ids: string[]): Promise<void> {
  await database.runAsync('DELETE FROM batch_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
