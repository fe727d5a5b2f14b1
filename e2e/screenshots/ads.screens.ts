import { defineScreens } from './defineScreens';
import { leaveAndReturn, waitForAdRequest, setAdMode } from '../support/ads';
import { expect } from '../support/fixtures';

defineScreens('ads', async ({ page, app, t, captureScreen }) => {
  const captureResult = async (name, value, format) => {
    await app.scanCode(value, format);
    await captureScreen(name);
    await app.pressButton(t('common.close'));
    await expect(app.getSheet()).toHaveCount(0);
  };
  await app.open();
  await waitForAdRequest(page, 'showBanner');
  await captureResult('ads-result-banner', 'https://example.org/menu?table=12');
  await captureResult('ads-book-recommendation', '9780306406157', 'ean_13');

  await leaveAndReturn(app);
  await expect(app.getButton('Close ad')).toBeVisible();
  await captureScreen('ads-interstitial');
  await app.pressButton('Close ad');

  await setAdMode(page, 'absent');
  await captureResult('ads-keyword-without-banner', 'Replacement water filter, 3 pack');
});
