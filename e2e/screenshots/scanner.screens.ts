import { defineScreens } from './defineScreens';
import { SAMPLE_CODES } from '../../dev/browser/sampleCamera/drawCodeScene';
import { expect } from '../support/fixtures';

const EDGE_CASES = {
  warnings: { value: 'http://bank.example@xn--80ak6aa92e.com/login' },
  text: { value: `Opening hours are on www.example.org/hours. ${'Closed on public holidays. '.repeat(8)}` },
  email: { value: 'mailto:desk@example.org?subject=Late%20arrival&body=We%20arrive%20after%20ten.' },
};

defineScreens('scanner and results', async ({ page, app, t, captureScreen }) => {
  await app.open();
  await expect(page.locator('video')).toBeAttached();
  await captureScreen('scanner-camera');
  for (const [name, { value, format }] of Object.entries({ ...EDGE_CASES, ...SAMPLE_CODES })) {
    await app.showCode(value, format);
    await expect(app.getSheet()).toBeVisible();
    await captureScreen(`result-${name.toLowerCase().replace(' ', '-')}`);
    await app.showImage(null);
    if (name === 'Product') {
      await app.pressButton(t('result.showCode'));
      await expect(page.getByRole('img', { name: value }).locator('path').first()).toBeVisible();
      await captureScreen('result-show-code');
      await app.pressButton(t('common.close'));
    }
    await app.pressButton(t('common.close'));
    await expect(app.getSheet()).toHaveCount(0);
  }
});

defineScreens('batch', async ({ page, app, t, captureScreen }) => {
  await app.open();
  await page.getByRole('radio', { name: t('scanner.modes.batch') }).click();
  await captureScreen('scanner-batch-empty');
  const codes = [
    ['PAL-20417-B', 'code_128'],
    ['490154203237518', 'code_128'],
    ['036000291452', 'upc_a'],
  ];
  for (const [index, code] of codes.entries()) {
    await app.showCode(...code);
    await expect(page.getByText(t('batch.codeCount', { count: index + 1 }), { exact: true })).toBeVisible();
  }
  await captureScreen('scanner-batch');
  await app.pressButton(t('batch.finish'));
  await captureScreen('scanner-batch-flagged');
});

defineScreens('camera denied', async ({ app, captureScreen }) => {
  await app.open('/scan', { permission: 'denied' });
  await app.applySettings({ incognito: true });
  await captureScreen('scanner-denied');
});
