import { createCodeImage } from './support/createCodeImage';
import { expect, test } from './support/fixtures';
import { findStoredText } from './support/searchStorage';
import { completePinSetup, TEST_SEED } from './support/vaultDriver';

const SENSITIVE_NOTICE_TEXT = 'Looks sensitive — store in vault?';
const GALLERY_SECRET = '0123456789abcdef'.repeat(4);
const BATCH_SECRET = `0x${'a1b2c'.repeat(8)}`;
const HISTORY_SECRET = 'tide-table-42';

test('acceptance check 5: a seed phrase goes to the vault, not History; acceptance check 6: its copy is cleared after 31 s', async ({
  page,
  app,
}) => {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const countAdCalls = () => page.evaluate(() => window.scanwrenDev.adProvider.calls.length);
  const protectedScreen = page.locator('[data-screen-protected]');
  await page.clock.install();
  await app.open();
  await expect(await app.scanCode(TEST_SEED)).toContainText(SENSITIVE_NOTICE_TEXT);

  await app.pressButton('Vault');
  await expect(protectedScreen).toHaveCount(1);
  await app.pressButton('Cancel');
  await expect(app.getSheet()).toContainText(SENSITIVE_NOTICE_TEXT);
  await expect(protectedScreen).toHaveCount(0);

  await app.pressButton('Vault');
  await completePinSetup(page);
  await app.openTab('History');
  await expect(page.getByText('Scans you make appear here')).toBeVisible();
  await app.openTab('Vault');
  const adCallCount = await countAdCalls();
  await page.getByRole('button', { name: 'Seed phrase' }).click();
  await expect(app.getButton('Reveal')).toBeVisible();
  expect(await page.content()).not.toContain('sausage');
  await app.pressButton('Reveal');
  await expect(page.getByText('6sausage')).toBeVisible();
  await expect(protectedScreen).toHaveCount(1);

  await app.pressButton('Copy');
  await expect(page.getByText('Copied. Clears in 30 seconds.')).toBeVisible();
  expect(await readClipboard()).toBe(TEST_SEED);
  await app.setAppStatus('background');
  await page.clock.fastForward(31_000);
  await expect.poll(readClipboard).toBe('');
  await app.setAppStatus('active');
  await expect(page.getByText('sausage')).toHaveCount(0);

  await app.pressButton('Copy');
  await expect.poll(readClipboard).toBe(TEST_SEED);
  await page.evaluate(() => navigator.clipboard.writeText('newer content'));
  await page.clock.fastForward(31_000);
  await app.pressButton('Back');
  expect(await readClipboard()).toBe('newer content');
  expect(await countAdCalls()).toBe(adCallCount);
});

test('no storage or log holds a value vaulted from the camera, the gallery, a batch or History', async ({
  page,
  app,
}) => {
  const logLines = [];
  page.on('console', (message) => logLines.push(message.text()));
  await app.open();

  await app.scanCode(`WIFI:T:WPA;S:Harbour;P:${HISTORY_SECRET};;`);
  await app.closeSheet();
  // Positive control: the search finds a value that History holds.
  expect(await findStoredText(page, HISTORY_SECRET)).not.toEqual([]);

  await app.scanCode(TEST_SEED);
  await app.pressButton('Vault');
  await completePinSetup(page);

  await app.pickFiles('Pick image', {
    name: 'key.png',
    mimeType: 'image/png',
    buffer: await createCodeImage(GALLERY_SECRET),
  });
  await app.pressButton('Vault');

  await page.getByRole('radio', { name: 'Batch' }).click();
  await app.showCode(BATCH_SECRET);
  await expect.poll(() => app.queryRows('SELECT id FROM batch_items')).toHaveLength(1);
  await app.showImage(null);
  expect(await findStoredText(page, BATCH_SECRET)).toEqual([]);
  await app.pressButton('Finish');
  await app.pressButton('Vault');

  await app.openTab('History');
  await page.getByText('Harbour').click();
  await app.pressButton('Move to vault');
  await expect(page.getByText('Scans you make appear here')).toBeVisible();

  await app.openTab('Vault');
  await expect(page.getByText('4 items')).toBeVisible();
  for (const secret of [TEST_SEED, GALLERY_SECRET, BATCH_SECRET, HISTORY_SECRET]) {
    expect(await findStoredText(page, secret), secret).toEqual([]);
    expect(logLines.join('\n')).not.toContain(secret);
  }
});
