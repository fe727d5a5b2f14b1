import { t } from 'i18next';

import { MAX_PAGE_LONG_SIDE } from '@/domain/documents/limits';
import { getCurrentRender, removePages, updatePages } from '@/domain/documents/pageEdits';
import { FULL_FRAME } from '@/domain/documents/pageGeometry';
import type { Page, PageReference } from '@/domain/documents/types';
import { showSnackbar } from '@/store/messageStore';

import { changeDocument, getCommittedDocument } from './documentChanges';
import {
  deleteSupersededFiles,
  getOriginalPath,
  getPageDirectory,
  getPhotoPath,
  getRenderPath,
} from './pageFiles';
import type { DocumentServices } from './types';

const FULL_SIZE_OUTPUT = { format: 'jpeg', longSide: MAX_PAGE_LONG_SIDE, quality: 88 } as const;
const THUMBNAIL_OUTPUT = { format: 'jpeg', longSide: 320, quality: 80 } as const;

export async function getCommittedPage({ id, documentId }: PageReference): Promise<Page | undefined> {
  return (await getCommittedDocument(documentId))?.pages.find((page) => page.id === id);
}

function changePage(
  { database }: DocumentServices,
  { id, documentId }: PageReference,
  getChanges: (page: Page) => Partial<Page>,
): Promise<void> {
  return changeDocument(database, documentId, (document) => updatePages(document, [id], getChanges));
}

async function removeDamagedPage({ database, files }: DocumentServices, page: Page): Promise<void> {
  await changeDocument(database, page.documentId, (document) => removePages(document, [page.id]));
  showSnackbar({ message: t('editor.addPage.damaged') });
  await files.deletePath(getPageDirectory(page));
}

async function storeOriginal(services: DocumentServices, page: Page): Promise<void> {
  const { files } = services;
  const image = await services.normalizePhoto(await files.getUri(getPhotoPath(page)));
  if (!image) return removeDamagedPage(services, page);
  const { bytes, width, height } = image;
  await files.writeBytes(getOriginalPath(page), bytes);
  const detectedCorners = await services.runPageTask('detectCorners', bytes);
  await changePage(services, page, () => ({
    original: { width, height, detectedCorners },
    corners: detectedCorners ?? FULL_FRAME,
  }));
}

async function storeRender(services: DocumentServices, page: Page): Promise<void> {
  const { files } = services;
  const edits = { corners: page.corners, rotation: page.rotation, filter: page.filter };
  const [{ bytes, width, height }, thumbnail] = await services.runPageTask('renderPage', {
    originalBytes: await files.readBytes(getOriginalPath(page)),
    edits,
    outputs: [FULL_SIZE_OUTPUT, THUMBNAIL_OUTPUT],
  });
  await files.writeBytes(getRenderPath(page, edits, 'full'), bytes);
  await files.writeBytes(getRenderPath(page, edits, 'thumbnail'), thumbnail.bytes);
  await changePage(services, page, () => ({ render: { width, height, byteCount: bytes.length, edits } }));
}

/**
 * Runs the steps that the page still needs. Each step writes new files before it commits, and old files are
 * deleted last, so the function can resume after a failure or a kill at any point.
 */
export async function processPage(services: DocumentServices, reference: PageReference): Promise<void> {
  let page = await getCommittedPage(reference);
  if (!page?.needsProcessing) return;
  try {
    if (!page.original) await storeOriginal(services, page);
    page = await getCommittedPage(reference);
    if (page?.original && !getCurrentRender(page)) await storeRender(services, page);
  } finally {
    page = await getCommittedPage(reference);
    if (page) await deleteSupersededFiles(services.files, page);
  }
  if (page)
    await changePage(services, page, (latestPage) => ({ needsProcessing: !getCurrentRender(latestPage) }));
}
