import { leaveAndReturn, presetAdMode, waitForAdRequest, setAdMode } from './support/ads';
import { expect, test } from './support/fixtures';
import { addSampleScans } from './support/history';

/** Each exceeds the duration in the app: the interstitial's settle delay, a sheet's animation, two decodes. */
const SETTLE_WAIT_MS = 220;
const ANIMATION_WAIT_MS = 400;
const DECODE_WAIT_MS = 800;

const getBanner = (container) => container.getByRole('group', { name: 'Advertisement' });
const getAffiliateLink = (page) => page.getByRole('link', { name: /Affiliate link/ });
const listCalls = (page) => page.evaluate(() => window.scanwrenDev.adProvider.calls);
const readTimestamp = (app) =>
  app.queryRows("SELECT value_json FROM settings WHERE key = 'lastInterstitialAt'");

/** Waits on the page's own clock, so every timer and animation that is due sooner has run by then. */
const waitForPageTimers = (page, delayMs) =>
  page.evaluate((value) => new Promise((resolve) => setTimeout(resolve, value)), delayMs);

async function getSettledBox(page, locator) {
  // A sheet's animation has started once its content is in the viewport.
  await expect(locator).toBeInViewport();
  await waitForPageTimers(page, ANIMATION_WAIT_MS);
  await locator.click({ trial: true });
  return locator.boundingBox();
}

async function expectNoInterstitial(page) {
  await waitForPageTimers(page, SETTLE_WAIT_MS);
  // The call is recorded at once, whereas the ad's button could still be waiting to render.
  expect((await listCalls(page)).map(({ method }) => method)).not.toContain('showInterstitial');
}

test('an instant banner and a recommendation appear below the actions, but not on a sensitive result', async ({
  page,
  app,
}) => {
  await app.open();
  await page.evaluate(
    () => void (window.scanwrenDev.services.openUrl = async (url) => (window.openedUrl = url)),
  );
  await waitForAdRequest(page, 'showBanner');
  const sheet = await app.scanCode('9780306406157', 'ean_13');
  await expect(getBanner(sheet).getByText('Ad', { exact: true })).toBeVisible();
  await expect(getAffiliateLink(page)).toContainText('Find this book');
  const shareBox = await getSettledBox(page, app.getButton('Share'));
  expect((await getAffiliateLink(page).boundingBox()).y).toBeGreaterThan(shareBox.y + shareBox.height);
  await getAffiliateLink(page).click();
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toMatch(/\/s\?i=stripbooks&k=9780306406157$/);
  await app.closeSheet();

  await app.scanCode(`${'coffee '.repeat(11)}about`);
  await expect(app.getButton('Keep in history')).toBeVisible();
  await expect(getBanner(page).or(getAffiliateLink(page))).toHaveCount(0);
  const callSignatures = (await listCalls(page)).map(({ method, args }) => `${method}(${args})`);
  expect([...new Set(callSignatures)]).toEqual(['showBanner(result)', 'loadInterstitial()']);
});

test('a failing or absent provider leaves no ad area, and a slow banner moves no button', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await presetAdMode(page, 'failing');
  await app.open();
  const buttonBoxes = [];
  for (const mode of ['failing', 'absent']) {
    await setAdMode(page, mode);
    await waitForAdRequest(page, 'loadInterstitial');
    await leaveAndReturn(app);
    await expectNoInterstitial(page);
    await app.scanCode(`https://example.org/${mode}`);
    buttonBoxes.push(await getSettledBox(page, app.getButton('Open URL')));
    await expect(getBanner(page).or(page.getByRole('progressbar'))).toHaveCount(0);
    if (mode === 'failing') await app.closeSheet();
  }
  expect(await readTimestamp(app)).toEqual([]);

  await setAdMode(page, 'slow');
  await page.clock.fastForward(4000);
  const finalBox = await getSettledBox(page, app.getButton('Open URL'));
  expect(buttonBoxes).toEqual([finalBox, finalBox]);
  await expect(getBanner(page)).toHaveCount(0);
  await app.closeSheet();
  await expect(getBanner(await app.scanCode('https://example.org/slow'))).toBeVisible();
});

