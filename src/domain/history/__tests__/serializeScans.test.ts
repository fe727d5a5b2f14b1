import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { createSampleScan } from '../../../../dev/sampleData/createSampleScans';
import { serializeScans } from '../serializeScans';

const createRecords = (values) =>
  values.map((value, index) => createSampleScan({ id: `id${index}`, value, starred: index % 2 === 0 }));
const CHUNK_SIZE = 3;
const createLoader = (records) => async (onChunk) => {
  const remainingRecords = [...records];
  while (remainingRecords.length >= CHUNK_SIZE) onChunk(remainingRecords.splice(0, CHUNK_SIZE));
  return remainingRecords;
};
const serializeText = async (records, format) =>
  Buffer.concat(await serializeScans(createLoader(records), format)).toString('utf8');
const parseCsv = async (records) =>
  parse(await serializeText(records, 'csv'), { bom: true, columns: true, record_delimiter: '\r\n' });

const valueLists = fc.array(
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'",;\r\n\t\0 =+-@\'\\＝\ufeffaहि中😀') }),
  ),
);

it('writes a byte order mark, the six columns and CRLF', async () => {
  const record = createSampleScan({ id: 'a', value: 'नमस्ते, "世界"', createdAt: '2027-03-01T12:00:00.000Z' });
  expect(await serializeText([record], 'csv')).toBe(
    '\ufeffid,value,format,type,starred,createdAt\r\na,"नमस्ते, ""世界""",qr_code,text,false,2027-03-01T12:00:00.000Z\r\n',
  );
});

it.each(['=1+1', '+4930', '-2', '@SUM(A1)', '\tx', '\rx', '  =1', '\n=1', '＝1', '=1\n2'])(
  'prefixes the formula %j in CSV',
  async (value) => {
    expect((await parseCsv(createRecords([value])))[0].value).toBe(`'${value}`);
  },
);

it('round-trips arbitrary values through CSV, apart from the formula prefix', async () => {
  const startsLikeFormula = (value) =>
    [...'\t\r'].includes(value[0]) || [...'=+-@＝＋－＠'].includes(value.trimStart()[0]);
  const property = fc.asyncProperty(valueLists, async (values) => {
    const records = createRecords(values);
    const expectedRows = records.map(({ id, value, format, type, starred, createdAt }) => ({
      id,
      value: startsLikeFormula(value) ? `'${value}` : value,
      format,
      type,
      starred: String(starred),
      createdAt,
    }));
    expect(await parseCsv(records)).toEqual(expectedRows);
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});

it('round-trips arbitrary values through JSON with exactly the fields of a record', async () => {
  const property = fc.asyncProperty(valueLists, async (values) => {
    const records = createRecords(values);
    const extendedRecords = records.map((record) => ({ ...record, sensitiveKind: 'seed' }));
    expect(JSON.parse(await serializeText(extendedRecords, 'json'))).toEqual(records);
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

it.each([0, CHUNK_SIZE, 2 * CHUNK_SIZE + 1])('joins the chunks of %i records', async (recordCount) => {
  const records = createRecords(Array.from({ length: recordCount }, (_, index) => `值 ${index}`));
  expect(JSON.parse(await serializeText(records, 'json'))).toEqual(records);
  expect((await parseCsv(records)).map(({ value }) => value)).toEqual(records.map(({ value }) => value));
});
