import sharp from 'sharp';

import { listDocumentSummaries } from '@/database/documentRepository';

import { launchApp, listPageFiles, writePhoto } from './documentHarness';
import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { createPagePhoto, getPageCorners, readPageNumber } from '../../../../e2e/support/documentScenes';

jest.mock('@/domain/documents/limits', () => ({
  ...jest.requireActual('@/domain/documents/limits'),
  MAX_PAGE_COUNT: 3,
}));

let storage;
let app;

async function restartApp() {
  app = await launchApp(storage);
  const { runPageTask } = app.services;
  // The detector has its own tests, and is slow under Jest.
  app.services.runPageTask = jest.fn(async (name, input) =>
    name === 'detectCorners' ? getPageCorners() : runPageTask(name, input),
  );
}

async function createPages(pageNumbers, title = 'Lease') {
  const documentId = app.createDocument(title);
  const photos = await Promise.all(pageNumbers.map((pageNumber) => writePhoto(storage, pageNumber)));
  const pageIds = await Promise.all(photos.map((photo) => app.addPage(app.services, documentId, photo)));
  await app.waitUntilIdle();
  return pageIds.map((id) => ({ id, documentId }));
}

async function readPageNumbers(documentId) {
  const { pages } = await app.loadDocument(app.services, documentId);
  const renders = await Promise.all(pages.map((page) => app.getRenderedPage(app.services, page)));
  return Promise.all(renders.map(async ({ path }) => readPageNumber(await storage.files.readBytes(path))));
}

const editPage = (page, edits) => app.editPages(app.services, page.documentId, [page.id], () => edits);

beforeEach(async () => {
  storage = await createTestStorage();
  await restartApp();
});

afterEach(async () => {
  await app.waitUntilIdle();
  storage.dispose();
});

test('order, title and renders survive a restart, and recovery then renders nothing', async () => {
  const [firstPage, secondPage] = await createPages([1, 2, 3]);
  await app.movePage(app.services, firstPage, 2);
  await app.renameDocument(app.services, firstPage.documentId, "O'Neil; 合同");
  await restartApp();
  await app.recoverDocuments(app.services);
  expect(await readPageNumbers(firstPage.documentId)).toEqual([2, 3, 1]);
  expect(await listDocumentSummaries(storage.database)).toMatchObject([
    { title: "O'Neil; 合同", pageCount: 3, firstPage: secondPage },
  ]);
  expect(app.services.runPageTask).not.toHaveBeenCalled();
});

test('an empty, emptied or deleted document leaves no row and no file', async () => {
  app.createDocument();
  const [discardedPage] = await createPages([1]);
  await app.discardPages(app.services, discardedPage.documentId, [discardedPage.id]);
  const [deletedPage] = await createPages([2]);
  await editPage(deletedPage, { filter: 'bw' });
  await app.deleteDocument(app.services, deletedPage.documentId);
  await expect(app.addPage(app.services, deletedPage.documentId, await writePhoto(storage))).rejects.toThrow(
    'does not exist',
  );
  await app.waitUntilIdle();
  expect(
    await storage.database.getAllAsync('SELECT id FROM documents UNION SELECT id FROM pages', []),
  ).toEqual([]);
  expect(storage.listFiles().filter((path) => !path.startsWith('scanwren.db'))).toEqual([]);
});

test('edits made during a slow render replace it, with one further render', async () => {
  const [page] = await createPages([1]);
  const runPageTask = app.services.runPageTask.getMockImplementation();
  app.services.runPageTask.mockClear().mockImplementationOnce(async (...task) => {
    await editPage(page, { rotation: 90 });
    await editPage(page, { filter: 'original' });
    return runPageTask(...task);
  });
  void editPage(page, { filter: 'bw' });
  const { path, width, height } = await app.getRenderedPage(app.services, page);
  await app.waitUntilIdle();
  expect(path).toContain('original-90');
  expect(width).toBeGreaterThan(height);
  expect(app.services.runPageTask).toHaveBeenCalledTimes(2);
  expect(listPageFiles(storage)).toHaveLength(3);
});

