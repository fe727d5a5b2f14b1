import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { normalizeDecodedCode } from '@/domain/codes/normalizeDecodedCode';
import { CODE_FORMATS, type DecodedCode } from '@/domain/scan';

/** `format` and `expectedText` are null for an image without a code. */
const entrySchema = z.object({
  file: z.string(),
  format: z.enum(CODE_FORMATS).nullish(),
  expectedText: z.string().nullish(),
});

export const VERDICTS = ['correct', 'wrong', 'missed', 'falsePositive', 'trueNegative'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Reads the manifest.json of `corpusDirectory`. */
export function readCorpus(corpusDirectory: string) {
  const manifest: unknown = JSON.parse(readFileSync(resolve(corpusDirectory, 'manifest.json'), 'utf8'));
  return z
    .array(entrySchema)
    .parse(manifest)
    .map(({ file, format, expectedText }) => ({
      file,
      uri: pathToFileURL(resolve(corpusDirectory, file)).href,
      expectedCode:
        format && expectedText ? normalizeDecodedCode({ type: format, data: expectedText }) : null,
    }));
}

export function getVerdict(expectedCode: DecodedCode | null, codes: DecodedCode[]): Verdict {
  if (!expectedCode) return codes.length > 0 ? 'falsePositive' : 'trueNegative';
  if (codes.length === 0) return 'missed';
  const getComparisonKey = ({ format, value }: DecodedCode) => `${format}:${value.replaceAll('\r\n', '\n')}`;
  return codes.map(getComparisonKey).includes(getComparisonKey(expectedCode)) ? 'correct' : 'wrong';
}
