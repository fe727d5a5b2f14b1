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
