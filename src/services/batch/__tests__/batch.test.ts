import '@/i18n';

import { resolveSettings } from '@/domain/settings';
import { playFeedback } from '@/services/feedback/playFeedback';
import { useBatchStore } from '@/store/batchStore';
import { useChoiceStore } from '@/store/choiceStore';
import { runSnackbarAction, useMessageStore } from '@/store/messageStore';
import { useScannerStore } from '@/store/scannerStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createFakeVaultServices } from '../../../../dev/node/createFakeVaultServices';
import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { detectBatchCode, removeBatchItem, resumeBatch, startBatch } from '../batchSession';
import { enqueueBatchWrite } from '../batchStorage';
import { discardBatch, finishBatch } from '../endBatch';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/feedback/playFeedback', () => ({ playFeedback: jest.fn() }));
jest.mock('@/services/vault/storeInVault', () => ({ storeCodesInVault: async () => false }));
jest.useFakeTimers();

const IMEI = '490154203237518';

let services;

const detectValues = (...values) =>
  values.forEach((value) => detectBatchCode(services, { value, format: 'code_128' }, false));
const listItemValues = () => useBatchStore.getState().items.map(({ record }) => record.value);
const listRowValues = (table) =>
  enqueueBatchWrite(async () =>
    (await services.database.getAllAsync(`SELECT value FROM ${table} ORDER BY value`, [])).map(
      (row) => row.value,
    ),
  );
const resetBatchStore = () => useBatchStore.setState(useBatchStore.getInitialState());

function chooseOption(label) {
  const { choices, settle } = useChoiceStore.getState().pendingChoice;
  settle(label ? choices.findIndex((choice) => choice.label === label) : null);
}

beforeEach(async () => {
  services = { ...(await createTestStorage()), ...createFakeVaultServices() };
  jest.advanceTimersByTime(10_000);
  playFeedback.mockClear();
  useSettingsStore.setState(resolveSettings({}));
  resetBatchStore();
  startBatch();
});

afterEach(() => enqueueBatchWrite(async () => services.dispose()));

test('a code that stays in view gives one cue, and one duplicate cue after 1 s undetected', () => {
  for (const gapMs of [0, 600, 999, 600, 1000, 600, 600]) {
    jest.advanceTimersByTime(gapMs);
    detectValues('A');
  }
  expect(playFeedback.mock.calls.flat()).toEqual(['scanSuccess', 'scanDuplicate']);
  expect(useMessageStore.getState().toast.message).toBe('Already in this batch');
  expect(listItemValues()).toEqual(['A']);
});

test('a removed row stays out while its code is in view, and Undo restores it', async () => {
  detectValues(IMEI);
  removeBatchItem(services, useBatchStore.getState().items[0]);
  detectValues(IMEI);
  expect([listItemValues(), await listRowValues('batch_items')]).toEqual([[], []]);
  runSnackbarAction();
  expect(listItemValues()).toEqual([IMEI]);
  expect(await listRowValues('batch_items')).toHaveLength(1);
});

test('a batch resumes in order after a kill, and its flagged value is never on disk as plaintext', async () => {
  detectValues('A', IMEI, 'B');
  const { items } = useBatchStore.getState();
  await listRowValues('batch_items');
  resetBatchStore();
  await resumeBatch(services);
  expect(useBatchStore.getState()).toMatchObject({ state: 'active', items });
  expect(services.findFilesContaining(IMEI)).toEqual([]);
});

test('a value resumes complete although the connection truncates strings at NUL, as on iOS', async () => {
  const truncateValue = (value) => (typeof value === 'string' ? value.split('\0')[0] : value);
  const { runAsync, getAllAsync } = services.connection;
  services.connection.runAsync = (sql, parameters) => runAsync(sql, parameters.map(truncateValue));
  services.connection.getAllAsync = async (sql, parameters) =>
    JSON.parse(JSON.stringify(await getAllAsync(sql, parameters)), (_, value) => truncateValue(value));
  detectValues('A\0B');
  await listRowValues('batch_items');
  resetBatchStore();
  await resumeBatch(services);
  expect(listItemValues()).toEqual(['A\0B']);
});

test('a lost key costs only the flagged rows, and the user is told', async () => {
  detectValues('A', IMEI);
  await listRowValues('batch_items');
  resetBatchStore();
  await resumeBatch({ ...services, ...createFakeVaultServices() });
  expect(listItemValues()).toEqual(['A']);
  expect(useMessageStore.getState().snackbar.message).toMatch('couldn’t be opened');
});

test.each([
  ['Keep in history', [IMEI, 'A'], 0],
  ['Discard it', ['A'], 0],
  ['Vault', [], 2],
  [null, [], 2],
])(
  'finishing with the choice %s saves %j and leaves %d items',
  async (label, expectedValues, remainingCount) => {
    detectValues('A', IMEI);
    const pendingFinishes = Promise.all([finishBatch(services), finishBatch(services)]);
    chooseOption(label);
    await pendingFinishes;
    expect(await listRowValues('scans')).toEqual(expectedValues);
    expect(await listRowValues('batch_items')).toHaveLength(remainingCount);
    expect(listItemValues()).toHaveLength(remainingCount);
  },
);

test.each(['INSERT ON scans', 'DELETE ON batch_items'])(
  'a failed %s saves nothing and keeps the batch',
  async (operation) => {
    detectValues('A', 'B');
    await services.database.execAsync(
      `CREATE TRIGGER fault BEFORE ${operation} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );
    await finishBatch(services);
    expect([await listRowValues('scans'), await listRowValues('batch_items')]).toEqual([[], ['A', 'B']]);

    await services.database.execAsync('DROP TRIGGER fault');
    await finishBatch(services);
    expect([await listRowValues('scans'), await listRowValues('batch_items')]).toEqual([['A', 'B'], []]);
    expect(useScannerStore.getState().duplicateWindow.hasValue('B')).toBe(true);
  },
);

test('discarding asks first', async () => {
  detectValues('A');
  for (const [label, expectedValues] of [
    [null, ['A']],
    ['Discard', []],
  ]) {
    const pendingDiscard = discardBatch(services);
    chooseOption(label);
    await pendingDiscard;
    expect(await listRowValues('batch_items')).toEqual(expectedValues);
  }
});

test('a batch started in incognito is not stored, even after incognito is turned off', async () => {
  useSettingsStore.setState({ incognito: true });
  detectValues('A');
  useSettingsStore.setState({ incognito: false });
  detectValues('B');
  expect([listItemValues(), await listRowValues('batch_items')]).toEqual([['B', 'A'], []]);
});
