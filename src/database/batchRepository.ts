// `value` crosses the bridge as JSON, because expo-sqlite truncates a string at NUL on iOS and in the browser.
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
    "INSERT INTO batch_items (id, value, is_encrypted, format, created_at) VALUES (?, ? ->> '$', ?, ?, ?)",
    [row.id, JSON.stringify(row.value), row.isEncrypted, row.format, row.createdAt],
  );
}

/** Returns the newest item first. */
export async function listBatchItems(database: SqlExecutor): Promise<BatchItemRow[]> {
  const rows = await database.getAllAsync<BatchItemRow>(
    `SELECT id, json_quote(value) AS value, is_encrypted AS isEncrypted, format, created_at AS createdAt
    FROM batch_items ORDER BY rowid DESC`,
    [],
  );
  return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
}

export async function deleteBatchItems(database: SqlExecutor, ids: string[]): Promise<void> {
  await database.runAsync('DELETE FROM batch_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
