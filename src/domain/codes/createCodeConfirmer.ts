import type { CodeFormat, DecodedCode } from '@/domain/scan';

import { getCodeKey } from './normalizeDecodedCode';

const ERROR_CORRECTED_FORMATS: CodeFormat[] = ['qr_code', 'aztec', 'data_matrix', 'pdf417'];

/** Without a check digit, text or a part of a longer symbol can read as a short value in every retry. */
const MIN_VALUE_LENGTHS: Partial<Record<CodeFormat, number>> = { itf: 6, codabar: 4, code_39: 3 };

/**
 * Returns a function that takes the codes of one retry and returns the confirmed ones. A 1D value needs two
 * retries that agree, or three once the retries have read different values.
 */
export function createCodeConfirmer(): (codes: DecodedCode[]) => DecodedCode[] {
  const linearCodeKeys: string[] = [];
  const isErrorCorrected = ({ format }: DecodedCode) => ERROR_CORRECTED_FORMATS.includes(format);
  const getReadCount = (code: DecodedCode) => linearCodeKeys.filter((key) => key === getCodeKey(code)).length;
  return (codes) => {
    const linearCodes = codes.filter(
      (code) => !isErrorCorrected(code) && code.value.length >= (MIN_VALUE_LENGTHS[code.format] ?? 0),
    );
    linearCodeKeys.push(...linearCodes.map(getCodeKey));
    const requiredReadCount = new Set(linearCodeKeys).size > 1 ? 3 : 2;
    return codes.filter((code) => isErrorCorrected(code) || getReadCount(code) >= requiredReadCount);
  };
}
