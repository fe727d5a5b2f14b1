import type { DocumentHeader, DocumentSummary, ScannedDocument } from '@/domain/documents/types';

import { parsePageRow, writePages, type PageRow } from './pageRepository';
import type { Database, SqlExecutor } from './types';

interface DocumentPageRow extends PageRow {
  title: string;
  created_at: string;
  updated_at: string;
}

const DOCUMENT_PAGES =
  'pages.*, title, created_at, updated_at FROM documents JOIN pages ON document_id = documents.id';

function parseHeader(row: DocumentPageRow): DocumentHeader {
  return { id: row.document_id, title: row.title, createdAt: row.created_at, updatedAt: row.updated_at };
}

export async function readDocument(
  database: SqlExecutor,
  documentId: string,
): Promise<ScannedDocument | null> {
  const rows = await database.getAllAsync<DocumentPageRow>(
    `SELECT ${DOCUMENT_PAGES} WHERE document_id = ? ORDER BY page_index`,
    [documentId],
  );
  return rows.length > 0
    ? { ...parseHeader(rows[0]), isIncognito: false, pages: rows.map(parsePageRow) }
    : null;
}

/** Returns every document, newest first. */
export async function listDocumentSummaries(database: SqlExecutor): Promise<DocumentSummary[]> {
  const rows = await database.getAllAsync<DocumentPageRow & { page_count: number }>(
    `SELECT (SELECT count(*) FROM pages WHERE document_id = documents.id) AS page_count, ${DOCUMENT_PAGES}
     WHERE page_index = 0 ORDER BY created_at DESC, documents.rowid DESC`,
    [],
  );
  return rows.map((row) => ({
    ...parseHeader(row),
    pageCount: row.page_count,
    firstPage: parsePageRow(row),
  }));
}

/** Replaces `storedDocument` with `document` atomically. A document without pages has no row. */
export async function writeDocument(
  database: Database,
  storedDocument: ScannedDocument,
  { id, title, createdAt, updatedAt, pages }: ScannedDocument,
): Promise<void> {
  if (pages.length === 0) {
    await database.runAsync('DELETE FROM documents WHERE id = ?', [id]);
    return;
  }
  await database.runTransaction(async (transaction) => {
    await transaction.runAsync(
      `INSERT INTO documents VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET title = excluded.title, updated_at = excluded.updated_at`,
      [id, title, createdAt, updatedAt],
    );
    await writePages(transaction, storedDocument.pages, pages);
  });
}
