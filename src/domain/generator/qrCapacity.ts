/** Byte-mode capacity of a version 40 symbol at error correction levels L and M. */
export const MAX_QR_BYTE_COUNT = 2953;
const MAX_LEVEL_M_BYTE_COUNT = 2331;

export function countUtf8Bytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

export function canEncodeQrCode(value: string): boolean {
  return value !== '' && countUtf8Bytes(value) <= MAX_QR_BYTE_COUNT;
}

export function getErrorCorrectionLevel(byteCount: number): 'M' | 'L' {
  return byteCount <= MAX_LEVEL_M_BYTE_COUNT ? 'M' : 'L';
}
