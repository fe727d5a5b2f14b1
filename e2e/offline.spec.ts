import { createPagePhoto } from './support/documentScenes';
import { expect, test } from './support/fixtures';
import { completePinSetup, TEST_SEED } from './support/vaultDriver';

test('acceptance check 11: scan, document and vault work offline, and no ad area appears', async ({
  page,
  app,
  context,
  baseURL,
}) => {
  // The preview's own server stands for the installed app bundle, so only that origin stays reachable.
  const externalUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => externalUrls.push(route.request().url()) && route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  const adLabel = page.getByText('Ad', { exact: true });
  await app.open();

  const sheet = await app.scanCode('4006381333931', 'ean_13');
  await expect(app.getButton('Search the web')).toBeVisible();
  await expect(sheet).not.toContainText('Affiliate');
  await expect(adLabel).toHaveCount(0);
  await app.closeSheet();

  await app.scanCode(TEST_SEED);
  await app.pressButton('Vault');
  await completePinSetup(page);
  await app.openTab('Vault');
  await expect(page.getByRole('button', { name: /Seed phrase/ })).toBeVisible();

  await app.openTab('Documents');
  await app.pressButton('Scan document');
  await app.showImage(await createPagePhoto());
  await app.pressButton('Done');
  await app.pressButton('Back');
  await expect(page.getByText('1 page · Today')).toBeVisible();
  await expect(adLabel).toHaveCount(0);
  expect(externalUrls).toEqual([]);
});
