import { buildPayload } from './buildPayload';
import { type GeneratorFields, generatorSchema } from './generatorSchema';
import { countUtf8Bytes, MAX_QR_BYTE_COUNT } from './qrCapacity';
import type {
  GeneratorDraft,
  GeneratorError,
  GeneratorErrorCode,
  GeneratorType,
  TextFieldName,
} from './types';

interface DraftEvaluation {
  /** Null unless `errors` is empty. */
  payload: string | null;
  errors: GeneratorError[];
}

function findLongestField(fields: GeneratorFields): TextFieldName {
  const entries = Object.entries(fields).sort(
    ([, left], [, right]) => String(right).length - String(left).length,
  );
  return entries[0][0] as TextFieldName;
}

/** Returns the payload of a draft that is valid and fits in a QR code, otherwise its errors. */
export function evaluateDraft(type: GeneratorType, draft: GeneratorDraft): DraftEvaluation {
  const result = generatorSchema.safeParse({ ...draft, type });
  if (!result.success) {
    const errors = result.error.issues.map(({ path, message }) => ({
      fieldName: path[0] as TextFieldName,
      code: message as GeneratorErrorCode,
    }));
    return { payload: null, errors };
  }
  const payload = buildPayload(result.data);
  const byteCount = countUtf8Bytes(payload);
  return byteCount <= MAX_QR_BYTE_COUNT
    ? { payload, errors: [] }
    : { payload: null, errors: [{ fieldName: findLongestField(result.data), code: 'capacity', byteCount }] };
}
