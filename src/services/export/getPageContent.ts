import type { Page } from '@/domain/documents/types';
import type { ExportOptions } from '@/domain/export/exportOptions';
import { getExportScale, getNextQuality, INITIAL_JPEG_QUALITIES } from '@/domain/export/imageSizes';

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
  const { path, width, height } = await getRenderedPage(services, page);
  const longSide = Math.floor(Math.max(width, height) * getExportScale({ width, height }, size));
  if (format === 'png') {
    return (await renderPageImage(services, page, { format, longSide, quality: 100 })).bytes;
  }

  const renderJpeg = async (quality: number): Promise<Uint8Array> => {
    const { bytes } = await renderPageImage(services, page, { format: 'jpeg', longSide, quality });
    const nextQuality = getNextQuality(quality, bytes.length, size);
    return nextQuality === null ? bytes : renderJpeg(nextQuality);
  };
  return size === 'full' ? path : renderJpeg(INITIAL_JPEG_QUALITIES[size]);
}
