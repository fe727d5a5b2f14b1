const NON_ASCII = /[^\u0000-\u007f]/;
/** Latin, Greek and Cyrillic accents, the Devanagari nukta and invisible characters. Vowel signs are letters. */
const IGNORED_MARKS = /[\u0300-\u036f]|\u093c|[\u00ad\u200b-\u200f\u2060]|\ufe0f/g;
/** Characters that Unicode does not decompose into what people type in their place. */
const REPLACEMENTS: Record<string, string> = {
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
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accent and character width. Apply it to both the query and the text. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}
