import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';

/** Returns the non-empty, percent-decoded values of the case-insensitive `name`. `+` stays literal. */
export function getQueryValues(query: string, name: string): string[] {
  const prefix = `${name}=`;
  return query
    .split('&')
    .filter((pair) => pair.length > prefix.length && pair.slice(0, prefix.length).toLowerCase() === prefix)
    .map((pair) => decodePercentEscapes(pair.slice(prefix.length)));
}

export function getQueryValue(query: string, name: string): string {
  return getQueryValues(query, name)[0] ?? '';
}
