/** Windows-1252 bytes 0x80..0x9F. Generators that declare ISO-8859-1 emit them too. */
const WINDOWS_1252_EXTENSION = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

function decodeWindows1252(bytes: number[]): string {
  return bytes.map((byte) => WINDOWS_1252_EXTENSION[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

/** Decodes `=XX` escapes. Bytes that are not UTF-8 are read as Windows-1252 unless `charset` is declared. */
export function decodeQuotedPrintable(text: string, charset: string): string {
  const isLatin1 = /8859-?1$|1252|latin-?1/i.test(charset);
  const utf8Decoder = new TextDecoder();
  return text.replace(/(?:=[\da-f]{2})+/gi, (escapes) => {
    const bytes = escapes
      .slice(1)
      .split('=')
      .map((hexDigits) => parseInt(hexDigits, 16));
    if (isLatin1) return decodeWindows1252(bytes);
    const decodedText = utf8Decoder.decode(Uint8Array.from(bytes));
    return !charset && decodedText.includes('\ufffd') ? decodeWindows1252(bytes) : decodedText;
  });
}
