import type { Page, PageFilter, Rotation } from '@/domain/documents/types';

import type { SqlExecutor } from './types';

export interface PageRow {
  id: string;
  document_id: string;
  corners_json: string;
  rotation: Rotation;
  filter_name: PageFilter;
  original_json: string;
  render_json: string;
  needs_processing: number;
}

export function parsePageRow(row: PageRow): Page {
  return {
    id: row.id,
    documentId: row.document_id,
    isIncognito: false,
    corners: JSON.parse(row.corners_json),
    rotation: row.rotation,
    filter: row.filter_name,
    original: JSON.parse(row.original_json),
    render: JSON.parse(row.render_json),
    needsProcessing: row.needs_processing === 1,
  };
}

/** Writes only the rows in which `pages` differs from `storedPages`. */
export async function writePages(
  transaction: SqlExecutor,
  storedPages: Page[],
  pages: Page[],
): Promise<void> {
  const pageIds = new Set(pages.map(({ id }) => id));
  const removedIds = storedPages.map(({ id }) => id).filter((id) => !pageIds.has(id));
  if (removedIds.length > 0) {
    await transaction.runAsync('DELETE FROM pages WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(removedIds),
    ]);
  }
  const changedRows = [...pages.entries()]
    .filter(([index, page]) => page !== storedPages[index])
    .map(([index, page]) => [
      page.id,
      page.documentId,
      index,
      JSON.stringify(page.corners),
      page.rotation,
      page.filter,
      JSON.stringify(page.original),
      JSON.stringify(page.render),
      Number(page.needsProcessing),
    ]);
  if (changedRows.length > 0) {
    const placeholders = changedRows.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ');
    await transaction.runAsync(`INSERT OR REPLACE INTO pages VALUES ${placeholders}`, changedRows.flat());
  }
}

/** Returns the members of `pageIds` that have no row. */
export async function findUnknownPageIds(database: SqlExecutor, pageIds: string[]): Promise<string[]> {
  const rows = await database.getAllAsync<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM pages)',
    [JSON.stringify(pageIds)],
  );
  return rows.map(({ value }) => value);
}

export async function listUnprocessedDocumentIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.getAllAsync<Pick<PageRow, 'document_id'>>(
    'SELECT DISTINCT document_id FROM pages WHERE needs_processing',
    [],
  );
  return rows.map((row) => row.document_id);
}
