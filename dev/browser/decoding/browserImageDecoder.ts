import { readRgbaPixels } from '@/imaging/skia';
import type { ImageDecoder } from '@/platform/decoding/types';
import { encodeImageFile } from '@/platform/imaging/encodeImageFile';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { ZXING_MODULE_OVERRIDES } from '../barcodeDetector';
import { browserFileStore } from '../browserFileStore';
import { decodeRgbaPixels, getFirstPassSize } from './zxingDecoder';

prepareZXingModule({ overrides: ZXING_MODULE_OVERRIDES });

export const browserImageDecoder: ImageDecoder = {
  // The load event needs only the header; React Native's `Image.getSize` would decode every pixel here.
  getImageSize: (uri) =>
    new Promise((resolve, reject) => {
      const image = new Image();
      image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
      image.onerror = () => reject(new Error(`The file at ${uri} is not a supported image`));
      image.src = uri;
    }),
  async decodeFile({ uri }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = getFirstPassSize(bitmap);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`Cannot create a canvas of ${width}x${height}`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return decodeRgbaPixels(context.getImageData(0, 0, width, height));
  },
  decodeSkiaImage: (image) => decodeRgbaPixels(readRgbaPixels(image)),
  transcodeFile: async (uri) => (await encodeImageFile(browserFileStore, uri)).bytes,
};
