import { defineScreens } from './defineScreens';
import { expect } from '../support/fixtures';

defineScreens('document capture', async ({ page, app, t, captureScreen }) => {
  await page.goto('/document');
  await expect(page.getByRole('img', { name: t('capture.pageCount', { count: 1 }) })).toBeVisible({
    timeout: 60_000,
  });
  await page.getByRole('switch', { name: t('capture.autoOn') }).click();
  await captureScreen('capture-page');
  await app.pressButton(t('common.close'));
  await captureScreen('capture-discard');
});
