const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK_TYPE = 0x49454e44;
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function hasJpegEnd(bytes: Uint8Array): boolean {
  let offset = 2;
  // Header segments are skipped by length, because an EXIF thumbnail has an end marker of its own.
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    offset += bytes[offset + 1] === 0xff ? 1 : 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  }
  // Motion photos append a video, so the marker need not be last.
  let index = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (index > offset && bytes[index - 1] !== 0xff) index = bytes.lastIndexOf(JPEG_END_OF_IMAGE, index - 1);
  return index > offset;
}

function hasPngEnd(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) return true;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

/** Detects a JPEG or PNG that ends early, which system decoders accept and fill with grey. */
export function isTruncatedImage(bytes: Uint8Array): boolean {
  if (hasSignature(bytes, [0xff, 0xd8])) return !hasJpegEnd(bytes);
  return hasSignature(bytes, PNG_SIGNATURE) && !hasPngEnd(bytes);
}

/** Tests the first 8 bytes of a file for PNG, GIF or WebP. */
export function supportsTransparency(header: Uint8Array): boolean {
  return hasSignature(header, PNG_SIGNATURE) || /^(GIF8|RIFF)/.test(String.fromCharCode(...header));
}
