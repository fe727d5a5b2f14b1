import type { Page, ScannedDocument } from '@/domain/documents/types';
import { addPage } from '@/services/documents/addPage';
import { changeDocument } from '@/services/documents/documentChanges';
import { createDocument, loadDocument } from '@/services/documents/documents';
import { getRenderedPage } from '@/services/documents/pageImages';
import type { DocumentServices } from '@/services/documents/types';
import dayjs from 'dayjs';

import { copyPage } from './copyPage';
import { drawPageScene } from '../browser/sampleCamera/drawPageScene';

export const SAMPLE_DOCUMENTS = [
  { title: 'Rental agreement', pageCount: 3 },
  { title: 'Handover report', pageCount: 5 },
  { title: 'House rules', pageCount: 1 },
  { title: 'Garage lease', pageCount: 2 },
];

const PHOTO_SIZE = { width: 1200, height: 1600 };

async function addScannedPages(
  services: DocumentServices,
  documentId: string,
  { title, pageCount }: (typeof SAMPLE_DOCUMENTS)[number],
): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const canvas = new OffscreenCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
    drawPageScene(canvas.getContext('2d')!, pageNumber, title);
    const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    const id = await addPage(services, documentId, { uri, ...PHOTO_SIZE });
    await getRenderedPage(services, { id, documentId });
  }
}

/** Scans the sample documents. Beyond those, each document is a copy of one page, which needs no rendering. */
export async function addSampleDocuments(services: DocumentServices, documentCount: number): Promise<void> {
  const scannedPages: Page[] = [];
  for (let index = 0; index < documentCount; index++) {
    const sample = SAMPLE_DOCUMENTS[index % SAMPLE_DOCUMENTS.length];
    const isCopy = index >= SAMPLE_DOCUMENTS.length;
    const documentId = createDocument(isCopy ? `${sample.title} ${index + 1}` : sample.title);
    const changes: Partial<ScannedDocument> = { createdAt: dayjs().subtract(index, 'day').toISOString() };
    if (isCopy) {
      changes.pages = [await copyPage(services.files, scannedPages[index % scannedPages.length], documentId)];
    } else {
      await addScannedPages(services, documentId, sample);
      scannedPages.push((await loadDocument(services, documentId))!.pages[0]);
    }
    await changeDocument(services.database, documentId, (document) => ({ ...document, ...changes }));
  }
}
