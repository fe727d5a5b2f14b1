import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ScannedDocument } from '@/domain/documents/types';
import { loadDocument } from '@/services/documents/documents';
import { useDocumentStore } from '@/store/documentStore';

/** Returns the live document: undefined while it loads, and null when it is missing or unreadable. */
export function useDocument(documentId: string | null): ScannedDocument | null | undefined {
  const services = useServices();
  const [unreadableId, setUnreadableId] = useState<string>();
  const document = useDocumentStore(({ documents }) => (documentId === null ? null : documents[documentId]));
  useEffect(() => {
    if (documentId !== null) loadDocument(services, documentId).catch(() => setUnreadableId(documentId));
  }, [services, documentId]);
  return document === undefined && unreadableId === documentId ? null : document;
}
