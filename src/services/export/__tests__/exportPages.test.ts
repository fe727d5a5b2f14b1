import sharp from 'sharp';

import { useChoiceStore } from '@/store/choiceStore';
import { useMessageStore } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createFakeSharingServices } from '../../../../dev/node/createFakeSharingServices';
import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { addPage } from '../../documents/addPage';
import { changeDocument } from '../../documents/documentChanges';
import { createDocument, loadDocument } from '../../documents/documents';
import { editPages, movePage } from '../../documents/editPages';
import { getRenderedPage } from '../../documents/pageImages';
import { answerDialog, getMessages } from '../../sharing/__tests__/userMessages';
import { createSizeEstimator } from '../createSizeEstimator';
import { exportPages } from '../exportPages';
import { formatByteCount } from '../formatByteCount';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PAGE_WIDTHS = [31, 32, 33];
const PAGE_HEIGHT = 40;

/** Replaces Skia, whose pixels the end-to-end tests check. A page is identified by its width. */
async function runPageTask(name, { originalBytes, edits, outputs }) {
  if (name !== 'renderPage') return null;
  const renderOutput = async ({ format, quality }) => {
    const image = sharp(Buffer.from(originalBytes)).rotate(edits.rotation).toFormat(format, { quality });
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  };
  return Promise.all(outputs.map(renderOutput));
}

let services;
let document;