test('renderPageImage includes an edit that is still being saved', async () => {
  const [page] = await createPages([1]);
  void editPage(page, { rotation: 270 });
  const { bytes } = await app.renderPageImage(app.services, page, {
    format: 'png',
    longSide: 99,
    quality: 100,
  });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 99, height: 70 });
});

test('a failed save rolls back only its own edit', async () => {
  const [page] = await createPages([1]);
  jest.spyOn(app.connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const edits = [editPage(page, { filter: 'bw' }), editPage(page, { rotation: 90 })];
  expect(app.getLoadedPage(page)).toMatchObject({ filter: 'bw', rotation: 90 });
  expect(await Promise.allSettled(edits)).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(app.getLoadedPage(page)).toMatchObject({ filter: 'auto', rotation: 90 });
});

test.each([[[1]], [[1, 2]]])(
  'Undo restores the first of pages %j, even after recovery has run',
  async (pageNumbers) => {
    const [page] = await createPages(pageNumbers);
    await restartApp();
    await app.loadDocument(app.services, page.documentId);
    const removal = await app.removePageReversibly(app.services, page);
    expect(await app.removePageReversibly(app.services, page)).toBeNull();
    await app.recoverDocuments(app.services);
    await removal.restorePage();
    await app.waitUntilIdle();
    await restartApp();
    expect(await readPageNumbers(page.documentId)).toEqual(pageNumbers);
  },
);

test('an incognito document stays out of the database and is deleted at the next launch', async () => {
  app.useSettingsStore.setState({ incognito: true });
  const [page] = await createPages([7], 'Private letter');
  await app.recoverDocuments(app.services);
  expect(await readPageNumbers(page.documentId)).toEqual([7]);
  expect(listPageFiles(storage).filter((path) => !path.startsWith('cache/'))).toEqual([]);
  expect(['Private letter', page.id, page.documentId].flatMap(storage.findFilesContaining)).toEqual([]);
  await restartApp();
  await app.recoverDocuments(app.services);
  expect(listPageFiles(storage)).toEqual([]);
});

test('an import names each cause of a skipped photo, keeps the others and deletes every copy', async () => {
  const truncatedBytes = (await createPagePhoto({ width: 60, height: 80 })).subarray(0, -100);
  const assets = await Promise.all(
    [1, truncatedBytes, 9, 2, 3, 4].map((content) => writePhoto(storage, content)),
  );
  Object.assign(assets[2], { width: 20_000, height: 20_000 });
  app.picker.mockResolvedValue({ assets });
  const documentId = app.createDocument();
  const results = await Promise.all([
    app.importPhotos(app.services, documentId),
    app.importPhotos(app.services, documentId),
  ]);
  expect(results.map((pageIds) => pageIds.length)).toEqual([3, 0]);
  expect(app.getSnackbarMessage()).toMatch(/partial .*damaged .*tooLarge .*tooManyPages/);
  expect(await readPageNumbers(documentId)).toEqual([1, 2, 3]);
  expect(storage.listFiles().filter((path) => path.startsWith('camera-'))).toEqual([]);
});

test('a document that is deleted during an import stays deleted, without files or a message', async () => {
  app.picker.mockResolvedValue({
    assets: await Promise.all([1, 2, 3].map((pageNumber) => writePhoto(storage, pageNumber))),
  });
  const documentId = app.createDocument();
  let photoCount = 0;
  let pendingDeletion;
  app.services.files.writeBytes = async (path, bytes) => {
    await storage.files.writeBytes(path, bytes);
    if (path.endsWith('/photo') && ++photoCount === 2)
      pendingDeletion = app.deleteDocument(app.services, documentId);
  };
  await app.importPhotos(app.services, documentId);
  await pendingDeletion;
  await app.waitUntilIdle();
  expect(await listDocumentSummaries(app.services.database)).toEqual([]);
  expect(listPageFiles(storage)).toEqual([]);
  expect(app.getSnackbarMessage()).toBeUndefined();
});

test('a photo that fails to decode in the background is removed with a message', async () => {
  const [page] = await createPages([Buffer.from('not an image'), 2]);
  expect(app.getSnackbarMessage()).toBe('editor.addPage.damaged');
  expect(await readPageNumbers(page.documentId)).toEqual([2]);
  expect(listPageFiles(storage)).toHaveLength(3);
});
