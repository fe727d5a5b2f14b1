import { expect, test } from './support/fixtures';
import { findStoredText } from './support/searchStorage';

const IMEI = '490154203237518';

test('acceptance check 4: a batch skips a duplicate and saves 2 records', async ({ page, app }) => {
  await app.open();
  await page.getByRole('radio', { name: 'Batch' }).click();
  await app.showCode('4006381333931', 'ean_13');
  await expect(page.getByText('1 code', { exact: true })).toBeVisible();
  await app.showImage(null);
  // A value counts as scanned again after one second out of view.
  await page.waitForTimeout(1800);
  await app.showCode('4006381333931', 'ean_13');
  await page.getByText('Already in this batch').waitFor();
  await app.showCode('036000291452', 'upc_a');
  await expect(page.getByText('2 codes', { exact: true })).toBeVisible();
  await app.showImage(null);

  await app.pressButton('Finish');
  await app.openTab('History');
  await expect(page.getByText('4006381333931')).toBeVisible();
  await expect(page.getByText('036000291452')).toBeVisible();
  expect(await app.queryRows('SELECT source FROM scans')).toEqual([{ source: 'batch' }, { source: 'batch' }]);
});

test('an unfinished batch survives a restart with its flagged value encrypted, and leaving it asks first', async ({
  page,
  app,
}) => {
  await app.open();
  await page.getByRole('radio', { name: 'Batch' }).click();
  await app.showCode(IMEI, 'code_128');
  await expect.poll(() => app.queryRows('SELECT id FROM batch_items')).toHaveLength(1);
  await app.reload();
  await expect(page.getByText('•••• 7518')).toBeVisible();
  expect(await findStoredText(page, IMEI)).toEqual([]);

  await page.getByRole('radio', { name: 'Document' }).click();
  await expect(app.getSheet()).toContainText('Discard this batch?');
  await app.pressButton('Cancel');
  await app.pressButton('Finish');
  await app.pressButton('Keep in history');
  await expect.poll(() => app.queryRows('SELECT value FROM scans')).toEqual([{ value: IMEI }]);
});
