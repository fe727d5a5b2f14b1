import { insertPage, updatePages } from '@/domain/documents/pageEdits';
import type { PageEdits, PageReference } from '@/domain/documents/types';

import { editDocument } from './documentChanges';
import { processDocument } from './processingQueue';
import type { DocumentServices } from './types';

/** Resolves when the edits are saved. Their renders follow in the background. */
export async function editPages(
  services: DocumentServices,
  documentId: string,
  pageIds: readonly string[],
  getEdits: (edits: PageEdits) => Partial<PageEdits>,
): Promise<void> {
  await editDocument(services.database, documentId, (document) =>
    updatePages(document, pageIds, (page) => ({ ...getEdits(page), needsProcessing: true })),
  );
  processDocument(services, documentId);
}

export function movePage(
  { database }: DocumentServices,
  { id, documentId }: PageReference,
  index: number,
): Promise<void> {
  return editDocument(database, documentId, (document) => {
    const page = document.pages.find((candidate) => candidate.id === id);
    return page ? insertPage(document, page, index) : document;
  });
}
