import { readFileSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual, parseArgs } from 'node:util';

import { z } from 'zod';

import { parsePayload } from '@/domain/payload/parsePayload';
import { CODE_FORMATS } from '@/domain/scan';
import { detectSensitiveKind } from '@/domain/sensitive/detectSensitiveKind';

const USAGE = 'Usage: npm run eval:payloads -- CASES_FILE [--output FILE]';

/** An expectation that a case omits is not asserted. */
const caseSchema = z.object({
  id: z.string(),
  value: z.string(),
  format: z.enum(CODE_FORMATS).default('qr_code'),
  expectedType: z.string().optional(),
  expectedFields: z.record(z.string(), z.unknown()).optional(),
  expectedSensitiveKind: z.string().nullish(),
});
type PayloadCase = z.infer<typeof caseSchema>;

function evaluateCase({ id, value, format }: PayloadCase) {
  const payload = parsePayload(value, format);
  return { id, ...payload, sensitiveKind: detectSensitiveKind(payload, format) };
}

function listMismatches(payloadCase: PayloadCase, result: ReturnType<typeof evaluateCase>): string[] {
  const { expectedType, expectedFields, expectedSensitiveKind } = payloadCase;
  const actual: Record<string, unknown> = { ...result, ...result.fields };
  return Object.entries({ type: expectedType, sensitiveKind: expectedSensitiveKind, ...expectedFields })
    .filter(([name, expected]) => expected !== undefined && !isDeepStrictEqual(actual[name], expected))
    .map(
      ([name, expected]) =>
        `${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual[name])}`,
    );
}

function evaluatePayloads(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const cases = z.array(caseSchema).parse(JSON.parse(readFileSync(positionals[0], 'utf8')));
  const results = cases.map(evaluateCase);
  if (values.output) writeFileSync(values.output, `${JSON.stringify(results, null, 2)}\n`);

  let passCount = 0;
  cases.forEach((payloadCase, index) => {
    const mismatches = listMismatches(payloadCase, results[index]);
    if (mismatches.length === 0) passCount++;
    else console.log(`FAIL ${payloadCase.id}: ${mismatches.join('; ')}`);
  });
  console.log(`${passCount}/${cases.length} cases passed`);
}

try {
  evaluatePayloads();
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
}