test('going offline removes ads and recommendations without moving a button, and reconnecting restores them', async ({
  page,
  app,
  context,
}) => {
  // The preview fetches its sounds again on each return.
  app.expectedConsoleMessages.push(/ERR_INTERNET_DISCONNECTED/);
  await app.open('/documents');
  await addSampleScans(page);
  await app.openTab('History');
  await expect(getBanner(page)).toBeVisible();
  const productRow = page.getByRole('button', { name: /^4006381333931/ });
  const rowBox = await productRow.boundingBox();
  await productRow.click();
  await expect(getBanner(app.getSheet())).toBeVisible();
  const onlineBox = await getSettledBox(page, app.getButton('Share'));

  await context.setOffline(true);
  await expect(getBanner(page).or(getAffiliateLink(page))).toHaveCount(0);
  expect(await getSettledBox(page, app.getButton('Share'))).toEqual(onlineBox);
  await app.closeSheet();
  await expect(getBanner(page)).toHaveCount(0);
  expect(await productRow.boundingBox()).toEqual(rowBox);
  await leaveAndReturn(app);
  await expectNoInterstitial(page);
  await productRow.click();
  expect((await getSettledBox(page, app.getButton('Share'))).y).toBeGreaterThan(onlineBox.y + 100);
  await app.closeSheet();

  await context.setOffline(false);
  await expect(getBanner(page)).toBeVisible();
});

test('the interstitial pauses scanning and keeps its 3-minute limit across a reload', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await app.open();
  await waitForAdRequest(page, 'loadInterstitial');
  await expectNoInterstitial(page);
  await leaveAndReturn(app);
  await expect(app.getButton('Close ad')).toBeVisible();
  await app.showCode('https://example.org');
  await waitForPageTimers(page, DECODE_WAIT_MS);
  expect(await app.queryRows('SELECT id FROM scans')).toEqual([]);
  await app.pressButton('Close ad');
  await expect(app.getButton('Open URL')).toBeVisible();
  const firstTimestamp = await readTimestamp(app);

  await app.reload();
  await waitForAdRequest(page, 'loadInterstitial');
  await leaveAndReturn(app);
  await expectNoInterstitial(page);

  await page.clock.fastForward('03:00');
  await app.scanCode('https://example.org');
  await leaveAndReturn(app);
  await expectNoInterstitial(page);
  expect(await readTimestamp(app)).toEqual(firstTimestamp);
  await app.closeSheet();
  await leaveAndReturn(app);
  await expect(app.getButton('Close ad')).toBeVisible();
  expect(await readTimestamp(app)).not.toEqual(firstTimestamp);
});

for (const path of ['/vault', '/document']) {
  test(`the provider is not called on ${path}`, async ({ page, app }) => {
    await app.open(path);
    await expect(page.getByRole('button').first()).toBeVisible();
    await leaveAndReturn(app);
    await expectNoInterstitial(page);
    expect(await listCalls(page)).toEqual([]);
  });
}

test('a banner that throws disappears, and the Settings switches remove recommendations', async ({
  page,
  app,
}) => {
  await presetAdMode(page, 'absent');
  await app.open();
  await addSampleScans(page);
  await app.openTab('History');
  await page.evaluate(() => {
    const { adProvider } = window.scanwrenDev;
    adProvider.showBanner = async () => ({
      Content() {
        window.hasBannerThrown = true;
        throw new Error('Banner render failure');
      },
    });
    // A development build covers the screen with the errors that React logs.
    console.error = () => undefined;
    adProvider.setMode('instant');
  });
  await page.waitForFunction(() => window.hasBannerThrown);
  await expect(getBanner(page)).toHaveCount(0);

  const expectLinkCount = async (expectedCount) => {
    await page.getByRole('button', { name: /^4006381333931/ }).click();
    await expect(app.getButton('Share')).toBeVisible();
    await expect(getAffiliateLink(page)).toHaveCount(expectedCount);
    await expect(getBanner(page)).toHaveCount(0);
    await app.closeSheet();
  };
  await expectLinkCount(1);
  for (const switchNames of [[/^Product suggestions/], [/^Product suggestions/, /^Incognito/]]) {
    await app.pressButton('Settings');
    for (const name of switchNames) await page.getByRole('switch', { name }).click();
    await app.pressButton('Back');
    await expectLinkCount(0);
  }
});
