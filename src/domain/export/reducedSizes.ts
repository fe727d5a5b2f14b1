import type { Size } from '../geometry';

/**
 * `maxPixelCount` limits the area rather than the long side, so that a long receipt keeps its resolution.
 * On A4 the values equal 144 and 180 dots per inch.
 */
export const REDUCED_SIZES = {
  small: { maxPixelCount: 2_000_000, quality: 70, maxJpegByteCount: 300_000 },
  medium: { maxPixelCount: 3_130_000, quality: 80, maxJpegByteCount: 750_000 },
};

/** Below this JPEG quality, ringing makes 10 pt text hard to read. */
const MIN_QUALITY = 20;

/** Returns the long side at which an image of `size` has at most `maxPixelCount` pixels. Never enlarges. */
export function getReducedLongSide({ width, height }: Size, maxPixelCount: number): number {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return Math.floor(Math.max(width, height) * scale);
}

/** Returns the JPEG quality to try after `quality` gave `byteCount` bytes, or null to keep that result. */
export function getNextQuality(quality: number, byteCount: number, maxByteCount: number): number | null {
  if (byteCount <= maxByteCount || quality <= MIN_QUALITY) return null;
  // File size grows roughly with the square root of the quality. The margin makes a third attempt rare.
  const nextQuality = Math.floor(0.95 * quality * (maxByteCount / byteCount) ** 2);
  return Math.max(MIN_QUALITY, nextQuality);
}
