/** Splits at the first one-character `separator`; the second part is empty when there is none. */
export function splitOnce(text: string, separator: string | RegExp): [string, string] {
  const index = typeof separator === 'string' ? text.indexOf(separator) : text.search(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
  if (!text.includes('\\')) return text.split(separator);
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\\') {
      index++;
    } else if (text[index] === separator) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  parts.push(text.slice(startIndex));
  return parts;
}
