const CONTINUATION_BYTE = '%[89ab][\\da-f]';

/** The well-formed UTF-8 byte sequences (RFC 3629), on which `decodeURIComponent` cannot throw. */
const UTF8_SEQUENCE = new RegExp(
  [
    '%[0-7][\\da-f]',
    `%(?:c[2-9a-f]|d[\\da-f])${CONTINUATION_BYTE}`,
    `%(?:e0%[ab]|ed%[89]|e[1-9a-cef]%[89ab])[\\da-f]${CONTINUATION_BYTE}`,
    `%(?:f0%[9ab]|f4%8|f[1-3]%[89ab])[\\da-f]${CONTINUATION_BYTE}${CONTINUATION_BYTE}`,
  ].join('|'),
  'gi',
);

/** Decodes UTF-8 percent escapes and keeps each malformed escape literally. */
export function decodePercentEscapes(text: string): string {
  return text.replace(UTF8_SEQUENCE, (sequence) => decodeURIComponent(sequence));
}
