import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { createTaskQueue } from '@/domain/createTaskQueue';
import { MAX_PAGE_COUNT, MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/domain/documents/limits';
import { insertPage } from '@/domain/documents/pageEdits';
import { FULL_FRAME } from '@/domain/documents/pageGeometry';
import { isTruncatedImage } from '@/domain/documents/photoBytes';
import type { Page, Photo } from '@/domain/documents/types';
import { deleteTemporaryImage } from '@/services/decode/temporaryImages';

import { editDocument, openDocument } from './documentChanges';
import { getPhotoPath, retainedPageIds } from './pageFiles';
import { processDocument } from './processingQueue';
import { deletePageFiles } from './removePages';
import type { DocumentServices } from './types';

class PhotoRejectedError extends Error {
  constructor(readonly reason: 'damaged' | 'tooLarge' | 'tooManyPages') {
    super(`Photo rejected with reason ${reason}`);
  }
}

/** Keeps pages in call order, and only one photo's bytes in memory. */
const enqueuePhoto = createTaskQueue();

async function readPhoto(services: DocumentServices, { uri, width, height }: Photo): Promise<Uint8Array> {
  // Pickers report 0 or -1 as the size of a damaged file, but also of a valid one that they cannot measure.
  if (Math.min(width, height) <= 0 && !(await services.normalizePhoto(uri)))
    throw new PhotoRejectedError('damaged');
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new PhotoRejectedError('tooLarge');
  const bytes = await services.files.readExternalFile(uri);
  if (bytes.length > MAX_PHOTO_MEGABYTES * 1e6) throw new PhotoRejectedError('tooLarge');
  if (isTruncatedImage(bytes)) throw new PhotoRejectedError('damaged');
  return bytes;
}

async function storePhoto(services: DocumentServices, documentId: string, photo: Photo): Promise<string> {
  const { database, files } = services;
  const document = await openDocument(database, documentId);
  if (!document) throw new Error(`Document ${documentId} does not exist`);
  if (document.pages.length >= MAX_PAGE_COUNT) throw new PhotoRejectedError('tooManyPages');
  const bytes = await readPhoto(services, photo);
  const page: Page = {
    id: randomUUID(),
    documentId,
    isIncognito: document.isIncognito,
    corners: FULL_FRAME,
    rotation: 0,
    filter: 'auto',
    original: null,
    render: null,
    needsProcessing: true,
  };
  retainedPageIds.add(page.id);
  try {
    await files.writeBytes(getPhotoPath(page), bytes);
    await editDocument(database, documentId, (latestDocument) =>
      insertPage(latestDocument, page, latestDocument.pages.length),
    );
  } catch (error) {
    await deletePageFiles(files, [page]);
    throw error;
  }
  processDocument(services, documentId);
  return page.id;
}

/**
 * Appends `photo` as a page and resolves to its id as soon as the photo is stored; detection and rendering
 * follow in the background. The file at `photo.uri` is deleted whatever the outcome.
 */
export async function addPage(services: DocumentServices, documentId: string, photo: Photo): Promise<string> {
  try {
    return await enqueuePhoto(() => storePhoto(services, documentId, photo));
  } finally {
    // A failed deletion must not report a stored page as lost.
    await deleteTemporaryImage(services.files, photo.uri);
  }
}

/** Explains a rejection of `addPage` to the user. */
export function getAddPageMessage(error: unknown): string {
  if (!(error instanceof PhotoRejectedError)) return t('common.saveFailed');
  return t(`editor.addPage.${error.reason}`, {
    maxPageCount: MAX_PAGE_COUNT,
    maxMegapixels: MAX_PHOTO_MEGAPIXELS,
    maxMegabytes: MAX_PHOTO_MEGABYTES,
  });
}
