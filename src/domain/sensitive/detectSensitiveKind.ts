import type { ParsedPayload } from '@/domain/payload/types';
import type { CodeFormat, SensitiveKind } from '@/domain/scan';

import { containsCardNumber } from './containsCardNumber';
import { getSeedWords } from './getSeedWords';

const BASE58 = '[1-9A-HJ-NP-Za-km-z]';
const MIN_TOKEN_LENGTH = 26;

function createTokenPattern(patterns: Record<string, string>): RegExp {
  return new RegExp(`^(?:${Object.values(patterns).join('|')})$`);
}

const PRIVATE_KEY = createTokenPattern({
  hexadecimal: '(?:0[xX])?[\\da-fA-F]{64}',
  uncompressedWif: `[59]${BASE58}{50}`,
  compressedWif: `[KLc]${BASE58}{51}`,
  extended: `[xyzYZtuvUV]prv${BASE58}{107}`,
  bip38: `6P${BASE58}{56}`,
});

const CRYPTO_ADDRESS = createTokenPattern({
  // The lookahead excludes serial numbers and MD5 digests.
  bitcoinBase58: `(?![\\da-f]+$|[\\dA-F]+$)[13]${BASE58}{25,34}`,
  bitcoinBech32: 'bc1[02-9ac-hj-np-z]{11,87}|BC1[02-9AC-HJ-NP-Z]{11,87}',
  ethereum: '0[xX][\\da-fA-F]{40}',
});

/** One in ten GTIN-14 carton codes also passes the Luhn check. */
function isGtin14(text: string): boolean {
  if (!/^\d{14}$/.test(text)) return false;
  return [...text].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 1 : 3), 0) % 10 === 0;
}

/** Returns the most sensitive kind of value in `payload`, or null. Only UPI and text are ever flagged. */
export function detectSensitiveKind(payload: ParsedPayload, format: CodeFormat): SensitiveKind | null {
  if (payload.type === 'upi') return 'payment';
  if (payload.type !== 'text') return null;

  const text = payload.fields.text.trim();
  if (/^otpauth(?:-migration)?:|\botpauth(?:-migration)?:\/\//i.test(text)) return 'other';
  if (getSeedWords(text)) return 'seed';
  const tokens = text.split(/[^a-zA-Z\d]+/).filter((token) => token.length >= MIN_TOKEN_LENGTH);
  if (tokens.some((token) => PRIVATE_KEY.test(token))) return 'privateKey';
  if (tokens.some((token) => CRYPTO_ADDRESS.test(token))) return 'crypto';
  if (format === 'itf' && isGtin14(text)) return null;
  return containsCardNumber(text) ? 'payment' : null;
}
