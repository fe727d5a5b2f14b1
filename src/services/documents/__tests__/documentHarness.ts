import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { openDatabase } from '@/database/openDatabase';

import { createNodeImagingServices } from '../../../../dev/node/createNodeImagingServices';
import { createPagePhoto } from '../../../../e2e/support/documentScenes';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('i18next', () => ({ t: (key, options) => [key, options?.reasons].join(' ').trim() }));

const PHOTO_SIZE = { width: 150, height: 200 };
const MODULE_PATHS = [
  '../addPage',
  '../documents',
  '../editPages',
  '../importPhotos',
  '../pageImages',
  '../processingQueue',
  '../recoverDocuments',
  '../removePages',
  '@/store/documentStore',
  '@/store/messageStore',
  '@/store/settingsStore',
];

/** Starts the document modules with empty memory on existing `storage`, as a new process does. */
export async function launchApp(storage, overrides = {}) {
  jest.resetModules();
  // SQLite rolls back the open transaction of a killed process.
  await storage.connection.execAsync('ROLLBACK').catch(() => undefined);
  const connection = { ...storage.connection };
  const services = {
    ...createNodeImagingServices(),
    files: { ...storage.files },
    database: await openDatabase(connection),
    ...overrides,
  };
  const modules = Object.assign({}, ...MODULE_PATHS.map((path) => jest.requireActual(path)));
  return {
    ...modules,
    connection,
    services,
    picker: jest.requireMock('expo-image-picker').launchImageLibraryAsync,
    waitUntilIdle: () => modules.enqueuePage(services, { id: randomUUID(), documentId: 'none' }),
    getSnackbarMessage: () => modules.useMessageStore.getState().snackbar?.message,
  };
}

/** Writes a temporary photo as a camera or picker does. `content` is a page number or encoded bytes. */
export async function writePhoto(storage, content = 1) {
  const path = join(storage.rootDirectory, `camera-${randomUUID()}`);
  writeFileSync(
    path,
    typeof content === 'number' ? await createPagePhoto({ pageNumber: content, ...PHOTO_SIZE }) : content,
  );
  return { uri: pathToFileURL(path).href, ...PHOTO_SIZE };
}

export const listPageFiles = (storage) =>
  storage
    .listFiles()
    .filter((path) => path.includes('pages/'))
    .sort();
