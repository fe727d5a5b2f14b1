import { insertPage, removePages } from '@/domain/documents/pageEdits';
import type { Page, PageReference } from '@/domain/documents/types';
import type { FileStore } from '@/platform/files/types';
import { getLoadedDocument } from '@/store/documentStore';

import { editDocument, openDocument } from './documentChanges';
import { getPageDirectory, retainedPageIds } from './pageFiles';
import { processDocument, waitForRunningJob } from './processingQueue';
import type { DocumentServices } from './types';

/** Deletes the files of removed `pages`. It never rejects: recovery deletes what remains at the next launch. */
export async function deletePageFiles(files: FileStore, pages: readonly Page[]): Promise<void> {
  await waitForRunningJob(pages);
  await Promise.allSettled(pages.map((page) => files.deletePath(getPageDirectory(page))));
  for (const { id } of pages) retainedPageIds.delete(id);
}

export async function discardPages(
  { database, files }: DocumentServices,
  documentId: string,
  pageIds: readonly string[],
): Promise<void> {
  const pages = (await openDocument(database, documentId))?.pages.filter(({ id }) => pageIds.includes(id));
  if (!pages?.length) return;
  await editDocument(database, documentId, (document) => removePages(document, pageIds));
  await deletePageFiles(files, pages);
}

interface PageRemoval {
  restorePage(): Promise<void>;
  deleteFiles(): Promise<void>;
}

/** Removes a page and keeps its files until one method of the result is called. Null when it is already gone. */
export async function removePageReversibly(
  services: DocumentServices,
  { id, documentId }: PageReference,
): Promise<PageRemoval | null> {
  const pages = getLoadedDocument(documentId)?.pages ?? [];
  const index = pages.findIndex((page) => page.id === id);
  if (index < 0) return null;
  // A running job may still write files, which processing deletes after a restore.
  const page = { ...pages[index], needsProcessing: true };
  retainedPageIds.add(id);
  await editDocument(services.database, documentId, (document) => removePages(document, [id]));
  return {
    async restorePage() {
      await editDocument(services.database, documentId, (document) => insertPage(document, page, index));
      processDocument(services, documentId);
    },
    deleteFiles: () => deletePageFiles(services.files, [page]),
  };
}
