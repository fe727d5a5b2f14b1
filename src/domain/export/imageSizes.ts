import type { Size } from '../geometry';
import type { ExportSize } from './exportOptions';

/**
 * `maxPixelCount` limits the area rather than the long side, so that a long receipt keeps its resolution.
 * On A4 the values equal 144 and 180 dots per inch.
 */
export const SIZE_LIMITS: Record<ExportSize, { maxPixelCount: number; maxJpegByteCount: number }> = {
  small: { maxPixelCount: 2_000_000, maxJpegByteCount: 300_000 },
  medium: { maxPixelCount: 3_130_000, maxJpegByteCount: 750_000 },
  full: { maxPixelCount: Infinity, maxJpegByteCount: Infinity },
};

export const INITIAL_JPEG_QUALITIES = { small: 70, medium: 80 };

/** Below this quality, ringing makes 10 pt text hard to read. */
const MIN_JPEG_QUALITY = 20;

/** Returns the factor, at most 1, by which `exportSize` scales each side of a page. */
export function getExportScale({ width, height }: Size, exportSize: ExportSize): number {
  return Math.min(1, Math.sqrt(SIZE_LIMITS[exportSize].maxPixelCount / (width * height)));
}

/** Returns the JPEG quality to try after `quality` gave `byteCount` bytes, or null to keep that result. */
export function getNextQuality(quality: number, byteCount: number, exportSize: ExportSize): number | null {
  const { maxJpegByteCount } = SIZE_LIMITS[exportSize];
  if (byteCount <= maxJpegByteCount || quality <= MIN_JPEG_QUALITY) return null;
  // File size grows roughly with the square root of the quality. The margin makes a third attempt rare.
  const nextQuality = Math.floor(0.95 * quality * (maxJpegByteCount / byteCount) ** 2);
  return Math.max(MIN_JPEG_QUALITY, nextQuality);
}
