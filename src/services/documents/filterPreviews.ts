import { createTaskQueue } from '@/domain/createTaskQueue';
import type { Page } from '@/domain/documents/types';
import type { FilterPreviews } from '@/imaging/page/pageTasks';

import { getOriginalPath } from './pageFiles';
import type { DocumentServices } from './types';

/** Separate from the processing queue, so that a preview waits for one background task at most. */
const enqueuePreview = createTaskQueue();

/** Resolves to null when `signal` aborts before rendering starts. */
export function renderFilterPreviews(
  services: DocumentServices,
  page: Page,
  signal: AbortSignal,
): Promise<FilterPreviews | null> {
  return enqueuePreview(async () => {
    if (signal.aborted) return null;
    const originalBytes = await services.files.readBytes(getOriginalPath(page));
    return services.runPageTask('renderPreviews', { originalBytes, corners: page.corners });
  });
}
