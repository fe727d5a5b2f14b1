import { defineScreens } from './defineScreens';
import { createCodeImage } from '../support/createCodeImage';
import { pickImage, shareImage, suspendSkiaDownload } from '../support/decodeDriver';
import {
  createBlankImage,
  createMultipleCodeImage,
  createOversizedImage,
  createScreenshot,
  EAN_13_VALUE,
} from '../support/decodeScenes';
import { expect } from '../support/fixtures';

defineScreens('image decoding', async ({ page, app, t, captureScreen }) => {
  const captureState = async (headingKey, name) => {
    await expect(page.getByRole('heading', { name: t(headingKey) })).toBeVisible();
    await captureScreen(`decode-${name}`);
  };
  app.expectedConsoleMessages.push(/Error requesting UserMedia/);
  await app.open('/scan', { permission: 'denied' });
  await expect(app.getButton(t('camera.grant'))).toBeVisible();

  const resumeDownload = await suspendSkiaDownload(page);
  await pickImage(app, t('camera.pickImage'), await createBlankImage(80, 80).png().toBuffer());
  await captureState('decode.progress.title', 'progress');
  resumeDownload();
  await captureState('decode.failures.notFound.title', 'not-found');
  await pickImage(app, t('decode.pickAnother'), Buffer.from('not an image'));
  await captureState('decode.failures.unreadable.title', 'unreadable');
  await pickImage(app, t('decode.pickAnother'), await createOversizedImage());
  await captureState('decode.failures.tooLarge.title', 'too-large');
  const codes = [
    ['https://example.org/menu'],
    ['WIFI:T:WPA;S:Harbour Café Guest;P:espresso;;'],
    [`${'abandon '.repeat(11)}about`],
    [EAN_13_VALUE, 'ean_13'],
  ];
  await pickImage(app, t('decode.pickAnother'), await createMultipleCodeImage(codes));
  await captureState('decode.chooseCode', 'choose-code');
  await app.pressButton(t('common.close'));

  await shareImage(
    page,
    'paste',
    await createScreenshot(
      await createCodeImage('https://example.org/orders/1042', 'qr_code', { scale: 3 }),
    ).toBuffer(),
  );
  await captureState('decode.shared.title', 'shared-image');
  await shareImage(page, 'paste', Buffer.from('not an image'));
  await captureState('decode.failures.unreadable.title', 'shared-image-unreadable');
});
