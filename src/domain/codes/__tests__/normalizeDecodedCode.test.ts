import fc from 'fast-check';

import { CODE_FORMATS } from '@/domain/scan';

import { CAMERA_BARCODE_TYPES } from '../cameraBarcodeTypes';
import { normalizeDecodedCode, normalizeDecodedCodes } from '../normalizeDecodedCode';

const getFormat = (type) => normalizeDecodedCode({ type, data: '1' })?.format;

test.each([
  ['expo-camera', CAMERA_BARCODE_TYPES],
  ['BarcodeDetector', CODE_FORMATS],
  ['ML Kit', [256, 32, 64, 512, 1024, 1, 2, 4, 128, 8, 4096, 16, 2048]],
  [
    'Vision',
    'QR EAN13 EAN8 UPCA UPCE Code128 Code39 Code93 ITF14 Codabar Aztec DataMatrix PDF417'
      .split(' ')
      .map((name) => `VNBarcodeSymbology${name}`),
  ],
  [
    'ZXing',
    'QRCode EAN13 EAN8 UPCA UPCE Code128 Code39 Code93 ITF Codabar Aztec DataMatrix PDF417'.split(' '),
  ],
])('maps the 13 formats of %s', (_decoderName, types) => {
  expect(types.map(getFormat)).toEqual(CODE_FORMATS);
});

test.each([
  ['VNBarcodeSymbologyCode39FullASCIIChecksum', 'code_39'],
  ['VNBarcodeSymbologyCode93i', 'code_93'],
  ['VNBarcodeSymbologyI2of5Checksum', 'itf'],
  ['org.iso.PDF417', 'pdf417'],
  ['org.iso.Code39Mod43', 'code_39'],
  ['Code39Ext', 'code_39'],
  ['VNBarcodeSymbologyGS1DataBar', undefined],
  ['unknown', undefined],
  [-1, undefined],
])('maps the variant %s to %s', (type, expectedFormat) => {
  expect(getFormat(type)).toBe(expectedFormat);
});

test.each([
  [{ type: 'ean13', data: '0036000291452' }, 'upc_a', '036000291452'],
  [{ type: 'ean13', data: '036000291452' }, 'upc_a', '036000291452'],
  [{ type: 'ean13', data: '4006381333931' }, 'ean_13', '4006381333931'],
  [{ type: 'upc_e', data: '04252614' }, 'upc_e', '04252614'],
  [{ type: 'upc_e', data: '0042100005264' }, 'upc_e', '04252614'],
  [{ type: 'upc_e', data: '0012300000451' }, 'upc_e', '01234531'],
  [{ type: 'upc_e', data: '0012340000053' }, 'upc_e', '01234543'],
  [{ type: 'upc_e', data: '012345000065' }, 'upc_e', '01234565'],
  [{ type: 'codabar', data: 'A40156B' }, 'codabar', '40156'],
  [{ type: 'codabar', data: '40156' }, 'codabar', '40156'],
  [{ type: 'qr', data: 'Home secret', raw: 'WIFI:S:Home;P:secret;;' }, 'qr_code', 'WIFI:S:Home;P:secret;;'],
  [{ type: 'qr', data: ' text\n', raw: null }, 'qr_code', ' text\n'],
])('normalises %j', (result, format, value) => {
  expect(normalizeDecodedCode(result)).toEqual({ format, value });
});

test('normalising a normalised code changes nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CAMERA_BARCODE_TYPES),
      fc.stringMatching(/^[0-9]{1,14}$/),
      (type, data) => {
        const code = normalizeDecodedCode({ type, data });
        expect(normalizeDecodedCode({ type: code.format, data: code.value })).toEqual(code);
      },
    ),
    { seed: 1 },
  );
});

test('removes empty symbols and duplicates', () => {
  const results = [
    { type: 'qr', data: '' },
    { type: 'ean13', data: '0036000291452' },
    { type: 512, data: '036000291452' },
  ];
  expect(normalizeDecodedCodes(results)).toEqual([{ format: 'upc_a', value: '036000291452' }]);
});
