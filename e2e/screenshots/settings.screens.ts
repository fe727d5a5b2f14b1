import { defineScreens } from './defineScreens';

defineScreens('settings', async ({ page, app, t, captureScreen }) => {
  await app.open('/settings');
  await captureScreen('settings-top');
  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen('settings-language');
  await app.pressButton(t('common.close'));
  await page.getByText(t('settings.version')).scrollIntoViewIfNeeded();
  await captureScreen('settings-bottom');
  await app.pressButton(t('settings.privacyPage'));
  await captureScreen('settings-privacy');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('settings.licenses'));
  await page.getByRole('button', { name: '@gorhom/portal' }).waitFor();
  await captureScreen('settings-licenses');
});
