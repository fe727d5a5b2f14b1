import { test as baseTest, expect } from '@playwright/test';

import { createCodeImage } from './createCodeImage';
import { installTestWebcam } from './testWebcam';

export { expect };

const createDataUrl = (imageBuffer) =>
  imageBuffer && `data:application/octet-stream;base64,${imageBuffer.toString('base64')}`;

function createAppDriver(page) {
  const app = {
    /** `webcam` takes `permission` and `image`, the picture that is in view at launch. */
    async open(path = '/scan', { image, ...webcam } = {}) {
      await page.addInitScript(installTestWebcam, { ...webcam, imageUrl: createDataUrl(image) });
      await page.goto(path);
      await app.waitUntilReady();
    },
    async reload() {
      // Statements run in order, so this one completes after every pending write.
      await app.queryRows('SELECT 1');
      await page.reload();
      await app.waitUntilReady();
    },
    waitUntilReady: () => page.waitForFunction(() => window.scanwrenDev?.services, null, { timeout: 45_000 }),
    /** Puts an encoded image in front of the camera; null empties the picture. */
    showImage: (imageBuffer) =>
      page.evaluate((url) => window.testWebcam.showImage(url), createDataUrl(imageBuffer)),
    showCode: async (value, format) => app.showImage(await createCodeImage(value, format)),
    /** Scans a code through the camera and returns its Result sheet. */
    async scanCode(value, format) {
      await app.showCode(value, format);
      await expect(app.getSheet()).toBeVisible();
      await app.showImage(null);
      return app.getSheet();
    },
    /** Returns the topmost sheet or dialog. */
    getSheet: () => page.getByRole('dialog'),
    async closeSheet() {
      // Clicks on the Close buttons of consecutive sheets could count as a double tap.
      await expect(app.getButton('Close')).toBeInViewport({ ratio: 1 });
      await app.getButton('Close').press('Enter');
      await expect(app.getSheet()).toHaveCount(0);
    },
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    pressButton: (name) => app.getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    /** Presses the button that opens a system picker and chooses `files`: `{ name, mimeType, buffer }`. */
    async pickFiles(buttonName, files) {
      const pendingChooser = page.waitForEvent('filechooser');
      await app.pressButton(buttonName);
      await (await pendingChooser).setFiles(files);
    },
    setAppStatus: (status) => page.evaluate((value) => window.scanwrenDev.appState.setStatus(value), status),
    queryRows: (sql, parameters = []) =>
      page.evaluate((query) => window.scanwrenDev.services.database.getAllAsync(...query), [sql, parameters]),
    /** Stores `settings` and reloads the app. */
    async applySettings(settings) {
      for (const [key, value] of Object.entries(settings)) {
        await app.queryRows('INSERT OR REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]);
      }
      await app.reload();
    },
    /** Console errors and warnings that match none of these patterns fail the test. */
    expectedConsoleMessages: [],
  };
  return app;
}

export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const consoleMessages = [];
    const recordMessage = (message) => {
      if (app.expectedConsoleMessages.some((pattern) => pattern.test(message))) return;
      consoleMessages.push(message);
    };
    page.on('pageerror', (error) => recordMessage(error.stack ?? error.message));
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && recordMessage(message.text()),
    );
    // Against a dev server, a file change must not reload the page in the middle of a test.
    if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const app = createAppDriver(page);
    await provideFixture(app);
    expect(consoleMessages).toEqual([]);
  },
});
