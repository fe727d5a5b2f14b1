import sharp from 'sharp';

import { readRenderedPages, seedDocument } from './support/documentDriver';
import { createColorReader, createPagePhoto, readPageNumber, STAMP_CENTER } from './support/documentScenes';
import {
  denyGalleryAccess,
  injectSaveFailures,
  recordDownloads,
  seedNumberedDocument,
  suspendFileCopy,
} from './support/exportDriver';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/readPdf';

const getNames = (files) => files.map(({ name }) => name);
const readEachFile = (files, readFile) => Promise.all(files.map(({ bytes }) => readFile(bytes)));
const readMetadata = (bytes) => sharp(bytes).metadata();
const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

async function hasColoredStamp(bytes) {
  const [red, , blue] = (await createColorReader(bytes))(STAMP_CENTER);
  return blue - red > 40;
}

test('exported images and PDFs hold the pages as the editor shows them', async ({ page, app }) => {
  const waitForDownloads = recordDownloads(page);
  const exportFiles = async (buttonName, optionNames, fileCount) => {
    await app.pressButton(buttonName);
    for (const name of optionNames) await getOption(page, name).click();
    await app.getSheet().getByRole('button', { name: buttonName }).click();
    await expect(app.getSheet()).toHaveCount(0);
    return waitForDownloads(fileCount);
  };
  const photos = await Promise.all(
    [1, 2, 3].map(async (pageNumber) =>
      sharp(await createPagePhoto({ pageNumber, width: 480, height: 640 }))
        .withExif({
          IFD0: { Make: 'Test camera' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
        })
        .toBuffer(),
    ),
  );
  await app.open('/documents');
  const documentId = await seedDocument(page, { title: '../किराया 合同: 3/27', photos });
  await page.getByRole('button', { name: /3 pages/ }).click();

  await test.step('a PDF embeds the stored JPEGs unchanged, on the chosen paper', async () => {
    const storedPages = await readRenderedPages(page, documentId);
    const { width, height } = await readMetadata(storedPages[0]);
    const paperSizes = {
      A4: [595, 842],
      Letter: [612, 792],
      'Fit to page': [expect.closeTo((842 * width) / height, -1), 842],
    };
    for (const [paperName, size] of Object.entries(paperSizes)) {
      const [{ name, bytes }] = await exportFiles('Share', ['PDF', paperName], 1);
      expect(name).toBe('किराया 合同- 3-27.pdf');
      expect(await readPdf(bytes)).toEqual({
        title: '../किराया 合同: 3/27',
        pages: [1, 2, 3].map((printedNumber) => ({ size, printedNumber })),
      });
      expect(storedPages.map((jpeg) => bytes.includes(jpeg))).toEqual([true, true, true]);
    }
  });

  await test.step('two taps save JPEGs with the edits of a moment before and no metadata', async () => {
    await getOption(page, 'B&W').click();
    await app.pressButton('Rotate');
    const files = await exportFiles('Save', [], 3);
    expect(getNames(files)).toEqual(['01', '02', '03'].map((number) => `किराया 合同- 3-27 ${number}.jpg`));
    const images = await readEachFile(files, readMetadata);
    expect(images.map(({ width, height }) => width > height)).toEqual([true, false, false]);
    expect(images.flatMap(({ exif, xmp, iptc }) => exif ?? xmp ?? iptc ?? [])).toEqual([]);
    files[0].bytes = await sharp(files[0].bytes).rotate(-90).toBuffer();
    expect(await readEachFile(files, readPageNumber)).toEqual([1, 2, 3]);
    expect(await readEachFile(files, hasColoredStamp)).toEqual([false, true, true]);
  });

  await test.step('a page that is left out is not shared', async () => {
    await app.pressButton('Share');
    await expect(getOption(page, 'PDF')).toBeChecked();
    await getOption(page, 'PNG').click();
    await page.getByRole('checkbox', { name: 'Page 1' }).click();
    await expect(app.getSheet()).toContainText(/Share 2 pages.*2 files · about \d+ KB/);
    await app.pressButton('Share');
    const files = await waitForDownloads(2);
    expect(getNames(files).map((name) => name.slice(-6))).toEqual(['02.png', '03.png']);
    expect(await readEachFile(files, readPageNumber)).toEqual([2, 3]);
    const { format, exif } = await readMetadata(files[0].bytes);
    expect([format, exif]).toEqual(['png', undefined]);
  });
});

test('an export from Documents handles sizes, cancellation, failures and refusals', async ({ page, app }) => {
  const waitForDownloads = recordDownloads(page);
  const openExport = async (menuItem, title = 'Lease') => {
    await app.pressButton(`More options for ${title}`);
    await app.pressButton(menuItem);
  };
  await app.open('/documents');
  await seedNumberedDocument(page, 'Lease', 3);

  await test.step('Cancel shares nothing and leaves no file', async () => {
    const resumeCopy = await suspendFileCopy(page, '02.jpg');
    await openExport('Share');
    await app.pressButton('Share');
    await expect(page.getByRole('progressbar', { name: 'Page 2 of 3' })).toBeInViewport();
    await app.pressButton('Cancel');
    await resumeCopy();
    await expect(app.getButton('Share')).toBeVisible();
    expect(
      await page.evaluate(() => window.scanwrenDev.services.files.listDirectory('cache/outgoing')),
    ).toEqual([]);
  });

  await test.step('Web Share gets all pages at once, and dismissing it returns to the options', async () => {
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files }) => {
        window.sharedFiles = files.map(({ name, type }) => `${name} ${type}`);
        navigator.canShare = undefined;
        throw new DOMException('Share cancelled', 'AbortError');
      };
    });
    await app.pressButton('Share');
    await expect
      .poll(() => page.evaluate(() => window.sharedFiles))
      .toEqual([1, 2, 3].map((number) => `Lease 0${number}.jpg image/jpeg`));
    await expect(getOption(page, 'JPEG')).toBeChecked();
    await app.closeSheet();
  });

  await test.step('a double tap saves once, and Retry saves only the failed page', async () => {
    await injectSaveFailures(page, ['02.jpg']);
    await openExport('Save to gallery');
    await app.getButton('Save to gallery').dblclick();
    await expect(page.getByRole('dialog', { name: 'Saved 2 of 3' })).toContainText('Page 2 wasn’t saved.');
    await app.pressButton('Retry');
    await expect(page.getByText('3 pages saved to your gallery')).toBeVisible();
    expect(getNames(await waitForDownloads(3))).toEqual(['Lease 01.jpg', 'Lease 03.jpg', 'Lease 02.jpg']);
  });

  await test.step('the absent PDF app offers a PDF, and no interstitial follows the share', async () => {
    await openExport('Send to PDF app');
    await expect(app.getButton('Get the PDF app')).toBeVisible();
    await Promise.all([page.waitForEvent('download'), app.pressButton('Share as PDF')]);
    await app.setAppStatus('background');
    expect(getNames(await waitForDownloads(1))).toEqual(['Lease.pdf']);
    await expect(app.getSheet()).toHaveCount(0);
    await app.setAppStatus('active');
  });

  await test.step('a refused permission offers Share, here of a Small page', async () => {
    const photo = sharp({ create: { width: 1500, height: 2000, channels: 3, background: 'white' } });
    await seedDocument(page, { title: 'Blank', photos: [await photo.jpeg().toBuffer()] });
    await denyGalleryAccess(page);
    await openExport('Save to gallery', 'Blank');
    await getOption(page, 'Small').click();
    await app.pressButton('Save to gallery');
    await app.pressButton('Share instead');
    const [{ width, height }] = await readEachFile(await waitForDownloads(1), readMetadata);
    expect([width, height]).toEqual([1224, 1632]);
  });

  const adCalls = await page.evaluate(() => window.scanwrenDev.adProvider.calls.map(({ method }) => method));
  expect(adCalls).toContain('loadInterstitial');
  expect(adCalls).not.toContain('showInterstitial');
});
