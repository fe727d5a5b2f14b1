import type { SkImage } from '@shopify/react-native-skia';

/** ZXing blocks the thread in proportion to the pixel count, so a larger file is reduced for the first pass. */
export const MAX_ZXING_PIXEL_COUNT = 4_000_000;

export function readRgbaPixels(image: SkImage): Uint8ClampedArray<ArrayBuffer> {
  const pixels = image.readPixels();
  if (!pixels) throw new Error(`Cannot read the pixels of a ${image.width()}x${image.height()} image`);
  return new Uint8ClampedArray(pixels);
}
