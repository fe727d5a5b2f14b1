import { t } from 'i18next';

import { createTaskQueue } from '@/domain/createTaskQueue';
import type { Page, PageReference } from '@/domain/documents/types';
import { getLoadedDocument, getLoadedPage, setPageFailed } from '@/store/documentStore';
import { showSnackbar } from '@/store/messageStore';

import { processPage } from './processPage';
import type { DocumentServices } from './types';

const enqueueJob = createTaskQueue();
/** Jobs that have not started, by page id. A job reads the page when it starts, so one serves many edits. */
const waitingJobs = new Map<string, Promise<void>>();
let latestJob: { pageId: string; completion: Promise<void> } | undefined;

/** Resolves when the edits made to the page so far are rendered. Pages are processed one at a time. */
export function enqueuePage(services: DocumentServices, page: PageReference): Promise<void> {
  const job =
    waitingJobs.get(page.id) ??
    enqueueJob(() => {
      waitingJobs.delete(page.id);
      const result = processPage(services, page);
      latestJob = { pageId: page.id, completion: result.catch(() => setPageFailed(page.id, true)) };
      setPageFailed(page.id, false);
      return result;
    });
  waitingJobs.set(page.id, job);
  return job;
}

/** Starts background processing of every page of a loaded document that needs it. */
export function processDocument(services: DocumentServices, documentId: string): void {
  for (const page of getLoadedDocument(documentId)?.pages ?? []) {
    if (!page.needsProcessing || waitingJobs.has(page.id)) continue;
    enqueuePage(services, page).catch(() => {
      if (getLoadedPage(page)) showSnackbar({ message: t('common.saveFailed') });
    });
  }
}

/** Resolves when no running job writes files for any of `pages`. */
export async function waitForRunningJob(pages: readonly Page[]): Promise<void> {
  if (pages.some(({ id }) => id === latestJob?.pageId)) await latestJob?.completion;
}
