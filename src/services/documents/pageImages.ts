import { getCurrentRender } from '@/domain/documents/pageEdits';
import type { Page, PageReference } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import type { EncodedImage, OutputOptions } from '@/imaging/page/pageTasks';
import type { StoragePath } from '@/platform/files/types';

import { openDocument } from './documentChanges';
import { getOriginalPath, getRenderPath } from './pageFiles';
import { enqueuePage } from './processingQueue';
import { getCommittedPage } from './processPage';
import type { DocumentServices } from './types';

/** Processes the page until `selectResult` returns a value for its committed state. */
async function processPageUntil<Result>(
  services: DocumentServices,
  reference: PageReference,
  selectResult: (page: Page) => Result | null,
): Promise<[Page, Result]> {
  await openDocument(services.database, reference.documentId);
  for (;;) {
    const page = await getCommittedPage(reference);
    if (!page) throw new Error(`Page ${reference.id} does not exist in document ${reference.documentId}`);
    const result = selectResult(page);
    if (result) return [page, result];
    await enqueuePage(services, page);
  }
}

/** Resolves to the stored full-size JPEG once it shows every edit made so far. */
export async function getRenderedPage(
  services: DocumentServices,
  reference: PageReference,
): Promise<Size & { path: StoragePath; byteCount: number }> {
  const [page, { edits, ...details }] = await processPageUntil(services, reference, getCurrentRender);
  return { ...details, path: getRenderPath(page, edits, 'full') };
}

/** Renders the page from its original with every edit made so far. Nothing is stored. */
export async function renderPageImage(
  services: DocumentServices,
  reference: PageReference,
  output: OutputOptions,
): Promise<EncodedImage> {
  const [page] = await processPageUntil(services, reference, ({ original }) => original);
  const originalBytes = await services.files.readBytes(getOriginalPath(page));
  const [image] = await services.runPageTask('renderPage', { originalBytes, edits: page, outputs: [output] });
  return image;
}
