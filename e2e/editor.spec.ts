import { readRenderedPages, seedDocument } from './support/documentDriver';
import { createPagePhoto, readPageNumber } from './support/documentScenes';
import { expect, test } from './support/fixtures';

test('stores pages in order', async ({ page, app }) => {
  await app.open('/documents');
  const photos = [await createPagePhoto({ pageNumber: 5 }), await createPagePhoto({ pageNumber: 2 })];
  const documentId = await seedDocument(page, { photos });
  expect(await Promise.all((await readRenderedPages(page, documentId)).map(readPageNumber))).toEqual([5, 2]);
});
