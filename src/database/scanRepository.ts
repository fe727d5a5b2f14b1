import type { ScanRecord } from '@/domain/scan';

import type { SqlExecutor } from './types';

export async function insertScans(database: SqlExecutor, records: readonly ScanRecord[]): Promise<void> {
  for (const { id, value, format, type, category, starred, source, createdAt } of records) {
    await database.runAsync('INSERT INTO scans VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
      id,
      value,
      format,
      type,
      category,
      Number(starred),
      source,
      createdAt,
    ]);
  }
}

export async function updateScanStarred(database: SqlExecutor, id: string, starred: boolean): Promise<void> {
  await database.runAsync('UPDATE scans SET starred = ? WHERE id = ?', [Number(starred), id]);
}
