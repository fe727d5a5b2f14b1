import type { CodeFormat, DecodedCode } from '@/domain/scan';

import { getCodeKey } from './normalizeDecodedCode';

const ERROR_CORRECTED_FORMATS: CodeFormat[] = ['qr_code', 'aztec', 'data_matrix', 'pdf417'];

/** Without a check digit, text or a part of a longer symbol can read as a short value in every retry. */
const MIN_VALUE_LENGTHS: Partial<Record<CodeFormat, number>> = { itf: 6, codabar: 4, code_39: 3 };

function getRequiredReadCount({ format, value }: DecodedCode): number {
  if (ERROR_CORRECTED_FORMATS.includes(format)) return 1;
  return value.length < (MIN_VALUE_LENGTHS[format] ?? 0) ? Infinity : 2;
}

/** Returns a function that takes the codes of one retry, and returns those that enough retries have read. */
export function createCodeConfirmer(): (codes: DecodedCode[]) => DecodedCode[] {
  const readCounts = new Map<string, number>();
  return (codes) =>
    codes.filter((code) => {
      const readCount = (readCounts.get(getCodeKey(code)) ?? 0) + 1;
      readCounts.set(getCodeKey(code), readCount);
      return readCount >= getRequiredReadCount(code);
    });
}
