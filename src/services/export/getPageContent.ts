import type { Page } from '@/domain/documents/types';
import type { ExportOptions } from '@/domain/export/exportOptions';
import { getNextQuality, getReducedLongSide, REDUCED_SIZES } from '@/domain/export/reducedSizes';

import { getRenderedPage, renderPageImage } from '../documents/pageImages';
import type { DocumentServices } from '../documents/types';
import type { FileContent } from '../sharing/temporaryFiles';

export type ImageOptions = Pick<ExportOptions, 'format' | 'size'>;

/** Returns the image of `page` with its latest edits. The pages of a PDF are JPEG images. */
export async function getPageContent(
  services: DocumentServices,
  page: Page,
  { format, size }: ImageOptions,
): Promise<FileContent> {
  const renderedPage = await getRenderedPage(services, page);
  const reducedSize = size === 'full' ? null : REDUCED_SIZES[size];
  const longSide = getReducedLongSide(renderedPage, reducedSize?.maxPixelCount ?? Infinity);
  if (format === 'png')
    return (await renderPageImage(services, page, { format, longSide, quality: 100 })).bytes;
  if (!reducedSize) return renderedPage.path;

  const renderJpeg = async (quality: number): Promise<Uint8Array> => {
    const { bytes } = await renderPageImage(services, page, { format: 'jpeg', longSide, quality });
    const nextQuality = getNextQuality(quality, bytes.length, reducedSize.maxJpegByteCount);
    return nextQuality === null ? bytes : renderJpeg(nextQuality);
  };
  return renderJpeg(reducedSize.quality);
}
