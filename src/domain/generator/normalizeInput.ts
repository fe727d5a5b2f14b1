import { removeBidiControls } from '@/domain/text/removeBidiControls';

/** Arabic-Indic, Persian and Devanagari digits. */
const LOCAL_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660];

/** Removes surrounding spaces and the invisible characters that other apps copy with a value. */
function cleanPastedValue(text: string): string {
  return removeBidiControls(text)
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .trim();
}

/** Converts local digits, full-width forms and typographic dashes to ASCII. */
export function normalizeNumerals(text: string): string {
  return cleanPastedValue(text)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u3002/g, '.')
    .replace(LOCAL_DIGIT, (digit) => {
      const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
      return String(offsets.find((offset) => offset >= 0));
    });
}

/** Removes formatting, including the "(0)" after a country code, which must not be dialled. */
export function normalizePhoneNumber(text: string): string {
  return normalizeNumerals(text)
    .replace(/^tel:|[\s./-]/gi, '')
    .replace(/^((?:\+|00)\d{1,3})\(0\)/, '$1')
    .replace(/[()[\]]/g, '');
}

/** Also accepts `mailto:address` and `Name <address>`. */
export function normalizeEmailAddress(text: string): string {
  return cleanPastedValue(text)
    .normalize('NFKC')
    .replace(/\u3002/g, '.')
    .replace(/^[^<]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '');
}

export function normalizeLink(text: string): string {
  return cleanPastedValue(text).replace(/^https?:/i, (scheme) => scheme.toLowerCase());
}

export function addHttpsScheme(link: string): string {
  return `https://${cleanPastedValue(link).replace(/^(?:https?)?:?\/+/i, '')}`;
}

export function normalizeLineBreaks(text: string, lineBreak: '\n' | '\r\n'): string {
  return text.replace(/\r\n?|\n/g, lineBreak);
}
