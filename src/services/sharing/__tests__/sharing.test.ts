import { useAdConditionStore } from '@/store/adStore';

import { createFakeSharingServices } from '../../../../dev/node/createFakeSharingServices';
import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { hasOpenedSystemUi } from '../../systemUi';
import { saveFilesToGallery } from '../saveFilesToGallery';
import { shareFiles } from '../shareFiles';
import { deleteExpiredFiles } from '../temporaryFiles';
import { answerDialog, getMessages } from './userMessages';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const createFile = (name, text = name) => ({ name, mimeType: 'image/png', content: Buffer.from(text) });
const getNames = (files) => files.map(({ name }) => name);
const FILES = ['a.png', 'b.png', 'c.png'].map((name) => createFile(name));

let services;
const listTemporaryFiles = () => services.listFiles().filter((path) => path.startsWith('cache'));

async function runCleanupAfter(minutes, cleanup = deleteExpiredFiles) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + minutes * 60_000);
  await cleanup(services.files);
  clock.mockRestore();
}

/** Returns the clean-up of a new process, which does not know the running transfer. */
function loadRestartedCleanup() {
  let cleanup;
  jest.isolateModules(() => (cleanup = jest.requireActual('../temporaryFiles').deleteExpiredFiles));
  return cleanup;
}

beforeEach(async () => {
  const storage = await createTestStorage();
  services = { ...storage, ...createFakeSharingServices(storage.files) };
});

afterEach(() => services.dispose());

describe('shareFiles', () => {
  test('sends bytes, stored files and generated content in order, with safe names and no success message', async () => {
    await services.files.writeBytes('documents/stored', Buffer.from('stored'));
    const isShared = await shareFiles(services, [
      createFile('../a/b.png', 'bytes'),
      { name: 'same.csv', mimeType: 'text/csv', content: 'documents/stored' },
      { name: 'same.csv', mimeType: 'text/csv', content: async () => Buffer.from('generated') },
    ]);
    expect(isShared).toBe(true);
    expect(
      services.sharedFiles.map(({ name, mimeType, bytes }) => [name, mimeType, `${Buffer.from(bytes)}`]),
    ).toEqual([
      ['a-b.png', 'image/png', 'bytes'],
      ['same.csv', 'text/csv', 'stored'],
      ['same.csv', 'text/csv', 'generated'],
    ]);
    expect(getMessages()).toEqual([]);
  });

  test('a cancelled share sheet is not an error', async () => {
    services.openShareSheet = async () => false;
    expect(await shareFiles(services, FILES)).toBe(false);
    expect(getMessages()).toEqual([]);
  });

  test('a double tap shares once', async () => {
    expect(await Promise.all([shareFiles(services, FILES), shareFiles(services, FILES)])).toEqual([
      true,
      false,
    ]);
    expect(services.sharedFiles).toHaveLength(3);
  });

  test('blocks the interstitial and marks the share sheet as system UI', async () => {
    const getAdState = () => [useAdConditionStore.getState().blockers, hasOpenedSystemUi(Infinity)];
    services.openShareSheet = jest.fn(getAdState);
    await shareFiles(services, FILES);
    expect(services.openShareSheet).toHaveReturnedWith([['export'], true]);
    expect(getAdState()).toEqual([[], false]);
  });
});

describe('deleteExpiredFiles', () => {
  test.each([
    [9.9, true],
    [10, false],
    [-60, false],
  ])('%d minutes after a share, its files exist: %s', async (minutes, isKept) => {
    await shareFiles(services, FILES);
    await runCleanupAfter(minutes);
    expect(listTemporaryFiles().length > 0).toBe(isKept);
  });

  test.each([
    ['stays open for an hour', () => runCleanupAfter(60)],
    ['outlives the process', () => runCleanupAfter(1, loadRestartedCleanup())],
  ])('keeps the files of a share sheet that %s', async (_, runCleanup) => {
    const { openShareSheet } = services;
    services.openShareSheet = (files) => runCleanup().then(() => openShareSheet(files));
    await shareFiles(services, FILES);
    expect(services.sharedFiles).toHaveLength(3);
  });

  test('deletes the files of a killed export at the next launch', async () => {
    const fileCounts = [];
    const restartProcess = async () => {
      fileCounts.push(listTemporaryFiles().length);
      await runCleanupAfter(0, loadRestartedCleanup());
      fileCounts.push(listTemporaryFiles().length);
      throw new Error('Process killed');
    };
    await shareFiles(services, [...FILES, { ...FILES[0], content: restartProcess }]);
    expect(fileCounts).toEqual([3, 0]);
  });
});

describe('saveFilesToGallery', () => {
  test('saves once on a double tap, in order, and confirms the count', async () => {
    await Promise.all([saveFilesToGallery(services, FILES), saveFilesToGallery(services, FILES)]);
    expect(getNames(services.savedFiles)).toEqual(['a.png', 'b.png', 'c.png']);
    expect(getMessages()).toEqual(['3 pictures saved to your gallery']);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test.each([
    ['Open settings', 1, 0],
    ['Share instead', 0, 3],
    [null, 0, 0],
  ])(
    'a refused permission saves nothing, and the answer %j is followed',
    async (label, settingsCount, sharedCount) => {
      services.gallery.requestWriteAccess = async () => false;
      const openSettings = jest.spyOn(services.gallery, 'openPermissionSettings');
      const [, dialog] = await Promise.all([saveFilesToGallery(services, FILES), answerDialog(label)]);
      expect(dialog.title).toBe('Allow saving to your gallery');
      expect(openSettings).toHaveBeenCalledTimes(settingsCount);
      expect(services.sharedFiles).toHaveLength(sharedCount);
      expect(services.savedFiles).toEqual([]);
    },
  );

  test('claims no success when every file fails', async () => {
    jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
    const [isSaved, dialog] = await Promise.all([saveFilesToGallery(services, FILES), answerDialog(null)]);
    expect([isSaved, dialog.title, getMessages()]).toEqual([false, 'Couldn’t save to your gallery', []]);
  });
});
