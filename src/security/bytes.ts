export type Bytes = Uint8Array<ArrayBuffer>;

export function encodeBase64(bytes: Bytes): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text: string): Bytes {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

/** JSON preserves a leading byte order mark and lone surrogates, which plain UTF-8 does not. */
export function encodeJson(value: unknown): Bytes {
  return encodeUtf8(JSON.stringify(value));
}

export function decodeJson(bytes: Bytes): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export function concatenateBytes(...parts: Bytes[]): Bytes {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
