import type { Page } from '@/domain/documents/types';
import { getExportScale, SIZE_LIMITS } from '@/domain/export/imageSizes';

import { getPageContent, type ImageOptions } from './getPageContent';
import { getRenderedPage } from '../documents/pageImages';
import type { DocumentServices } from '../documents/types';

/**
 * Returns a function that estimates the exported size of pages in bytes. For each filter it encodes the median
 * page and scales the others by the size of their stored JPEG. Later calls reuse each measured ratio.
 */
export function createSizeEstimator(services: DocumentServices) {
  const sizeRatios = new Map<string, Promise<number>>();

  const estimateFilterGroup = async (pages: Page[], options: ImageOptions, signal?: AbortSignal) => {
    const weightedPages = [];
    for (const page of pages) {
      const render = await getRenderedPage(services, page);
      // Detail gets denser in a reduced page, so its file size follows the side length, not the area.
      weightedPages.push({ page, weight: render.byteCount * getExportScale(render, options.size) });
    }
    const sample = weightedPages.sort((left, right) => left.weight - right.weight)[
      Math.floor(pages.length / 2)
    ];
    if (signal?.aborted) throw new Error(`Size estimate aborted before sample page ${sample.page.id}`);

    const ratioKey = [options.format, options.size, sample.page.filter].join();
    const pendingRatio =
      sizeRatios.get(ratioKey) ??
      getPageContent(services, sample.page, options).then((content) =>
        typeof content === 'string' ? 1 : content.length / sample.weight,
      );
    sizeRatios.set(ratioKey, pendingRatio);
    const ratio = await pendingRatio;
    const maxByteCount = options.format === 'png' ? Infinity : SIZE_LIMITS[options.size].maxJpegByteCount;
    return weightedPages.reduce((sum, { weight }) => sum + Math.min(weight * ratio, maxByteCount), 0);
  };

  return async (pages: Page[], options: ImageOptions, signal?: AbortSignal): Promise<number> => {
    let byteCount = 0;
    for (const filter of new Set(pages.map((page) => page.filter))) {
      const groupPages = pages.filter((page) => page.filter === filter);
      byteCount += await estimateFilterGroup(groupPages, options, signal);
    }
    return byteCount;
  };
}
