import '@/i18n';

import { resolveSettings } from '@/domain/settings';
import { playFeedback } from '@/services/feedback/playFeedback';
import { runSnackbarAction, useMessageStore } from '@/store/messageStore';
import { useScannerStore } from '@/store/scannerStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { acceptScan, closeScanResult, keepResultInHistory } from '../scanResult';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/feedback/playFeedback', () => ({ playFeedback: jest.fn() }));
jest.mock('@/services/vault/storeInVault', () => ({}));
jest.useFakeTimers();

const CARD_NUMBER = '4111111111111111';

let storage;

const scanValue = (value, source = 'camera') =>
  acceptScan(storage.database, { value, format: 'qr_code' }, source);
const getOpenValue = () => useScannerStore.getState().result?.record.value;
const listStoredValues = async () =>
  (await storage.database.getAllAsync('SELECT value FROM scans', [])).map((row) => row.value);

beforeEach(async () => {
  storage = await createTestStorage();
  jest.advanceTimersByTime(10_000);
  playFeedback.mockReset();
  useScannerStore.setState({ result: null });
  useSettingsStore.setState(resolveSettings({}));
});

afterEach(async () => {
  await listStoredValues();
  storage.dispose();
});

test('the cue starts before the sheet opens, and the sheet opens before the write', async () => {
  const runTransaction = jest.spyOn(storage.database, 'runTransaction');
  playFeedback.mockImplementation(() => [getOpenValue(), runTransaction.mock.calls.length]);
  scanValue('first');
  expect(playFeedback).toHaveReturnedWith([undefined, 0]);
  expect(getOpenValue()).toBe('first');
  expect(await listStoredValues()).toEqual(['first']);
});

test('the camera never replaces an open sheet', async () => {
  scanValue('first');
  scanValue('second');
  expect([getOpenValue(), playFeedback.mock.calls.length, await listStoredValues()]).toEqual([
    'first',
    1,
    ['first'],
  ]);
});

test('a value is ignored for 3 s after its sheet closes, unless it is picked from the gallery', () => {
  scanValue('first');
  jest.advanceTimersByTime(60_000);
  closeScanResult();
  jest.advanceTimersByTime(2999);
  scanValue('first');
  expect([getOpenValue(), playFeedback.mock.calls.length]).toEqual([undefined, 1]);
  jest.advanceTimersByTime(1);
  scanValue('first');
  expect(getOpenValue()).toBe('first');
  closeScanResult();
  scanValue('first', 'gallery');
  expect(getOpenValue()).toBe('first');
});

test('a failed write keeps the sheet, tells the user and can be retried', async () => {
  jest.spyOn(storage.connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  scanValue('first');
  await jest.advanceTimersByTimeAsync(0);
  expect([getOpenValue(), await listStoredValues()]).toEqual(['first', []]);
  runSnackbarAction();
  expect(await listStoredValues()).toEqual(['first']);
});

test('a flagged value is stored only by Keep in history, and a closed sheet can be reopened', async () => {
  scanValue(CARD_NUMBER);
  closeScanResult();
  expect(await listStoredValues()).toEqual([]);
  expect(useMessageStore.getState().snackbar.message).toBe('Not saved');
  runSnackbarAction();
  await Promise.all([keepResultInHistory(storage.database), keepResultInHistory(storage.database)]);
  expect(await listStoredValues()).toEqual([CARD_NUMBER]);
});

test.each([
  [{ sensitiveDetection: false }, [CARD_NUMBER]],
  [{ sensitiveDetection: false, incognito: true }, []],
])('with settings %j the stored values are %j', async (settings, expectedValues) => {
  useSettingsStore.setState(settings);
  scanValue(CARD_NUMBER);
  expect(await listStoredValues()).toEqual(expectedValues);
});
