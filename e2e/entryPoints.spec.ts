import { leaveAndReturn, presetAdMode, waitForAdRequest } from './support/ads';
import { expect, test } from './support/fixtures';

/** Delivers `link` as a phone does: while the app is in the background, just before it returns. */
async function openLink(page, app, link) {
  await app.setAppStatus('background');
  await page.evaluate((path) => window.scanwrenDev.redirectSystemPath({ path, initial: false }), link);
  await app.setAppStatus('active');
}

const getPageCounter = (page) => page.getByRole('img', { name: '1 page' });

async function capturePage(page, app) {
  await openLink(page, app, 'app://document');
  await app.pressButton('Take photo');
  await expect(getPageCounter(page)).toBeVisible();
}

test('links from the background keep typed text and captured pages, and show no interstitial', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await presetAdMode(page, 'instant');
  await app.open('/generate');
  const textField = page.getByLabel('Your text', { exact: true });
  await textField.fill('Unfinished note');
  await waitForAdRequest(page, 'loadInterstitial');

  await openLink(page, app, 'app://vault');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Scan');

  await capturePage(page, app);
  await openLink(page, app, 'app://document');
  await expect(getPageCounter(page)).toBeVisible();

  await openLink(page, app, 'app://documents');
  await expect(page.getByText('1 document · 1 page')).toBeVisible();
  await expect(page.getByLabel('Take photo')).toHaveCount(0);

  await openLink(page, app, 'app://generate');
  await expect(textField).toBeVisible();
  await expect(textField).toHaveValue('Unfinished note');
  const adMethods = await page.evaluate(() => window.scanwrenDev.adProvider.calls.map((call) => call.method));
  expect(adMethods).not.toContain('showInterstitial');

  // The same return without a link does show one.
  await page.clock.fastForward(5000);
  await leaveAndReturn(app);
  await waitForAdRequest(page, 'showInterstitial');
});

test('a link asks before it closes an incognito capture', async ({ page, app }) => {
  await app.open();
  await app.applySettings({ incognito: true });
  await capturePage(page, app);

  await openLink(page, app, 'app://generate');
  await app.pressButton('Keep scanning');
  await expect(getPageCounter(page)).toBeVisible();

  await openLink(page, app, 'app://generate');
  await app.pressButton('Discard');
  await expect(page.getByRole('heading', { name: 'Generator' })).toBeVisible();
});
