import { findUnknownPageIds, listUnprocessedDocumentIds } from '@/database/pageRepository';
import type { FileStore, StoragePath } from '@/platform/files/types';

import { loadDocument } from './documents';
import { INCOGNITO_PAGES_DIRECTORY, retainedPageIds, STORED_PAGES_DIRECTORY } from './pageFiles';
import type { DocumentServices } from './types';

async function deleteUnretainedPages(
  files: FileStore,
  directory: StoragePath,
  pageIds: string[],
): Promise<void> {
  for (const pageId of pageIds) {
    if (!retainedPageIds.has(pageId)) await files.deletePath(`${directory}/${pageId}`);
  }
}

/** Deletes the incognito and orphan pages of earlier processes, and resumes their unfinished processing. */
export async function recoverDocuments(services: DocumentServices): Promise<void> {
  const { database, files } = services;
  await deleteUnretainedPages(
    files,
    INCOGNITO_PAGES_DIRECTORY,
    await files.listDirectory(INCOGNITO_PAGES_DIRECTORY),
  );
  const orphanIds = await findUnknownPageIds(database, await files.listDirectory(STORED_PAGES_DIRECTORY));
  await deleteUnretainedPages(files, STORED_PAGES_DIRECTORY, orphanIds);
  for (const documentId of await listUnprocessedDocumentIds(database))
    await loadDocument(services, documentId);
}
