import '@/i18n';

import { readSettings } from '@/database/settingsRepository';
import { resolveLanguage, resolveSettings } from '@/domain/settings';
import { useMessageStore } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { saveSetting } from '../saveSetting';

let storage;

beforeEach(async () => (storage = await createTestStorage()));
afterEach(() => storage.dispose());

test('an invalid stored value falls back to its own default and leaves the others alone', async () => {
  await saveSetting(storage.database, 'sound', false);
  await storage.database.execAsync(
    `INSERT INTO settings VALUES ('theme', '"sepia"'), ('soundVolume', '7'), ('vibration', '{broken'), ('unknown', '1')`,
  );
  expect(await readSettings(storage.database)).toEqual({ ...resolveSettings({}), sound: false });
  expect(resolveSettings({})).toMatchObject({
    theme: 'system',
    sound: true,
    vibration: true,
    sensitiveDetection: true,
    incognito: false,
    clipboardClearSeconds: 30,
  });
});

test('a setting applies at once, and is restored with a message if the write fails', async () => {
  jest.spyOn(storage.connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  const pendingSave = saveSetting(storage.database, 'theme', 'dark');
  expect(useSettingsStore.getState().theme).toBe('dark');
  await pendingSave;
  expect(useSettingsStore.getState().theme).toBe('system');
  expect(useMessageStore.getState().snackbar.message).toMatch('Couldn’t save');
});

test.each([
  ['system', ['de-AT'], 'de'],
  ['system', ['zh-Hans-CN'], 'zh'],
  ['system', ['ja-JP', 'fr-CA', 'en-US'], 'fr'],
  ['system', ['pt-BR'], 'en'],
  ['hi', ['de-AT'], 'hi'],
])(
  'the language setting %s with system languages %j gives %s',
  (preference, systemLanguageTags, expectedLanguage) => {
    expect(resolveLanguage(preference, systemLanguageTags)).toBe(expectedLanguage);
  },
);
