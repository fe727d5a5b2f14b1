import { wordlist } from '@scure/bip39/wordlists/english.js';

const WORD_COUNTS = [12, 15, 18, 21, 24];

/** SeedQR writes each word as its four-digit index in the word list. */
function splitSeedQr(digits: string): string[] {
  return digits.length % 4 === 0
    ? (digits.match(/\d{4}/g) ?? []).map((index) => wordlist[Number(index)])
    : [];
}

function splitPhrase(phrase: string): string[] {
  return phrase
    .toLowerCase()
    .split(/[\s,]+|\d{1,2}[.)]/)
    .filter(Boolean);
}

/** Returns the BIP-39 English words of a phrase or a SeedQR digit string, or null. The checksum is ignored. */
export function getSeedWords(value: string): string[] | null {
  const text = value.trim();
  const words = /\D/.test(text) ? splitPhrase(text) : splitSeedQr(text);
  return WORD_COUNTS.includes(words.length) && words.every((word) => wordlist.includes(word)) ? words : null;
}
