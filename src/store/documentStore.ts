import { create } from 'zustand';

import type { Page, PageReference, ScannedDocument } from '@/domain/documents/types';

interface DocumentState {
  /** Loaded documents by id, including changes that are still being written. Null marks a missing document. */
  documents: Partial<Record<string, ScannedDocument | null>>;
  /** Pages whose last processing attempt failed. */
  failedPageIds: string[];
  /** Increases with every change that is committed to the database. */
  revision: number;
}

export const useDocumentStore = create<DocumentState>(() => ({
  documents: {},
  failedPageIds: [],
  revision: 0,
}));

export function publishDocument(documentId: string, document: ScannedDocument | null): void {
  useDocumentStore.setState(({ documents }) => ({ documents: { ...documents, [documentId]: document } }));
}

export function getLoadedDocument(documentId: string): ScannedDocument | null | undefined {
  return useDocumentStore.getState().documents[documentId];
}

export function getLoadedPage({ id, documentId }: PageReference): Page | undefined {
  return getLoadedDocument(documentId)?.pages.find((page) => page.id === id);
}

export function setPageFailed(pageId: string, hasFailed: boolean): void {
  useDocumentStore.setState(({ failedPageIds }) => ({
    failedPageIds: [...failedPageIds.filter((id) => id !== pageId), ...(hasFailed ? [pageId] : [])],
  }));
}

export function useHasPageFailed(pageId: string): boolean {
  return useDocumentStore(({ failedPageIds }) => failedPageIds.includes(pageId));
}