async function createTestDocument() {
  const documentId = createDocument('Lease 3/27');
  for (const width of PAGE_WIDTHS) {
    const size = { width, height: PAGE_HEIGHT };
    const bytes = await sharp({ create: { ...size, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    await services.files.writeBytes('cache/photo', bytes);
    services.normalizePhoto = async () => ({ bytes, ...size });
    const id = await addPage(services, documentId, {
      uri: await services.files.getUri('cache/photo'),
      ...size,
    });
    await getRenderedPage(services, { id, documentId });
  }
  return loadDocument(services, documentId);
}

const runExport = (destination, options = {}, request = {}) =>
  exportPages(services, {
    documentId: document.id,
    destination,
    options: { format: 'jpeg', size: 'full', paperSize: 'a4', ...options },
    ...request,
  });
const getNames = (files) => files.map(({ name }) => name);
const getStoredState = async () => ({
  filePaths: services.listFiles(),
  rows: await services.database.getAllAsync('SELECT * FROM pages, documents', []),
});

beforeEach(async () => {
  const storage = await createTestStorage();
  services = { ...storage, ...createFakeSharingServices(storage.files), runPageTask: jest.fn(runPageTask) };
  document = await createTestDocument();
  services.runPageTask.mockClear();
});

afterEach(() => services.dispose());

test('a Full JPEG is a copy of the stored render, numbered by its position in the document', async () => {
  await runExport('gallery', {}, { excludedPageIds: new Set([document.pages[1].id]) });
  const { path } = await getRenderedPage(services, document.pages[2]);
  expect(getNames(services.savedFiles)).toEqual(['Lease 3-27 01.jpg', 'Lease 3-27 03.jpg']);
  expect(services.savedFiles[1].bytes).toEqual(await services.files.readBytes(path));
  expect(services.runPageTask).not.toHaveBeenCalled();
  expect(getMessages()).toEqual(['2 pages saved to your gallery']);
});

test.each(['jpeg', 'png'])(
  'a %s export includes a rotation and a move that are not saved yet',
  async (format) => {
    void editPages(services, document.id, [document.pages[0].id], () => ({ rotation: 90 }));
    void movePage(services, document.pages[2], 0);
    await runExport('share', { format });
    const images = await Promise.all(
      services.sharedFiles.map(({ bytes }) => sharp(Buffer.from(bytes)).metadata()),
    );
    expect(images).toMatchObject([33, PAGE_HEIGHT, 32].map((width) => ({ width, format })));
  },
);

test('an incognito document is exported without being stored', async () => {
  const { rows } = await getStoredState();
  useSettingsStore.setState({ incognito: true });
  document = await createTestDocument();
  useSettingsStore.setState({ incognito: false });
  await runExport('gallery');
  expect(services.savedFiles).toHaveLength(3);
  expect((await getStoredState()).rows).toEqual(rows);
});

test('Small lowers the quality of a page that exceeds 300 KB', async () => {
  services.runPageTask.mockImplementation(async (_, { outputs }) => [
    { bytes: new Uint8Array(50_000 * Math.sqrt(outputs[0].quality)) },
  ]);
  await runExport('share', { size: 'small' });
  expect(services.sharedFiles[0].bytes.length).toBeGreaterThan(250_000);
  expect(services.sharedFiles[0].bytes.length).toBeLessThanOrEqual(300_000);
});

test('a PDF over the size limit is refused before any page is read', async () => {
  await changeDocument(services.database, document.id, ({ pages, ...header }) => ({
    ...header,
    pages: pages.map((page) => ({ ...page, render: { ...page.render, byteCount: 51e6 } })),
  }));
  expect(await runExport('share', { format: 'pdf' })).toBe(false);
  expect(getMessages()).toEqual(['A PDF can be up to 150 MB. Choose a smaller size or fewer pages.']);
});

test('failed pages are named, and Retry saves only those', async () => {
  const error = new Error('ENOSPC');
  jest.spyOn(services.gallery, 'saveImage').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const [isSaved, dialog] = await Promise.all([runExport('gallery'), answerDialog('Retry')]);
  expect(dialog).toMatchObject({
    title: 'Saved 1 of 3',
    message: expect.stringContaining('Pages 1–2 weren’t'),
  });
  expect(getNames(services.savedFiles).map((name) => name.slice(-6))).toEqual(['03.jpg', '01.jpg', '02.jpg']);
  expect([isSaved, getMessages()]).toEqual([true, ['3 pages saved to your gallery']]);
});

test.each([
  ['gallery', 'jpeg', ['1 page saved to your gallery']],
  ['share', 'png', []],
  ['share', 'pdf', []],
  ['companion', 'jpeg', []],
])(
  'cancelling a %s export as %s stops at the current page',
  async (destination, format, expectedMessages) => {
    const initialState = await getStoredState();
    const abortController = new AbortController();
    const onProgress = jest.fn(({ pageIndex }) => pageIndex === 1 && abortController.abort());
    expect(await runExport(destination, { format }, { signal: abortController.signal, onProgress })).toBe(
      false,
    );
    expect(onProgress).toHaveBeenLastCalledWith({ pageIndex: 1, pageCount: 3 });
    expect([...services.sharedFiles, ...services.companionFiles]).toEqual([]);
    expect(getMessages()).toEqual(expectedMessages);
    expect(await getStoredState()).toEqual(initialState);
  },
);

test.each([
  ['gallery', 'jpeg', 'full'],
  ['gallery', 'png', 'small'],
  ['share', 'jpeg', 'medium'],
  ['share', 'pdf', 'full'],
  ['companion', 'jpeg', 'full'],
])(
  'a failure at any step of a %s export as %s, %s is shown and leaves no file',
  async (destination, format, size) => {
    const initialState = await getStoredState();
    const { files, gallery, companionApp } = services;
    let remainingCallCount;
    for (const [owner, ...methodNames] of [
      [files, 'readBytes', 'writeBytes', 'copyFile'],
      [gallery, 'requestWriteAccess', 'saveImage'],
      [companionApp, 'sendImages'],
      [services, 'runPageTask', 'openShareSheet'],
    ]) {
      for (const [name, method] of methodNames.map((methodName) => [methodName, owner[methodName]])) {
        owner[name] = (...parameters) =>
          remainingCallCount-- === 0 ? Promise.reject(new Error('ENOSPC')) : method(...parameters);
      }
    }
    const cancelDialog = jest.fn(({ pendingChoice }) => pendingChoice?.settle(null));
    const unsubscribe = useChoiceStore.subscribe(cancelDialog);

    let stepIndex = 0;
    for (
      remainingCallCount = 0;
      !(await runExport(destination, { format, size }));
      remainingCallCount = ++stepIndex
    ) {
      expect(remainingCallCount).toBeLessThan(0);
      expect(cancelDialog.mock.calls.length > 0 || useMessageStore.getState().snackbar !== null).toBe(true);
      expect(await getStoredState()).toEqual(initialState);
      cancelDialog.mockClear();
      useMessageStore.setState({ snackbar: null });
    }
    unsubscribe();
    expect(stepIndex).toBeGreaterThanOrEqual(5);
  },
);

describe('companion app', () => {
  const JPEG_NAMES = ['01', '02', '03'].map((pageNumber) => `Lease 3-27 ${pageNumber}.jpg`);

  test('receives Full JPEG pages in order, whatever the last options were', async () => {
    expect(await runExport('companion', { format: 'pdf', size: 'small' })).toBe(true);
    expect(getNames(services.companionFiles)).toEqual(JPEG_NAMES);
    expect(services.runPageTask).not.toHaveBeenCalled();
  });

  test('is replaced by the share sheet where an app cannot be addressed', async () => {
    services.companionApp = null;
    await runExport('companion', { format: 'png' });
    expect(getNames(services.sharedFiles)).toEqual(JPEG_NAMES);
  });

  test.each([
    ['Get the PDF app', 1, []],
    ['Share as PDF', 0, ['Lease 3-27.pdf']],
  ])('when absent, offers %j', async (label, storeCount, expectedNames) => {
    services.companionApp = { sendImages: async () => false, openStorePage: jest.fn(async () => undefined) };
    await Promise.all([runExport('companion'), answerDialog(label)]);
    expect(services.companionApp.openStorePage).toHaveBeenCalledTimes(storeCount);
    expect(getNames(services.sharedFiles)).toEqual(expectedNames);
    expect(services.listFiles().filter((path) => /^cache.*jpg$/.test(path))).toEqual([]);
  });
});

test('the size estimate encodes one sample page and is close to the exported size', async () => {
  const estimateByteCount = createSizeEstimator(services);
  const options = { format: 'png', size: 'full' };
  await estimateByteCount(document.pages.slice(1), options);
  const estimate = await estimateByteCount(document.pages, options);
  expect(services.runPageTask).toHaveBeenCalledTimes(1);
  await runExport('share', options);
  expect(estimate / Buffer.concat(services.sharedFiles.map(({ bytes }) => bytes)).length).toBeCloseTo(1, 1);
});

test('formatByteCount rounds to two significant digits', () => {
  expect([12, 284_000, 996_000, 2_140_000].map(formatByteCount)).toEqual([
    '1 KB',
    '280 KB',
    '1 MB',
    '2.1 MB',
  ]);
});
