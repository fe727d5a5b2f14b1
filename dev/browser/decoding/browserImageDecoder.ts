import { BarcodeDetector } from 'barcode-detector/ponyfill';

import { getScaleForPixelCount } from '@/domain/codes/imageLimits';
import { CODE_FORMATS } from '@/domain/scan';
import { transcodeImageFile } from '@/platform/decoding/transcodeImageFile';
import type { ImageDecoder } from '@/platform/decoding/types';

import { browserFileStore } from '../browserFileStore';
import { MAX_ZXING_PIXEL_COUNT, readRgbaPixels } from './zxingInput';

function loadImageElement(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`The file at ${uri} is not a supported image`));
    image.src = uri;
  });
}

async function decodePixels(pixels: ImageData) {
  const barcodes = await new BarcodeDetector({ formats: [...CODE_FORMATS] }).detect(pixels);
  return barcodes.map(({ format, rawValue }) => ({ type: format, data: rawValue }));
}

export const browserImageDecoder: ImageDecoder = {
  getImageSize: loadImageElement,
  async decodeFile(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, getScaleForPixelCount(bitmap, MAX_ZXING_PIXEL_COUNT));
    const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`Cannot create a ${width}x${height} canvas`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return decodePixels(context.getImageData(0, 0, width, height));
  },
  decodeSkiaImage: (image) => decodePixels(new ImageData(readRgbaPixels(image), image.width())),
  transcodeFile: (uri) => transcodeImageFile(browserFileStore, uri),
};
