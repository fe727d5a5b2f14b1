import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/generatorDecoder';

test.use({ deviceScaleFactor: 2 });

const getField = (page, label) => page.getByLabel(label, { exact: true });
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const getCode = (scope) => scope.getByRole('img', { name: 'QR code' });

async function expectPreview(scope, payload) {
  await expect.poll(async () => (await decodeQrCode(await getCode(scope).screenshot()))?.value).toBe(payload);
}

async function expectRefusal(page, app, error) {
  await expect(page.getByRole('alert').filter({ hasText: error })).toBeVisible();
  await expect(page.getByText('to save or share')).toBeVisible();
  await expect(getCode(page)).toHaveCount(0);
  await expect(app.getButton('Save to gallery')).toBeDisabled();
  await expect(app.getButton('Share')).toBeDisabled();
}

test('acceptance check 9: Wi-Fi needs an SSID, and the preview decodes to the WIFI string', async ({
  page,
  app,
}) => {
  await app.open('/generate');
  await selectOption(page, 'Wi-Fi');
  await expect(page.getByText('Enter the network name.')).toBeVisible();
  await expect(app.getButton('Save to gallery')).toBeDisabled();

  await getField(page, 'Network name').fill('Cafe; Guest');
  await expectPreview(page, 'WIFI:T:nopass;S:Cafe\\; Guest;;');
  await expect(app.getButton('Save to gallery')).toBeEnabled();
  await getField(page, 'Password').fill(' flat:white ');
  await expectPreview(page, 'WIFI:T:WPA;S:Cafe\\; Guest;P: flat\\:white ;;');
  await selectOption(page, 'WPA3');
  await page.getByRole('switch', { name: 'Hidden network' }).click();

  await selectOption(page, 'Text');
  await expect(getCode(page)).toHaveCount(0);
  await selectOption(page, 'Wi-Fi');
  await expect(getField(page, 'Network name')).toHaveValue('Cafe; Guest');
  await expectPreview(page, 'WIFI:T:SAE;S:Cafe\\; Guest;P: flat\\:white ;H:true;;');

  await getField(page, 'Network name').clear();
  await expectRefusal(page, app, 'Enter the network name.');
});

const EXPORT_CASES = [
  ['Text', { 'Your text': ' नमस्ते 你好 🎉\n' }, ' नमस्ते 你好 🎉\n'],
  ['Link', { 'Web address': ' https://example.org/菜单 ' }, 'https://example.org/菜单'],
  ['Wi-Fi', { 'Network name': '茶馆', Password: 'jasmine tea' }, 'WIFI:T:WPA;S:茶馆;P:jasmine tea;;'],
  [
    'Contact',
    { 'First name': 'नमूना', 'Phone number': '०११ २३४' },
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;नमूना;;;\r\nFN:नमूना\r\nTEL:011234\r\nEND:VCARD',
  ],
  ['Email', { 'Email address': 'desk@example.org', Subject: 'Q&A' }, 'mailto:desk@example.org?subject=Q%26A'],
  ['SMS', { 'Phone number': '12345', Message: 'At 9:30 👍' }, 'SMSTO:12345:At 9:30 👍'],
  ['Phone', { 'Phone number': '+1 (202) 555-0101' }, 'tel:+12025550101'],
  ['Location', { Latitude: '52.52, 13.40' }, 'geo:52.52,13.4'],
];

test('the exported PNG of each type decodes to its payload, and nothing is stored', async ({ page, app }) => {
  await app.open('/generate');
  for (const [index, [typeName, values, payload]] of EXPORT_CASES.entries()) {
    await selectOption(page, typeName);
    for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
    const pendingDownload = page.waitForEvent('download');
    const button = app.getButton(index % 2 ? 'Share' : 'Save to gallery');
    await button.click();
    const download = await pendingDownload;
    expect(download.suggestedFilename()).toMatch(/^qr-[a-z]+-[\d-]+\.png$/);
    expect(await decodeQrCode(await readFile(await download.path()))).toMatchObject({ value: payload });
    await expect(button).not.toHaveAttribute('aria-busy', 'true');
  }
  expect(await app.queryRows('SELECT * FROM scans')).toEqual([]);
});

test('invalid input names its cause and leaves no stale code', async ({ page, app }) => {
  await app.open('/generate');
  const longestText = `${'字'.repeat(984)}a`;
  await getField(page, 'Your text').fill(longestText);
  await app.pressButton('Enlarge code');
  await expectPreview(app.getSheet(), longestText);
  await app.closeSheet();
  await getField(page, 'Your text').press('b');
  await expectRefusal(page, app, '2,954 bytes');

  await selectOption(page, 'Link');
  await getField(page, 'Web address').fill('example.org');
  await getField(page, 'Web address').blur();
  await expectRefusal(page, app, 'must start with https://');
  await app.pressButton('Add https://');
  await expectPreview(page, 'https://example.org');

  await selectOption(page, 'Location');
  await getField(page, 'Latitude').pressSequentially('91,5 13,4');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Longitude')).toBeFocused();
  await expect(getField(page, 'Longitude')).toHaveValue('13,4');
  await expectRefusal(page, app, 'between −90 and 90');
});
