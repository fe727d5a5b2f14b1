import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import fc from 'fast-check';

import { EMPTY_SCAN_FILTER } from '@/domain/history/scanFilter';
import { showSnackbar, useMessageStore } from '@/store/messageStore';

import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { createSampleScan, createSampleScans } from '../../../../dev/sampleData/createSampleScans';
import { clearHistory, deleteScans } from '../scanDeletion';
import { appendNextPage, createScanLoader, loadScanListing } from '../scanReads';
import { saveScans, setScanStarred } from '../scanWrites';
import { shareScans } from '../shareScans';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('i18next', () => ({ t: (key) => key }));

let storage;
let database;

async function addScans(...entries) {
  const records = entries.map((entry) =>
    createSampleScan({ id: randomUUID(), ...(typeof entry === 'string' ? { value: entry } : entry) }),
  );
  await saveScans(database, records);
  return records;
}

const createQuery = (filter, selection) => ({ filter: { ...EMPTY_SCAN_FILTER, ...filter }, selection });

async function listRecords(filter) {
  const chunks = [];
  const lastChunk = await createScanLoader(database, createQuery(filter))((chunk) => chunks.push(chunk));
  return [...chunks, lastChunk].flat();
}

const listValues = async (filter) => (await listRecords(filter)).map(({ value }) => value).reverse();
const getSnackbar = () => useMessageStore.getState().snackbar;
const failStatements = (event, condition = 'true') =>
  database.execAsync(
    `CREATE TRIGGER fault BEFORE ${event} ON scans WHEN ${condition} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );

beforeEach(async () => {
  storage = await createTestStorage();
  database = storage.database;
  useMessageStore.setState({ snackbar: null });
});
afterEach(() => storage.dispose());

describe('search and filters', () => {
  const VALUES_BY_QUERY = {
    muller: 'MECARD:N:Müller;;',
    STRASSE: 'Hauptstraße 5',
    crème: 'creme brulee',
    स्टेशन: 'रेलवे स्टेशन',
    काम: 'काम',
    कम: 'कम',
    扫码: '欢迎扫码点餐',
    北京: 'https://example.org/%E5%8C%97%E4%BA%AC',
    '0%': '50% off',
    _: 'snake_case',
    'o’clock': "five o'clock",
    '"': 'say "hi"',
    '\\': 'C:\\temp',
    ' gate  north ': 'North side, gate 4',
    jorg: 'BEGIN:VCARD\nVERSION:2.1\nFN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=B6rg\nEND:VCARD',
    trailer: 'header\0trailer',
  };

  it('finds exactly one scan for each query', async () => {
    await addScans(...Object.values(VALUES_BY_QUERY));
    for (const [query, value] of Object.entries(VALUES_BY_QUERY)) {
      expect([query, await listValues({ query })]).toEqual([query, [value]]);
    }
    expect(await listValues({ query: "' OR 1=1 --" })).toEqual([]);
    expect(await listValues({ query: Array.from({ length: 5000 }, (_, index) => index).join(' ') })).toEqual(
      [],
    );
  });

  it('selects whole local days', async () => {
    const today = dayjs().startOf('day');
    await addScans(
      ...[29, 6, 0].flatMap((age) => [
        { value: `before ${age}`, createdAt: today.subtract(age, 'day').subtract(1, 'ms').toISOString() },
        { value: `start ${age}`, createdAt: today.subtract(age, 'day').toISOString() },
      ]),
    );
    const formatDay = (age) => today.subtract(age, 'day').format('YYYY-MM-DD');
    expect(await listValues({ date: 'today' })).toEqual(['start 0']);
    expect(await listValues({ date: 'week' })).toEqual(['start 6', 'before 0', 'start 0']);
    expect((await listValues({ date: 'month' }))[0]).toBe('start 29');
    expect(await listValues({ date: { firstDay: formatDay(29), lastDay: formatDay(7) } })).toEqual([
      'start 29',
      'before 6',
    ]);
  });

  it('combines the query, categories, star and date', async () => {
    const [link] = await addScans(
      'https://cafe.example',
      { value: 'WIFI:S:Cafe;;', starred: true },
      'https://cafe.example/unstarred',
      { value: 'cafe as text', starred: true },
      { value: 'https://museum.example', starred: true },
      { value: 'https://cafe.example/old', starred: true, createdAt: '2020-01-01T00:00:00.000Z' },
    );
    await setScanStarred(database, link.id, true);
    const filter = { query: 'café', categories: ['url', 'wifi'], isStarredOnly: true, date: 'week' };
    expect(await listValues(filter)).toEqual(['https://cafe.example', 'WIFI:S:Cafe;;']);
  });
});

describe('storage', () => {
  it('pages through equal timestamps without a gap or a repeat', async () => {
    const createdAt = new Date().toISOString();
    const records = await addScans(
      ...Array.from({ length: 2600 }, (_, index) => ({ value: `item ${index}`, createdAt })),
    );
    let listing = await loadScanListing(database, EMPTY_SCAN_FILTER);
    expect(listing).toMatchObject({ matchCount: 2600, totalCount: 2600 });
    expect(listing.records).toHaveLength(60);
    while (listing.records.length < listing.matchCount) listing = await appendNextPage(database, listing);
    const expectedValues = records.map(({ value }) => value);
    expect(listing.records.map(({ value }) => value).reverse()).toEqual(expectedValues);
    expect(await listValues()).toEqual(expectedValues);
  });

  it('counts the rows that it lists, although a deletion is queued', async () => {
    await addScans('crate', ...Array.from({ length: 70 }, (_, index) => `box ${index}`));
    const query = createQuery({ query: 'box' });
    const [listing] = await Promise.all([
      loadScanListing(database, query.filter),
      deleteScans(database, query),
    ]);
    expect(listing).toMatchObject({ records: { length: 60 }, matchCount: 70, totalCount: 71 });
    expect(await loadScanListing(database, query.filter)).toMatchObject({
      records: [],
      matchCount: 0,
      totalCount: 1,
    });
  });

  it('reloads every loaded page and keeps the identity of unchanged records', async () => {
    await saveScans(database, createSampleScans(130, randomUUID));
    const listing = await appendNextPage(database, await loadScanListing(database, EMPTY_SCAN_FILTER));
    const { id, starred } = listing.records[0];
    await setScanStarred(database, id, !starred);
    const { records } = await loadScanListing(database, EMPTY_SCAN_FILTER, listing);
    expect(records).toHaveLength(120);
    expect(records.filter((record) => !listing.records.includes(record))).toMatchObject([
      { id, starred: !starred },
    ]);
  });

  it('stops reading when an export is cancelled', async () => {
    await saveScans(database, createSampleScans(2100, randomUUID));
    const controller = new AbortController();
    const services = { files: storage.files, openShareSheet: jest.fn() };
    let chunkCount = 0;
    const loadRecords = (onChunk) =>
      createScanLoader(
        database,
        createQuery(),
      )((records) => {
        chunkCount += 1;
        controller.abort();
        onChunk(records);
      });
    expect(await shareScans(services, loadRecords, 'csv', { signal: controller.signal })).toBe(false);
    expect([chunkCount, getSnackbar()]).toEqual([1, null]);
    expect(services.openShareSheet).not.toHaveBeenCalled();
  });

  it('keeps arbitrary values through a save, a deletion and Undo', async () => {
    const value = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
      fc.json(),
      fc.constant('007'),
    );
    const property = fc.asyncProperty(fc.array(value, { minLength: 1 }), async (values) => {
      await database.execAsync('DELETE FROM scans');
      const records = await addScans(...values);
      await deleteScans(database, createQuery());
      await getSnackbar().action.onPress();
      useMessageStore.setState({ snackbar: null });
      expect(await listRecords()).toEqual(records.reverse());
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });

  it('saves none of the records when one write fails', async () => {
    await failStatements('INSERT', "NEW.value = 'third'");
    await expect(addScans('first', 'second', 'third')).rejects.toMatchObject({ message: 'disk is full' });
    expect(await listValues()).toEqual([]);
  });
});

describe('deletion', () => {
  it('deletes the matches apart from the deselected ones, and Undo restores their order', async () => {
    const createdAt = new Date().toISOString();
    const records = await addScans(
      ...['box 1', 'box 2', 'crate', 'box 3'].map((value) => ({ value, createdAt, starred: true })),
    );
    const query = createQuery({ query: 'box' }, { isInverted: true, ids: [records[1].id] });
    await Promise.all([deleteScans(database, query), deleteScans(database, query)]);
    expect(await listValues()).toEqual(['box 2', 'crate']);
    records.push(...(await addScans('later scan')));
    await getSnackbar().action.onPress();
    expect(await listRecords()).toEqual(records.reverse());
  });

  it('keeps every scan and says so when a deletion fails', async () => {
    await addScans('first', 'second');
    await failStatements('DELETE', "OLD.value = 'second'");
    expect(await deleteScans(database, createQuery())).toBe(false);
    await clearHistory(database);
    expect(getSnackbar().message).toBe('history.deleteFailed');
    expect(await listValues()).toEqual(['first', 'second']);
  });

  it('discards a pending Undo on Clear history', async () => {
    await addScans('first', 'second');
    await deleteScans(database, createQuery({ query: 'first' }));
    await clearHistory(database);
    expect(getSnackbar()).toBeNull();
  });

  it('offers Retry when Undo fails', async () => {
    await addScans('first');
    await deleteScans(database, createQuery());
    await failStatements('INSERT');
    await getSnackbar().action.onPress();
    expect(getSnackbar().message).toBe('history.restoreFailed');
    await database.execAsync('DROP TRIGGER fault');
    await getSnackbar().action.onPress();
    expect(await listValues()).toEqual(['first']);
  });

  it.each([
    [
      'Undo expires',
      () => deleteScans(database, createQuery({ query: 'locker' })).then(() => showSnackbar(null)),
    ],
    ['Clear history', () => clearHistory(database)],
  ])('leaves no byte of a value after %s', async (_name, deleteValue) => {
    await addScans('locker code 4471');
    await saveScans(database, createSampleScans(500, randomUUID));
    expect(storage.findFilesContaining('locker code')).not.toEqual([]);
    await deleteValue();
    expect(await listValues({ query: 'locker' })).toEqual([]);
    expect(storage.findFilesContaining('locker code')).toEqual([]);
  });
});
