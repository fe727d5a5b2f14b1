import { setAdMode } from './support/ads';
import { createCodeImage } from './support/createCodeImage';
import { expect, test } from './support/fixtures';
import { recordBrowserCalls } from './support/recordBrowserCalls';

const isCameraLive = (page) => page.evaluate(() => window.testWebcam.isLive());

test('acceptance check 1: a fresh launch scans a link and offers Open URL', async ({ page, app }) => {
  const takeCalls = await recordBrowserCalls(page);
  await app.open('/');
  await expect.poll(() => isCameraLive(page)).toBe(true);
  const sheet = await app.scanCode('https://example.org');
  await expect(sheet.getByRole('heading')).toHaveText('example.org');
  expect(await takeCalls('openedUrls')).toEqual([]);

  await app.getButton('Open URL').dblclick();
  expect(await takeCalls('openedUrls')).toEqual(['https://example.org']);
  await sheet.getByRole('checkbox', { name: 'Star' }).click();
  expect(await app.queryRows('SELECT value, format, type, category, source, starred FROM scans')).toEqual([
    {
      value: 'https://example.org',
      format: 'qr_code',
      type: 'url',
      category: 'url',
      source: 'camera',
      starred: 1,
    },
  ]);
});

test('the camera reads all 13 formats under their own names', async ({ app }) => {
  const codes = [
    ['qr_code', 'QR Code', 'Grüße 你好'],
    ['ean_13', 'EAN-13', '4006381333931'],
    ['ean_8', 'EAN-8', '96385074'],
    ['upc_a', 'UPC-A', '036000291452'],
    ['upc_e', 'UPC-E', '01234565'],
    ['code_128', 'Code 128', 'PAL-20417-b'],
    ['code_39', 'Code 39', 'BOX-39'],
    ['code_93', 'Code 93', 'BIN93'],
    ['itf', 'ITF', '10012345678902'],
    ['codabar', 'Codabar', '40156078'],
    ['aztec', 'Aztec', 'Seat 14C'],
    ['data_matrix', 'Data Matrix', 'Lot 7731'],
    ['pdf417', 'PDF417', 'Parcel 88213'],
  ];
  await app.open();
  for (const [format, formatName, value] of codes) {
    const sheet = await app.scanCode(value, format);
    await expect(sheet.getByRole('heading')).toHaveText(value);
    await expect(sheet).toContainText(`· ${formatName}`);
    await app.closeSheet();
  }
  expect(await app.queryRows('SELECT format, value FROM scans ORDER BY created_at')).toEqual(
    codes.map(([format, , value]) => ({ format, value })),
  );
});

test('the camera stops in the background and on other screens, and resumes with the flashlight off', async ({
  page,
  app,
}) => {
  await app.open();
  await setAdMode(page, 'absent');
  const flashlight = page.getByRole('switch', { name: 'Flashlight' });
  await flashlight.click();
  await expect(flashlight).toBeChecked();
  for (const [leaveScanner, returnToScanner] of [
    [() => app.setAppStatus('background'), () => app.setAppStatus('active')],
    [() => app.openTab('History'), () => app.openTab('Scan')],
    [() => app.pressButton('Settings'), () => app.pressButton('Back')],
  ]) {
    await expect.poll(() => isCameraLive(page)).toBe(true);
    await leaveScanner();
    await expect.poll(() => isCameraLive(page)).toBe(false);
    await returnToScanner();
  }
  await expect(flashlight).not.toBeChecked();
  await expect(await app.scanCode('resumed')).toContainText('resumed');
});

test('the camera starts after permission is granted, and after Retry when it failed', async ({
  page,
  app,
}) => {
  app.expectedConsoleMessages.push(/Error requesting UserMedia/);
  await app.open('/scan', { permission: 'denied', image: await createCodeImage('recovered') });
  await setAdMode(page, 'absent');
  await expect(app.getButton('Grant')).toBeVisible();

  await app.setAppStatus('background');
  await page.evaluate(() => Object.assign(window.testWebcam, { permission: 'granted', isFailing: true }));
  await app.setAppStatus('active');
  await expect(page.getByText('The camera didn’t start')).toBeVisible();

  await page.evaluate(() => (window.testWebcam.isFailing = false));
  await app.pressButton('Retry');
  await expect(app.getSheet()).toContainText('recovered');
});

test('without a webcam the sample camera shows a link, and the next code after a tap', async ({
  page,
  app,
  baseURL,
}) => {
  const origins = new Set();
  page.on(
    'request',
    (request) => /^https?:/.test(request.url()) && origins.add(new URL(request.url()).origin),
  );
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await page.goto('/');
  await app.waitUntilReady();
  await expect(app.getButton('Open URL')).toBeVisible();
  await app.closeSheet();
  await page.mouse.click(195, 200);
  await expect(app.getButton('Join Wi-Fi')).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});

test('after a failed write the user is told, and the action still works', async ({ page, app }) => {
  const takeCalls = await recordBrowserCalls(page);
  await app.open();
  await app.queryRows(
    "CREATE TRIGGER fault BEFORE INSERT ON scans BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await app.scanCode('https://example.org');
  await expect(page.getByText('Couldn’t save this scan to History.')).toBeVisible();
  await app.pressButton('Open URL');
  expect(await takeCalls('openedUrls')).toEqual(['https://example.org']);
});
