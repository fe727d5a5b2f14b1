import { type BitMatrix, create, type QRCodeMaskPattern } from 'qrcode';

import { countUtf8Bytes, getErrorCorrectionLevel } from '@/domain/generator/qrCapacity';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Scanners expect dark on light, so these do not follow the theme. */
export const QR_COLORS = { dark: '#000000', light: '#FFFFFF' };

interface QrSymbol {
  /** The side length in modules, including the quiet zone. */
  moduleCount: number;
  /** SVG path data that fills the dark modules, one unit per module. */
  path: string;
}

/** Draws one rectangle for each horizontal run of dark modules. */
function createModulePath({ size, data }: BitMatrix): string {
  const rectangles: string[] = [];
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const startColumn = column;
      while (column < size && data[row * size + column]) column++;
      const width = column - startColumn;
      if (width === 0) continue;
      rectangles.push(
        `M${startColumn + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}h${width}v1h-${width}z`,
      );
    }
  }
  return rectangles.join('');
}

/**
 * Encodes `value` as UTF-8 bytes; it must satisfy `canEncodeQrCode`. Without `maskPattern`, all eight
 * masks are scored, which takes about nine tenths of the time.
 */
export function createQrSymbol(value: string, maskPattern?: QRCodeMaskPattern): QrSymbol {
  const data = new TextEncoder().encode(value);
  const errorCorrectionLevel = getErrorCorrectionLevel(data.length);
  const { modules } = create([{ mode: 'byte', data }], { errorCorrectionLevel, maskPattern });
  return { moduleCount: modules.size + 2 * QUIET_ZONE_MODULE_COUNT, path: createModulePath(modules) };
}

const MAX_SCORED_BYTE_COUNT = 100;
/** This mask's period of 6 modules cannot line up with repeated bytes. */
const FIXED_MASK_PATTERN = 6;

/** Creates a symbol quickly enough for every keystroke, by not scoring the masks of a long value. */
export function createLiveQrSymbol(value: string): QrSymbol {
  return createQrSymbol(
    value,
    countUtf8Bytes(value) > MAX_SCORED_BYTE_COUNT ? FIXED_MASK_PATTERN : undefined,
  );
}
