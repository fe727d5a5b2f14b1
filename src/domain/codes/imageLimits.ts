import type { Size } from '@/domain/geometry';

/** Admits the photos of 108 MP cameras, whose decoded pixels take 432 MB. */
export const MAX_IMAGE_MEGAPIXELS = 110;

export function isImageTooLarge({ width, height }: Size): boolean {
  return width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000;
}

/** Returns the scale factor at which an image of the given size has `pixelCount` pixels. */
export function getScaleForPixelCount({ width, height }: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / (width * height));
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function reduceToPixelCount(size: Size, maxPixelCount: number): Size {
  return scaleSize(size, Math.min(1, getScaleForPixelCount(size, maxPixelCount)));
}
