import { normalizeSearchText } from '@/domain/normalizeSearchText';
import { getPayloadTitle } from '@/domain/payload/getPayloadTitle';
import { parsePayload } from '@/domain/payload/parsePayload';
import type { DecodedCode } from '@/domain/scan';
import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';

/** Keeps a pasted page of text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 100;

/** Returns the text that a search runs over: the value, its percent-decoded form and its title. */
export function createSearchText({ value, format }: DecodedCode): string {
  const variants = [decodePercentEscapes(value), getPayloadTitle(parsePayload(value, format))];
  return normalizeSearchText([value, ...variants.filter((variant) => !value.includes(variant))].join('\n'));
}

/** A scan matches `query` when its search text contains every returned term. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).match(/[^\s\0]+/g))].slice(0, MAX_TERM_COUNT);
}
