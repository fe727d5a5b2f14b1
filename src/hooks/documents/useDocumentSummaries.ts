import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { listDocumentSummaries } from '@/database/documentRepository';
import type { DocumentSummary } from '@/domain/documents/types';
import { useDocumentStore } from '@/store/documentStore';

interface SummariesState {
  /** Undefined until the first query succeeds. */
  summaries: DocumentSummary[] | undefined;
  hasFailed: boolean;
}

/** Lists the stored documents, newest first, and follows changes while the screen is focused. */
export function useDocumentSummaries(): SummariesState & { reload(): void } {
  const { database } = useServices();
  const isFocused = useIsFocused();
  const revision = useDocumentStore((state) => (isFocused ? state.revision : null));
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);
  const [state, setState] = useState<SummariesState>({ summaries: undefined, hasFailed: false });
  useEffect(() => {
    if (revision === null) return;
    // The database answers in call order, so an older result never replaces a newer one.
    listDocumentSummaries(database).then(
      (summaries) => setState({ summaries, hasFailed: false }),
      () => setState(({ summaries }) => ({ summaries, hasFailed: true })),
    );
  }, [database, revision, reloadCount]);
  return { ...state, reload };
}
