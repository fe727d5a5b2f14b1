import { reduceToPixelCount } from '@/domain/codes/imageLimits';
import type { DecoderResult } from '@/domain/codes/normalizeDecodedCode';
import type { Size } from '@/domain/geometry';
import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

const MAX_FIRST_PASS_PIXEL_COUNT = 8_000_000;

const READER_OPTIONS: ReaderOptions = {
  formats: [
    'QRCode',
    'EAN13',
    'EAN8',
    'UPCA',
    'UPCE',
    'Code128',
    // 'Code39' would rewrite values that are also valid in Code 32 or full ASCII mode.
    'Code39Std',
    'Code93',
    'ITF',
    'Codabar',
    'AztecCode',
    'DataMatrix',
    'PDF417',
  ],
  textMode: 'Plain',
  // With the default of 2, two adjacent rows of a photo can agree on a wrong value.
  minLineCount: 3,
};

/** ZXing blocks the thread in proportion to the pixel count, so a large file is reduced for the first pass. */
export function getFirstPassSize(size: Size): Size {
  return reduceToPixelCount(size, MAX_FIRST_PASS_PIXEL_COUNT);
}

/** The still-image decoder of the browser preview, the tests and the evaluation. */
export async function decodeRgbaPixels(
  pixels: Size & { data: Uint8Array | Uint8ClampedArray },
): Promise<DecoderResult[]> {
  // Node has no ImageData class, and zxing-wasm reads only these three properties.
  const barcodes = await readBarcodes(pixels as ImageData, READER_OPTIONS);
  return barcodes.map(({ format, text }) => ({ type: format, data: text }));
}
