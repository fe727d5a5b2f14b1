import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { expect, test } from './support/fixtures';
import { addSampleScans, addScans, dragRow } from './support/history';

const getRows = (page) => page.getByRole('button', { name: / · \d/ });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** FlashList recycles rows, so the document order is not the order on screen. */
function expectTitles(page, expectedTitles) {
  const listTitles = () =>
    getRows(page).evaluateAll((rows) =>
      rows
        .sort((upper, lower) => upper.getBoundingClientRect().y - lower.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(',')[0]),
    );
  return expect.poll(listTitles).toEqual(expectedTitles);
}

async function exportFile(page, app, format, expectedTitle) {
  await app.pressButton('Export');
  await expect(page.getByRole('heading', { name: expectedTitle, exact: true })).toBeVisible();
  await page.getByRole('radio', { name: format }).click();
  const pendingDownload = page.waitForEvent('download');
  await app.pressButton('Share');
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(new RegExp(`^Scanwren-[\\d-]+\\.${format}$`, 'i'));
  await expect(app.getSheet()).toHaveCount(0);
  return readFile(await download.path(), 'utf8');
}

test('acceptance check 10: two records export as JSON with the listed fields', async ({ page, app }) => {
  await app.open('/history');
  await expect(page.getByText('Scans you make appear here')).toBeVisible();
  await app.pressButton('Scan a code');
  await app.scanCode('https://example.org');
  await app.closeSheet();
  await app.scanCode('4006381333931', 'ean_13');
  await app.closeSheet();
  await app.openTab('History');
  await expectTitles(page, ['4006381333931', 'example.org']);
  await getRows(page).filter({ hasText: 'example.org' }).click();
  await getCheckbox(page, 'Star').click();
  await app.closeSheet();
  await expect(page.getByRole('button', { name: /^example\.org.*Starred$/ })).toBeVisible();

  const commonFields = {
    id: expect.any(String),
    source: 'camera',
    createdAt: expect.stringMatching(/^\d{4}-.+T.+Z$/),
  };
  expect(JSON.parse(await exportFile(page, app, 'JSON', 'Export 2 scans'))).toEqual([
    {
      ...commonFields,
      value: '4006381333931',
      format: 'ean_13',
      type: 'product',
      category: 'product',
      starred: false,
    },
    {
      ...commonFields,
      value: 'https://example.org',
      format: 'qr_code',
      type: 'url',
      category: 'url',
      starred: true,
    },
  ]);
});

test('rows hide secrets, and search, chips and local dates combine', async ({ page, app }) => {
  await page.clock.setSystemTime('2027-03-29T10:00:00Z');
  await app.open('/documents');
  // In Berlin, 28 March 2027 has 23 hours: from 23:00 UTC on the 27th to 22:00 UTC on the 28th.
  await addScans(page, [
    {
      value: 'WIFI:T:WPA;S:Cafe Müller;P:flat-white;;',
      createdAt: '2027-03-28T22:00:00.000Z',
      starred: true,
    },
    { value: 'MECARD:N:Bäckerei Müller;;', createdAt: '2027-03-28T21:59:59.999Z' },
    { value: '=नमस्ते, "世界"\0!', createdAt: '2027-03-27T23:00:00.000Z' },
    { value: '4111 1111 1111 1111', createdAt: '2027-03-27T22:59:59.999Z' },
    { value: `${'abandon '.repeat(11)}about`, createdAt: '2027-01-05T12:00:00.000Z', starred: true },
    { value: 'upi://pay?pa=stall@examplebank&pn=Chai%20Stall', createdAt: '2027-01-05T11:00:00.000Z' },
  ]);
  await app.openTab('History');
  const allTitles = [
    'Cafe Müller',
    'Bäckerei Müller',
    '=नमस्ते',
    'Payment details',
    'Seed phrase',
    'Chai Stall',
  ];
  await expectTitles(page, allTitles);
  expect(await page.locator('#root').innerHTML()).not.toMatch(/flat-white|1111 1111|abandon/);

  await page.getByRole('searchbox').pressSequentially('muller');
  await expectTitles(page, ['Cafe Müller', 'Bäckerei Müller']);
  await expect(page.getByText('2 of 6 scans')).toBeVisible();
  await getCheckbox(page, 'Starred').click();
  await expectTitles(page, ['Cafe Müller']);
  await getCheckbox(page, 'URL').click();
  await app.pressButton('Clear filters');
  await expectTitles(page, allTitles);

  await app.pressButton('Any date');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expectTitles(page, ['Cafe Müller']);
  await app.pressButton('Today');
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await getCheckbox(page, '28 Mar 2027').click();
  await app.pressButton('Show scans');
  await expectTitles(page, ['Bäckerei Müller', '=नमस्ते']);
  const csvRows = parse(await exportFile(page, app, 'CSV', 'Export 2 scans'), { bom: true, columns: true });
  expect(csvRows.map(({ value }) => value)).toEqual(['MECARD:N:Bäckerei Müller;;', '\'=नमस्ते, "世界"\0!']);
});

test('paging, swipe to delete, Select all, Undo and Clear history', async ({ page, app }) => {
  await app.open('/documents');
  await addSampleScans(page, 69);
  await addScans(page, [{ value: 'Oldest scan', createdAt: '2020-01-01T12:00:00.000Z' }]);
  await app.openTab('History');

  const wifiRow = page.getByRole('button', { name: /^Cafe Guest/ });
  await dragRow(page, wifiRow, 200);
  await page.mouse.up();
  await expect(page.getByText('69 scans on this device')).toBeVisible();
  await expect(wifiRow.or(app.getSheet())).toHaveCount(0);
  await app.pressButton('Undo');
  await expect(wifiRow).toBeInViewport({ ratio: 0.95 });

  await wifiRow.hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  expect(JSON.parse(await exportFile(page, app, 'JSON', 'Export 1 scan'))).toMatchObject([{ type: 'wifi' }]);
  await getCheckbox(page, 'Select all').click();
  await getCheckbox(page, /^Cafe Guest/).click();
  await expect(page.getByText('69 selected')).toBeVisible();
  await app.getButton('Delete').dblclick();
  await expectTitles(page, ['Cafe Guest']);
  await app.pressButton('Undo');
  await expect(page.getByText('70 scans on this device')).toBeVisible();

  await wifiRow.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByText('Oldest scan')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await app.pressButton('Settings');
  await app.pressButton('Back');
  await expect(page.getByText('Oldest scan')).toBeInViewport();
  expect(await page.locator('[aria-label*=" · "]').count(), 'rendered rows').toBeLessThan(40);
  await app.pressButton('Settings');
  await app.pressButton('Clear history');
  await app.pressButton('Cancel');
  expect(await app.queryRows('SELECT id FROM scans')).toHaveLength(70);
  await app.pressButton('Clear history');
  await app.getSheet().getByRole('button', { name: 'Clear history' }).click();
  await app.pressButton('Back');
  await expect(page.getByText('Scans you make appear here')).toBeVisible();
});
