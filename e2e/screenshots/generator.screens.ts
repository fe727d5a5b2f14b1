import { defineScreens } from './defineScreens';

const DRAFTS = {
  text: { text: 'Meet at gate 12, then take the train. '.repeat(20) },
  url: { url: 'example.org/menu' },
  wifi: { ssid: 'Cafe Guest', password: 'flat white' },
  contact: {
    organization: 'Example Press',
    phoneNumber: '+1 202 555 0101',
    emailAddress: 'desk@example.org',
  },
  email: { emailAddress: 'desk@example.org', subject: 'Table for two' },
  sms: { phoneNumber: '+1 202 555 0101', body: 'JOIN' },
  phone: { phoneNumber: '1-800-EXAMPLE' },
  geo: { latitude: '52.52, 13.40' },
};

defineScreens('generator', async ({ page, app, t, captureScreen }) => {
  await app.open('/generate');
  await page.getByText(t('generator.placeholder')).waitFor();
  await captureScreen('generator-empty');
  for (const [type, draft] of Object.entries(DRAFTS)) {
    await page.getByRole('radio', { name: t(`scanTypes.${type}`), exact: true }).click();
    for (const [name, value] of Object.entries(draft)) {
      await page.getByRole('textbox', { name: t(`generator.fields.${name}`), exact: true }).fill(value);
    }
    await captureScreen(`generator-${type}`);
    if (type !== 'wifi' && type !== 'contact') continue;
    await page.mouse.wheel(0, 2000);
    await captureScreen(`generator-${type}-end`);
  }
  await app.pressButton(t('generator.enlarge'));
  await captureScreen('generator-enlarged');
});
