import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { recordBrowserCalls } from './support/recordBrowserCalls';
import { parsePayload } from '../src/domain/payload/parsePayload';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('each type opens its matching URL', async ({ page, app }) => {
  const takeCalls = await recordBrowserCalls(page);
  const upiValue = 'upi://pay?pa=shop@example&pn=Corner%20Shop&am=249.00';
  await app.open();
  for (const [value, buttonName, expectedUrl, expectedText] of [
    [upiValue, 'Pay UPI', upiValue, '₹249.00'],
    ['MATMSG:TO:a@example.org;SUB:Q&A;;', 'Compose email', 'mailto:a@example.org?subject=Q%26A', 'Q&A'],
    ['Menu at www.example.org/menu today', 'Open www.example.org', 'https://www.example.org/menu', 'Text ·'],
    [
      'http://bank.example@10.0.0.1/',
      'Open URL',
      'http://bank.example@10.0.0.1/',
      /before the @.*numeric address.*Not encrypted/,
    ],
  ]) {
    await expect(await app.scanCode(value)).toContainText(expectedText);
    await expect(page.getByText('Not saved'), 'the message about the closed UPI code').toHaveCount(0);
    await app.pressButton(buttonName);
    await expect.poll(() => takeCalls('openedUrls')).toEqual([expectedUrl]);
    await app.closeSheet();
  }

  await app.scanCode('javascript:alert(1)');
  await expect(page.getByRole('button', { name: /^Open/ })).toHaveCount(0);
  await app.pressButton('Copy');
  await expect.poll(() => readClipboard(page)).toBe('javascript:alert(1)');
});

test('contacts and events download with their fields, and a Wi-Fi password is masked until revealed', async ({
  page,
  app,
}) => {
  await app.open();
  for (const [value, buttonName, fileName] of [
    [
      'MECARD:N:Desk,Front;ORG:Bed\\; Breakfast;TEL:+12025550143;EMAIL:desk@example.org;;',
      'Save contact',
      'contact.vcf',
    ],
    [
      'BEGIN:VEVENT\nSUMMARY:Fair\\, day 1\nDTSTART;VALUE=DATE:20270305\nEND:VEVENT',
      'Add event',
      'event.ics',
    ],
  ]) {
    await app.scanCode(value);
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(buttonName)]);
    expect(download.suggestedFilename()).toBe(fileName);
    expect(parsePayload(readFileSync(await download.path(), 'utf8'))).toEqual(parsePayload(value));
    await app.closeSheet();
  }

  const sheet = await app.scanCode('WIFI:T:WPA;S:Cafe Guest;P:espresso-2027;;');
  expect(await page.content()).not.toContain('espresso-2027');
  await app.pressButton('Copy password');
  await expect.poll(() => readClipboard(page)).toBe('espresso-2027');
  await app.pressButton('Reveal');
  await expect(sheet).toContainText('P:espresso-2027;');
  await app.setAppStatus('background');
  await expect(sheet).not.toContainText('espresso-2027');
});

test('Show code draws a barcode that reads back in its own format', async ({ page, app }) => {
  await app.open();
  await app.scanCode('MEMBER-42', 'code_128');
  await app.pressButton('Show code');
  const code = page.getByRole('img', { name: 'MEMBER-42' });
  const decodeScreenshot = async () =>
    page.evaluate(
      async (bytes) => {
        const barcodes = await new window.BarcodeDetector().detect(
          await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        );
        return barcodes.map(({ format, rawValue }) => [format, rawValue]);
      },
      [...(await code.screenshot())],
    );
  await expect.poll(decodeScreenshot).toEqual([['code_128', 'MEMBER-42']]);
});

test('a double tap does not press the control that moves under the finger, and Escape closes the sheet', async ({
  page,
  app,
}) => {
  const takeCalls = await recordBrowserCalls(page);
  await app.open();
  await app.scanCode('upi://pay?pa=shop@example&pn=Shop&am=250');
  await page.evaluate(() => {
    for (const label of ['Keep in history', 'Pay UPI']) {
      const tap = new MouseEvent('click', { bubbles: true, clientX: 280, clientY: 720 });
      document.querySelector(`[aria-label="${label}"]`).dispatchEvent(tap);
    }
  });
  const star = page.getByRole('checkbox', { name: 'Star' });
  await star.press('Space');
  await expect(star).toBeChecked();
  expect(await takeCalls('openedUrls')).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(app.getSheet()).toHaveCount(0);
});
