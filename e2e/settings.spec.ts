import { expect, test } from './support/fixtures';

const LIGHT_THEME_TEXT_COLOR = 'rgb(11, 18, 32)';
const DARK_THEME_TEXT_COLOR = 'rgb(241, 245, 249)';

test('the theme follows the system until one is chosen, which persists', async ({ page, app }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await app.open('/settings');
  await expect(heading).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await page.getByRole('radiogroup', { name: 'Theme' }).getByRole('radio', { name: 'Light' }).click();
  await expect(heading).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
  await app.reload();
  await expect(heading).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
});

test.describe('with the system language de-AT', () => {
  test.use({ locale: 'de-AT' });

  test('the app is German until a language is chosen, which persists', async ({ page, app }) => {
    await app.open('/settings');
    await page.getByRole('button', { name: /^Sprache/ }).click();
    await page.getByRole('radio', { name: 'हिन्दी' }).click();
    await expect(page.getByRole('heading', { name: 'सेटिंग', exact: true })).toBeVisible();
    await app.reload();
    await expect(page.getByRole('heading', { name: 'सेटिंग', exact: true })).toBeVisible();
  });
});

test('a database from a newer version gets an explanation', async ({ page, app }) => {
  app.expectedConsoleMessages.push(/user_version 999/);
  await app.open('/settings');
  await app.queryRows('PRAGMA user_version = 999');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Update Scanwren' })).toBeVisible();
});

test('a render error gets a recovery screen, and Retry restores the app', async ({ page, app }) => {
  app.expectedConsoleMessages.push(/injected render error/);
  await app.open('/settings');
  await page.evaluate(() => {
    const { appState } = window.scanwrenDev;
    const { getStatus } = appState;
    window.removeFault = () => Object.assign(appState, { getStatus });
    appState.getStatus = () => {
      throw new Error('injected render error');
    };
  });
  await app.pressButton('Back');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.evaluate(() => void window.removeFault());
  await app.pressButton('Retry');
  await expect(await app.scanCode('recovered')).toContainText('recovered');
});
