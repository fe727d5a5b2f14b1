import { readDocument } from '@/database/documentRepository';
import { getEditsKey } from '@/domain/documents/pageEdits';

import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { getOriginalPath, getRenderPath } from '../pageFiles';
import { launchApp, listPageFiles, writePhoto } from './documentHarness';

/** Each render holds its edits key in place of pixels, so that hundreds of runs stay quick. */
const createImage = (content) => ({ bytes: Buffer.from(content), width: 1, height: 1 });
const FAKE_IMAGING = {
  normalizePhoto: async () => createImage('original'),
  runPageTask: async (name, input) =>
    name === 'renderPage' ? input.outputs.map(() => createImage(getEditsKey(input.edits))) : null,
};

/** `expected` lists the rotation of each page after the operation, on a document of one unrotated page. */
const OPERATIONS = {
  'adding a page': {
    expected: [0, 0],
    run: (app, page, photo) => app.addPage(app.services, page.documentId, photo),
  },
  'editing a page': {
    expected: [90],
    run: (app, page) => app.editPages(app.services, page.documentId, [page.id], () => ({ rotation: 90 })),
  },
  'deleting a document': {
    expected: [],
    run: (app, page) => app.deleteDocument(app.services, page.documentId),
  },
};

/** Makes write number `faultIndex` reject; a kill makes it and every later write hang instead. */
function injectFault(app, fault, faultIndex) {
  const injection = { writeCount: 0 };
  injection.killed = new Promise((resolve) => {
    const writers = [
      [app.services.files, 'writeBytes'],
      [app.services.files, 'deletePath'],
      [app.connection, 'runAsync'],
      [app.connection, 'execAsync'],
    ];
    for (const [target, name] of writers) {
      const write = target[name];
      target[name] = (...parameters) => {
        const index = injection.writeCount++;
        if (fault === 'kill' && index >= faultIndex) return new Promise(() => resolve());
        return index === faultIndex ? Promise.reject(new Error('ENOSPC')) : write(...parameters);
      };
    }
  });
  return injection;
}

async function readIntactPages(storage, app, documentId) {
  const pages = (await readDocument(app.services.database, documentId))?.pages ?? [];
  for (const page of pages.filter(({ render }) => render)) {
    const bytes = await storage.files.readBytes(getRenderPath(page, page.render.edits, 'full'));
    expect(Buffer.from(bytes).toString()).toBe(getEditsKey(page.render.edits));
  }
  return pages;
}

describe.each(['failure', 'kill'])('a %s at each write', (fault) => {
  test.each(Object.entries(OPERATIONS))(
    'of %s leaves the old or the new state and no orphan',
    async (_, { run, expected }) => {
      const storage = await createTestStorage();
      let app = await launchApp(storage, FAKE_IMAGING);
      for (let faultIndex = 0, writeCount = 1; faultIndex <= writeCount; faultIndex++) {
        const documentId = app.createDocument();
        const id = await app.addPage(app.services, documentId, await writePhoto(storage, 'photo'));
        await app.waitUntilIdle();

        const injection = injectFault(app, fault, faultIndex);
        let allowedStates = [[0], expected];
        const completion = run(app, { id, documentId }, await writePhoto(storage, 'photo')).then(
          () => (allowedStates = [expected]),
          () => (allowedStates = [[0]]),
        );
        await Promise.race([completion.then(app.waitUntilIdle), injection.killed]);
        writeCount = injection.writeCount;

        app = await launchApp(storage, FAKE_IMAGING);
        await readIntactPages(storage, app, documentId);
        await app.recoverDocuments(app.services);
        await app.waitUntilIdle();
        const pages = await readIntactPages(storage, app, documentId);
        expect(allowedStates).toContainEqual(pages.map(({ rotation }) => rotation));
        const expectedFiles = pages.flatMap((page) => [
          getOriginalPath(page),
          getRenderPath(page, page, 'full'),
          getRenderPath(page, page, 'thumbnail'),
        ]);
        expect(listPageFiles(storage)).toEqual(expectedFiles.sort());
        await app.deleteDocument(app.services, documentId);
      }
      storage.dispose();
    },
  );
});
