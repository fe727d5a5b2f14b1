import sharp from 'sharp';

import { setAdMode } from './support/ads';
import { createCodeImage } from './support/createCodeImage';
import { pickImage, shareImage, suspendSkiaDownload } from './support/decodeDriver';
import {
  createBlankImage,
  createMultipleCodeImage,
  createOversizedImage,
  createScreenshot,
  EAN_13_VALUE,
} from './support/decodeScenes';
import { expect, test } from './support/fixtures';

const SEED_PHRASE = `${'abandon '.repeat(11)}about`;

/** Object URLs of files are the browser's equivalent of the picker's temporary copies. */
function trackFileUrls() {
  const { createObjectURL, revokeObjectURL } = URL;
  window.fileUrls = new Set();
  URL.createObjectURL = (source) => {
    const url = createObjectURL(source);
    if (source.name === 'image.png') window.fileUrls.add(url);
    return url;
  };
  URL.revokeObjectURL = (url) => {
    window.fileUrls.delete(url);
    revokeObjectURL(url);
  };
}

test.beforeEach(async ({ page, app }) => {
  app.expectedConsoleMessages.push(/Error requesting UserMedia/);
  await page.addInitScript(trackFileUrls);
  await app.open('/scan', { permission: 'denied' });
  await setAdMode(page, 'absent');
  await expect(app.getButton('Grant')).toBeVisible();
});

test.afterEach(({ page }) => expect.poll(() => page.evaluate(() => window.fileUrls.size)).toBe(0));

test('acceptance check 2: with the camera denied, a picked screenshot gives an EAN-13 product', async ({
  page,
  app,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await expect(page.getByText('Allow the camera to scan')).toBeVisible();

  await pickImage(
    app,
    'Pick image',
    await createScreenshot(await createCodeImage(EAN_13_VALUE, 'ean_13')).toBuffer(),
  );

  await expect(app.getSheet()).toContainText('Product · EAN-13');
  await expect
    .poll(() => app.queryRows('SELECT value, format, type, source FROM scans'))
    .toEqual([{ value: EAN_13_VALUE, format: 'ean_13', type: 'product', source: 'gallery' }]);
  expect(requestedUrls.filter((url) => /canvaskit/i.test(url))).toEqual([]);
});

test('damaged and oversized files get their own messages, and several codes give a list', async ({ app }) => {
  await pickImage(app, 'Pick image', Buffer.from('not an image'));
  await expect(app.getSheet()).toContainText('This image can’t be opened');
  await pickImage(app, 'Pick another image', await createOversizedImage());
  await expect(app.getSheet()).toContainText('up to 110 megapixels');

  const image = await createMultipleCodeImage([
    ['https://example.org/menu'],
    [SEED_PHRASE],
    [EAN_13_VALUE, 'ean_13'],
  ]);
  await pickImage(app, 'Pick another image', image);
  await expect(app.getSheet()).toContainText('3 codes in this image');
  await expect(app.getSheet()).toContainText('Seed phrase, 12 words');
  await expect(app.getSheet()).not.toContainText('abandon');
  await app
    .getSheet()
    .getByRole('button', { name: /example\.org/ })
    .click();
  await expect(app.getButton('Open URL')).toBeVisible();
  await expect
    .poll(() => app.queryRows('SELECT value FROM scans'))
    .toEqual([{ value: 'https://example.org/menu' }]);
});

test('retries show progress, can be cancelled, and end in a result or a message', async ({ page, app }) => {
  const createInvertedCode = async (value) =>
    sharp(await createCodeImage(value, 'code_128'))
      .negate({ alpha: false })
      .toBuffer();
  const resumeDownload = await suspendSkiaDownload(page);
  await pickImage(app, 'Pick image', await createInvertedCode('CANCELLED'));
  await expect(page.getByRole('progressbar', { name: 'Looking for a code' })).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getSheet()).toHaveCount(0);
  resumeDownload();

  await pickImage(app, 'Pick image', await createBlankImage(80, 80).png().toBuffer());
  await expect(app.getSheet()).toContainText('No code found in this image');

  await pickImage(app, 'Pick another image', await createInvertedCode('INVERTED'));
  await expect(app.getSheet()).toContainText('INVERTED');
  await expect.poll(() => app.queryRows('SELECT value FROM scans')).toEqual([{ value: 'INVERTED' }]);
});

test('a pasted or dropped image can be discarded, read or added as a page', async ({ page, app }) => {
  await shareImage(page, 'drop', Buffer.from('not an image'));
  await expect(page.getByText('This image can’t be opened')).toBeVisible();
  await shareImage(page, 'drop', await createCodeImage('discarded'));
  await expect(app.getButton('Read code')).toBeVisible();
  await app.pressButton('Back');

  await app.openTab('History');
  await shareImage(page, 'paste', await createCodeImage('https://example.org/shared'));
  await app.pressButton('Read code');
  await expect(app.getButton('Open URL')).toBeVisible();
  await app.closeSheet();

  await shareImage(page, 'drop', await createScreenshot(null, { width: 300, height: 400 }).toBuffer());
  await app.pressButton('Add as document page');
  await expect(page).toHaveURL(/\/editor\//);
  expect(await app.queryRows('SELECT id FROM pages')).toHaveLength(1);
  expect(await app.queryRows('SELECT value FROM scans')).toEqual([{ value: 'https://example.org/shared' }]);
});
