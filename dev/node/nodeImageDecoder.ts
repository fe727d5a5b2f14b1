import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { readRgbaPixels } from '@/imaging/skia';
import type { ImageDecoder } from '@/platform/decoding/types';
import sharp from 'sharp';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { decodeRgbaPixels, getFirstPassSize } from '../browser/decoding/zxingDecoder';

const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

function openImage(uri: string) {
  return sharp(readFileSync(fileURLToPath(uri)), { autoOrient: true, limitInputPixels: false }).flatten({
    background: 'white',
  });
}

/** The browser preview's decoder, with sharp in place of the browser's image codecs. */
export const nodeImageDecoder: ImageDecoder = {
  getImageSize: async (uri) => (await openImage(uri).metadata()).autoOrient,
  async decodeFile({ uri }) {
    const image = openImage(uri);
    const size = getFirstPassSize((await image.metadata()).autoOrient);
    const data = await image
      .resize({ ...size, fit: 'fill' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return decodeRgbaPixels({ ...size, data });
  },
  decodeSkiaImage: (image) => decodeRgbaPixels(readRgbaPixels(image)),
  transcodeFile: async (uri) => new Uint8Array(await openImage(uri).jpeg({ quality: 95 }).toBuffer()),
};
