import type { Page } from '@/domain/documents/types';

import { getPageContent, type ImageOptions } from './getPageContent';
import { getRenderedPage } from '../documents/pageImages';
import type { DocumentServices } from '../documents/types';

/**
 * Returns a function that estimates the exported size of pages in bytes. It encodes one page per filter and
 * scales the others by the size of their stored JPEG. Each measured ratio is reused by later calls.
 */
export function createSizeEstimator(services: DocumentServices) {
  const sizeRatios = new Map<string, Promise<number>>();

  return async (pages: Page[], options: ImageOptions, signal?: AbortSignal): Promise<number> => {
    let totalByteCount = 0;
    for (const page of pages) {
      const { byteCount } = await getRenderedPage(services, page);
      if (signal?.aborted) throw new Error(`Size estimate aborted at page ${page.id}`);
      const ratioKey = [options.format, options.size, page.filter].join();
      const sizeRatio =
        sizeRatios.get(ratioKey) ??
        getPageContent(services, page, options).then((content) =>
          typeof content === 'string' ? 1 : content.length / byteCount,
        );
      sizeRatios.set(ratioKey, sizeRatio);
      totalByteCount += byteCount * (await sizeRatio);
    }
    return totalByteCount;
  };
}
