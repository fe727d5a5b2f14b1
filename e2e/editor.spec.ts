import sharp from 'sharp';

import { readRenderedPages, seedDocument, setDiskFull, startDrag } from './support/documentDriver';
import { createColorReader, createPagePhoto, readPageNumber, STAMP_CENTER } from './support/documentScenes';
import { expect, test } from './support/fixtures';

const SMALL_PHOTO = { width: 360, height: 480 };
const LONG_PRESS_MS = 600;
/** The largest error of a colour channel in a flat area of a JPEG. */
const JPEG_TOLERANCE = 12;

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getDocumentId = (page) => page.url().split('/').pop();
const listDirectory = (page, path) =>
  page.evaluate((directory) => window.scanwrenDev.services.files.listDirectory(directory), path);
const readPageNumbers = async (page) =>
  Promise.all((await readRenderedPages(page, getDocumentId(page))).map(readPageNumber));

test('acceptance check 8: captured pages keep their crop, filter, rotation and order', async ({
  page,
  app,
}) => {
  await app.open('/document', {
    image: await createPagePhoto({ pageNumber: 1, hasShadow: true, ...SMALL_PHOTO }),
  });
  await expect(page.getByRole('img', { name: '1 page' })).toBeVisible();
  await app.showImage(null);
  await expect(page.getByText('Point at a page')).toBeVisible();
  await app.showImage(await createPagePhoto({ pageNumber: 2, ...SMALL_PHOTO }));
  await expect(page.getByRole('img', { name: '2 pages' })).toBeVisible();
  await app.pressButton('Done');

  await getRadio(page, 'Page 2').click();
  await getRadio(page, 'Original').click();
  await app.pressButton('Crop');
  await startDrag(getRadio(page, 'Top right corner'), { x: 12, y: -12 });
  await page.mouse.up();
  await app.pressButton('Done');

  await getRadio(page, 'Page 1').click();
  await getRadio(page, 'B&W').click();
  await app.pressButton('Zoom in');
  await expect(app.getButton('Zoom out')).toBeVisible();
  await app.pressButton('Rotate');
  await expect(app.getButton('Zoom in')).toBeVisible();
  await startDrag(getRadio(page, 'Page 1'), { x: 64, y: 0 }, LONG_PRESS_MS);
  await expect.poll(async () => (await getRadio(page, 'Page 2').boundingBox()).x).toBeLessThan(30);
  await page.mouse.up();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  const queryPages = () => app.queryRows('SELECT * FROM pages ORDER BY page_index');
  await expect.poll(queryPages).toMatchObject([
    { filter_name: 'original', rotation: 0, needs_processing: 0 },
    { filter_name: 'bw', rotation: 90, needs_processing: 0 },
  ]);

  await app.reload();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  const [croppedPage, rotatedPage] = await readRenderedPages(page, getDocumentId(page));

  expect(await readPageNumber(croppedPage)).toBe(2);
  const readCroppedColor = await createColorReader(croppedPage);
  expect(readCroppedColor({ x: 0.98, y: 0.02 })[2], 'the desk within the dragged corner').toBeLessThan(100);
  expect(readCroppedColor({ x: 0.02, y: 0.98 })[2], 'the paper within another corner').toBeGreaterThan(160);

  const { data: uprightPage, info } = await sharp(rotatedPage)
    .rotate(-90)
    .toBuffer({ resolveWithObject: true });
  expect(info.height / info.width).toBeCloseTo(Math.SQRT2, 1);
  expect(await readPageNumber(uprightPage)).toBe(1);
  const readUprightColor = await createColorReader(uprightPage);
  expect(Math.max(...readUprightColor(STAMP_CENTER)), 'the blue stamp').toBeLessThan(JPEG_TOLERANCE);
  expect(Math.min(...readUprightColor({ x: 0.93, y: 0.95 })), 'the paper in the shadow').toBeGreaterThan(
    255 - JPEG_TOLERANCE,
  );
});

test('pages are imported, moved, deleted, restored and renamed, and survive a full disk', async ({
  page,
  app,
}) => {
  const photos = await Promise.all(
    [1, 2, 3].map((pageNumber) => createPagePhoto({ pageNumber, ...SMALL_PHOTO })),
  );
  await app.open('/documents');
  await seedDocument(page, { title: 'Lease', photos: [photos[0]] });
  await page.getByText('Lease').click();

  const sidewaysPhoto = await sharp(photos[1]).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  const buffers = [sidewaysPhoto, photos[0].subarray(0, 2000), Buffer.from('not an image'), photos[2]];
  await app.pressButton('Add pages');
  await app.pickFiles(
    'Import from the gallery',
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(page.getByText('Added 2 of 4 photos. A photo is damaged')).toBeVisible();
  expect(await readPageNumbers(page)).toEqual([1, 2, 3]);

  await getRadio(page, 'Page 2').click();
  await startDrag(page.getByRole('img', { name: 'Page 2 of 3' }), { x: -150, y: 0 });
  await page.mouse.up();
  await expect(getRadio(page, 'Page 3')).toBeChecked();
  await app.pressButton('Move page');
  await app.pressButton('To start');
  await app.closeSheet();
  await app.pressButton('Delete');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await app.pressButton('Undo');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  expect(await readPageNumbers(page)).toEqual([3, 1, 2]);

  await expect.poll(() => app.queryRows('SELECT id FROM pages WHERE needs_processing')).toEqual([]);
  await setDiskFull(page, true);
  await getRadio(page, 'Grayscale').click();
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await setDiskFull(page, false);
  await app.pressButton('Retry');
  await expect(app.getButton('Retry')).toBeHidden();
  await app.pressButton('Apply to all');
  for (const renderedPage of await readRenderedPages(page, getDocumentId(page))) {
    const stampColor = (await createColorReader(renderedPage))(STAMP_CENTER);
    expect(Math.max(...stampColor) - Math.min(...stampColor)).toBeLessThan(JPEG_TOLERANCE);
  }

  await app.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('  租约 2027 ');
  await page.keyboard.press('Enter');
  await expect(app.getSheet()).toHaveCount(0);
  expect(await app.queryRows('SELECT title FROM documents')).toEqual([{ title: '租约 2027' }]);
});

test('an incognito document is not stored, and is deleted after a confirmation', async ({ page, app }) => {
  await app.open('/document');
  await app.applySettings({ incognito: true });
  await app.showImage(await createPagePhoto(SMALL_PHOTO));
  await app.pressButton('Done');
  await expect(page.getByText('Incognito: nothing is saved in the app')).toBeVisible();
  expect(await app.queryRows('SELECT id FROM documents UNION SELECT id FROM pages')).toEqual([]);
  expect(await listDirectory(page, 'documents/pages')).toEqual([]);

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  expect(await listDirectory(page, 'cache/incognito-pages')).toHaveLength(1);
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(page).not.toHaveURL(/editor/);
  await expect.poll(() => listDirectory(page, 'cache/incognito-pages')).toEqual([]);
});
