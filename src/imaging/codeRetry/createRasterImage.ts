import type { SkImage } from '@shopify/react-native-skia';

import { readRgbaPixels, RGBA_PIXELS, runInSkiaScope, type SkiaApi } from '@/imaging/skia';

/**
 * Decodes `bytes` once; Skia would decode a large encoded image again for every region drawn from it.
 * Returns null for an encoding that Skia lacks. The caller disposes of the result.
 */
export function createRasterImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  return runInSkiaScope(skia, ({ own }) => {
    const image = skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(bytes)));
    if (!image) return null;
    if (own(image).getImageInfo().colorType === RGBA_PIXELS.colorType) return image.makeNonTextureImage();
    // In CanvasKit, makeNonTextureImage throws for other colour types, such as greyscale.
    const { data, ...size } = readRgbaPixels(image);
    return skia.Image.MakeImage({ ...size, ...RGBA_PIXELS }, own(skia.Data.fromBytes(data)), size.width * 4);
  });
}
