import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Returns the QR code in a PNG, with its bytes read as UTF-8, or null. */
export async function decodeQrCode(imageBytes) {
  const [result] = await readBarcodes(new Uint8Array(imageBytes), { formats: ['QRCode'] });
  return result
    ? { value: Buffer.from(result.bytes).toString(), errorCorrectionLevel: result.ecLevel }
    : null;
}
