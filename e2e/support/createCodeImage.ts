import bwipjs from 'bwip-js';

const ENCODER_OPTIONS = {
  qr_code: { bcid: 'qrcode' },
  ean_13: { bcid: 'ean13', height: 15 },
  ean_8: { bcid: 'ean8', height: 15 },
  upc_a: { bcid: 'upca', height: 15 },
  upc_e: { bcid: 'upce', height: 15 },
  code_128: { bcid: 'code128', height: 15 },
  code_39: { bcid: 'code39', height: 15 },
  code_93: { bcid: 'code93', height: 15, includecheck: true },
  itf: { bcid: 'interleaved2of5', height: 15 },
  codabar: { bcid: 'rationalizedCodabar', height: 15 },
  aztec: { bcid: 'azteccode' },
  data_matrix: { bcid: 'datamatrix' },
  pdf417: { bcid: 'pdf417' },
};

/** Returns a PNG buffer of `value` encoded in `format`, black on white with a quiet zone. */
export function createCodeImage(value, format = 'qr_code', options = {}) {
  const text = format === 'codabar' ? `A${value}B` : value;
  return bwipjs.toBuffer({
    ...ENCODER_OPTIONS[format],
    text,
    scale: 2,
    padding: 14,
    backgroundcolor: 'FFFFFF',
    ...options,
  });
}
