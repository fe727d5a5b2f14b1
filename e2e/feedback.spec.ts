import { expect, test } from './support/fixtures';
import { recordBrowserCalls } from './support/recordBrowserCalls';

test('a scan plays exactly the enabled feedback for all four switch combinations, across a reload', async ({
  page,
  app,
}) => {
  const takeCalls = await recordBrowserCalls(page);
  await app.open();
  for (const [switchName, soundCount, vibrationCount] of [
    ['Sound', 0, 1],
    ['Vibration', 0, 0],
    ['Sound', 1, 0],
    ['Vibration', 1, 1],
  ]) {
    await app.pressButton('Settings');
    await page.getByRole('switch', { name: switchName }).click();
    await app.pressButton('Back');
    await app.reload();
    // Browsers allow audio and vibration only after a gesture.
    await app.openTab('Scan');
    await app.scanCode('feedback');
    await app.closeSheet();
    await expect.poll(() => takeCalls('sounds')).toHaveLength(soundCount);
    expect(await takeCalls('vibrations')).toHaveLength(vibrationCount);
  }
});

test('each feedback choice previews itself, and is hidden while its switch is off', async ({ page, app }) => {
  const takeCalls = await recordBrowserCalls(page);
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Beep' }).click();
  await expect.poll(() => takeCalls('sounds')).toEqual([{ durationMs: 100, volume: 0.7 }]);
  await app.pressButton('Louder');
  await expect.poll(() => takeCalls('sounds')).toEqual([{ durationMs: 100, volume: 0.8 }]);

  const strengths = page.getByRole('radiogroup', { name: 'Vibration strength' });
  await strengths.getByRole('radio', { name: 'Light' }).click();
  await strengths.getByRole('radio', { name: 'Strong' }).click();
  const [lightDurationMs, strongDurationMs] = await takeCalls('vibrations');
  expect(lightDurationMs).toBeLessThan(strongDurationMs);

  await page.getByRole('switch', { name: 'Sound' }).click();
  await page.getByRole('switch', { name: 'Vibration' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Tone' })).toHaveCount(0);
  await expect(strengths).toHaveCount(0);
  expect(await takeCalls('sounds')).toEqual([]);
});

test('an autoplay refusal and a missing vibrator do not affect the scan', async ({ page, app }) => {
  await page.addInitScript(() => {
    HTMLAudioElement.prototype.play = () => Promise.reject(new DOMException('No gesture', 'NotAllowedError'));
    delete Navigator.prototype.vibrate;
  });
  await app.open();
  await expect(await app.scanCode('silent scan')).toContainText('silent scan');
  expect(await app.queryRows('SELECT value FROM scans')).toEqual([{ value: 'silent scan' }]);
});
