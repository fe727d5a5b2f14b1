import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { DecodedCode } from '@/domain/scan';
import { decodeImage } from '@/services/decode/decodeImage';

import { getVerdict, readCorpus, type Verdict, VERDICTS } from './codes/corpus';
import {
  createNodeDecodeServices,
  createPickedPhoto,
  getCpuTimeMs,
} from '../dev/node/createNodeDecodeServices';

const USAGE = 'Usage: npm run eval:codes -- CORPUS_DIRECTORY [--output FILE]';

interface Evaluation {
  file: string;
  group: string;
  results: DecodedCode[];
  verdict: Verdict;
}

function printSummary(evaluations: Evaluation[]): void {
  const countVerdicts = (subset: Evaluation[]) =>
    Object.fromEntries(
      VERDICTS.map((name) => [name, subset.filter(({ verdict }) => verdict === name).length]),
    );
  const groupNames = [...new Set(evaluations.map(({ group }) => group))];
  const rows = groupNames.map((name) => [
    name,
    countVerdicts(evaluations.filter(({ group }) => group === name)),
  ]);
  console.table({ ...Object.fromEntries(rows), total: countVerdicts(evaluations) });
}

async function evaluateCodes(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const services = createNodeDecodeServices();
  const evaluations: Evaluation[] = [];
  for (const { file, uri, expectedCode } of readCorpus(positionals[0])) {
    const outcome = await decodeImage(services, await createPickedPhoto(uri), { getTimeMs: getCpuTimeMs });
    const results = outcome.status === 'found' ? outcome.codes : [];
    const verdict = getVerdict(expectedCode, results);
    if (verdict !== 'correct' && outcome.status !== 'notFound')
      console.dir({ file, verdict, outcome }, { depth: 3 });
    evaluations.push({ file, group: expectedCode?.format ?? 'none', results, verdict });
  }
  const output = evaluations.map(({ file, results }) => ({ file, results }));
  if (values.output) writeFileSync(values.output, `${JSON.stringify(output, null, 2)}\n`);
  printSummary(evaluations);
}

evaluateCodes().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
