import type { CodeFormat, DecodedCode } from '@/domain/scan';

export interface DecoderResult {
  /** A format name of expo-camera, AVFoundation, Vision or ZXing, or an ML Kit `Barcode.FORMAT_*` constant. */
  type: string | number;
  data: string;
  /** The payload on Android, where `data` is ML Kit's display text. */
  raw?: string | null;
}

/** Keys are ML Kit constants, and lower-case names without vendor prefix, punctuation or variant suffix. */
const DECODER_KEYS: Record<CodeFormat, [mlKitFormat: number, ...names: string[]]> = {
  qr_code: [256, 'qr', 'qrcode'],
  ean_13: [32, 'ean13', 'isbn'],
  ean_8: [64, 'ean8'],
  upc_a: [512, 'upca'],
  upc_e: [1024, 'upce'],
  code_128: [1, 'code128'],
  code_39: [2, 'code39'],
  code_93: [4, 'code93', 'code93i'],
  itf: [128, 'itf', 'itf14', 'i2of5', 'interleaved2of5'],
  codabar: [8, 'codabar'],
  aztec: [4096, 'aztec', 'azteccode'],
  data_matrix: [16, 'datamatrix'],
  pdf417: [2048, 'pdf417', 'compactpdf417'],
};

const FORMAT_BY_DECODER_KEY = new Map(
  Object.entries(DECODER_KEYS).flatMap(([format, keys]) => keys.map((key) => [key, format as CodeFormat])),
);

/** Each pattern captures the UPC-A digits that UPC-E keeps, in the order of the GS1 zero-suppression rules. */
const UPC_E_COMPRESSIONS: [pattern: RegExp, replacement: string][] = [
  [/^(\d{3})([0-2])0000(\d{3})(\d)$/, '$1$3$2$4'],
  [/^(\d{4})00000(\d{2})(\d)$/, '$1$023$3'],
  [/^(\d{5})00000(\d)(\d)$/, '$1$024$3'],
  [/^(\d{6})0000([5-9])(\d)$/, '$1$2$3'],
];

function getDecoderKey(type: DecoderResult['type']): string | number {
  if (typeof type === 'number') return type;
  return type
    .toLowerCase()
    .replace(/^vnbarcodesymbology|^.*\.|[-_ ]/g, '')
    .replace(/(checksum|fullascii|mod43|std|ext|model[12])+$/, '');
}

/** ZXing reports UPC-E expanded to 13 digits; the other decoders report the 8 printed digits. */
function compressUpcE(digits: string): string {
  const upcA = digits.slice(-12);
  const compression = UPC_E_COMPRESSIONS.find(([pattern]) => pattern.test(upcA));
  return compression ? upcA.replace(...compression) : digits;
}

/** Gives a symbol the same format and value on every decoder. Returns null for an empty or unknown one. */
export function normalizeDecodedCode({ type, data, raw }: DecoderResult): DecodedCode | null {
  const format = FORMAT_BY_DECODER_KEY.get(getDecoderKey(type));
  const value = raw ?? data;
  if (!format || !value) return null;
  switch (format) {
    case 'ean_13':
    case 'upc_a':
      // A UPC-A symbol is identical to the EAN-13 symbol of the same digits after a 0.
      return /^0?\d{12}$/.test(value) ? { format: 'upc_a', value: value.slice(-12) } : { format, value };
    case 'upc_e':
      return { format, value: compressUpcE(value) };
    case 'codabar':
      return { format, value: value.replace(/^[A-D](.+)[A-D]$/i, '$1') };
    default:
      return { format, value };
  }
}

export function getCodeKey({ format, value }: DecodedCode): string {
  return `${format}:${value}`;
}

/** Normalises `results`, and removes unknown symbols and duplicates. */
export function normalizeDecodedCodes(results: DecoderResult[]): DecodedCode[] {
  const codes = results.flatMap((result) => normalizeDecodedCode(result) ?? []);
  return [...new Map(codes.map((code) => [getCodeKey(code), code])).values()];
}
