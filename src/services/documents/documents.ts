import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { ScannedDocument } from '@/domain/documents/types';
import { getLoadedDocument } from '@/store/documentStore';
import { useSettingsStore } from '@/store/settingsStore';

import { editDocument, openDocument, registerDocument } from './documentChanges';
import { processDocument } from './processingQueue';
import { discardPages } from './removePages';
import type { DocumentServices } from './types';

function getDefaultTitle(): string {
  const now = dayjs();
  // A colon is not allowed in the file names that export derives from the title.
  return t('editor.defaultTitle', { date: now.format(t('dates.fullPattern')), time: now.format('HH.mm') });
}

/** Returns the id of a new document, which exists only in memory until it has a page. */
export function createDocument(title = getDefaultTitle()): string {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const isIncognito = useSettingsStore.getState().incognito;
  registerDocument(id, { id, title, createdAt, updatedAt: createdAt, isIncognito, pages: [] });
  return id;
}

/** Loads the document into the store and resumes any unfinished processing of its pages. */
export async function loadDocument(
  services: DocumentServices,
  documentId: string,
): Promise<ScannedDocument | null> {
  const document = await openDocument(services.database, documentId);
  processDocument(services, documentId);
  return document;
}

export function renameDocument(
  { database }: DocumentServices,
  documentId: string,
  title: string,
): Promise<void> {
  return editDocument(database, documentId, (document) => ({ ...document, title }));
}

export async function deleteDocument(services: DocumentServices, documentId: string): Promise<void> {
  await openDocument(services.database, documentId);
  const getPageIds = () => getLoadedDocument(documentId)?.pages.map(({ id }) => id) ?? [];
  // A running import can add a page during each write.
  while (getPageIds().length > 0) await discardPages(services, documentId, getPageIds());
  registerDocument(documentId, null);
}
