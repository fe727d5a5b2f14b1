import type { DecodedCode } from './scan';

const BAR_HEIGHT_MM = 15;

const FORMAT_OPTIONS = {
  qr_code: { bcid: 'qrcode' },
  ean_13: { bcid: 'ean13', height: BAR_HEIGHT_MM },
  ean_8: { bcid: 'ean8', height: BAR_HEIGHT_MM },
  upc_a: { bcid: 'upca', height: BAR_HEIGHT_MM },
  upc_e: { bcid: 'upce', height: BAR_HEIGHT_MM },
  code_128: { bcid: 'code128', height: BAR_HEIGHT_MM },
  code_39: { bcid: 'code39', height: BAR_HEIGHT_MM },
  code_93: { bcid: 'code93', height: BAR_HEIGHT_MM, includecheck: true },
  itf: { bcid: 'interleaved2of5', height: BAR_HEIGHT_MM },
  codabar: { bcid: 'rationalizedCodabar', height: BAR_HEIGHT_MM },
  aztec: { bcid: 'azteccode' },
  data_matrix: { bcid: 'datamatrix' },
  pdf417: { bcid: 'pdf417' },
};

/** Returns the bwip-js options that draw a code in its own format, black on white with a quiet zone. */
export function getEncoderOptions({ value, format }: DecodedCode) {
  // A stored Codabar value has no start and stop characters.
  const text = format === 'codabar' ? `A${value}B` : value;
  return { ...FORMAT_OPTIONS[format], text, scale: 2, padding: 14, backgroundcolor: 'FFFFFF' };
}
