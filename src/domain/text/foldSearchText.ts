const NON_ASCII = /[^\x00-\x7f]/;
/** Combining accents, the Devanagari nukta, and invisible formatting characters. */
const IGNORED_CHARACTERS = /[\u00ad\u0300-\u036f\u093c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g;

/** Characters that have a plain equivalent but no Unicode decomposition. */
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`, 'g');

/** Removes differences of case, accents, character width and quote style. Devanagari vowel signs stay. */
export function foldSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => PLAIN_EQUIVALENTS[character]);
}
