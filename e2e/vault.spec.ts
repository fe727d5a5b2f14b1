import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import {
  completePinSetup,
  createBackupFile,
  enterPin,
  TEST_PASSPHRASE,
  TEST_PIN,
  TEST_SEED,
} from './support/vaultDriver';

const NO_APP_MESSAGE = 'No app on this phone can do this.';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test.beforeEach(({ page }) => page.clock.install());

test('acceptance check 7: after five wrong PINs the sixth is refused with a five-minute countdown', async ({
  page,
  app,
}) => {
  await app.open('/vault/backup');
  await enterPin(page);
  await enterPin(page, '000000');
  await expect(page.getByRole('alert')).toHaveText('The PINs didn’t match. Start again.');
  await completePinSetup(page);
  await app.pressButton('Back');
  await app.pressButton('Lock');

  for (let attempt = 0; attempt < 5; attempt++) await enterPin(page, '000000');
  await expect(page.getByRole('timer')).toHaveText(/5:00|4:5\d/);
  for (const digit of TEST_PIN) await expect(app.getButton(digit)).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.clock.fastForward('04:00');
  await expect(page.getByRole('timer')).toHaveText(/1:00|0:[45]\d/);
  await page.goto('/vault/backup');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getHeading(page, 'Backup')).toHaveCount(0);
  await page.clock.fastForward('05:00');
  await enterPin(page);
  await expect(getHeading(page, 'Backup')).toBeVisible();
});

test('a backup survives auto-lock, a forgotten PIN and a reset', async ({ page, app }) => {
  const fillField = (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
  const setOutcome = (outcome) =>
    page.evaluate((value) => window.scanwrenDev.services.authenticator.setOutcome(value), outcome);
  const waitForPromptCount = (promptCount) =>
    page.waitForFunction(
      (count) => window.scanwrenDev.services.authenticator.promptCount === count,
      promptCount,
    );
  const leaveUntilLocked = async () => {
    await app.setAppStatus('background');
    await page.clock.fastForward(61_000);
    await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
    await app.setAppStatus('active');
  };
  const submitPassphrase = async (passphrase, expectedText) => {
    await expect(app.getButton('Import')).toBeVisible();
    await fillField('Passphrase', passphrase);
    await app.pressButton('Import');
    await expect(app.getSheet()).toContainText(expectedText);
  };
  await app.open('/vault/backup');
  await completePinSetup(page, 'Turn on');

  await test.step('an import resumes after auto-lock and a biometric unlock', async () => {
    await app.pickFiles(
      'Import a backup',
      await createBackupFile([
        { kind: 'seed', label: 'Wallet', value: TEST_SEED },
        { kind: 'other', label: 'Door', value: 'tel:7315' },
      ]),
    );
    await expect(app.getButton('Import')).toBeVisible();
    await setOutcome('failure');
    await leaveUntilLocked();
    await waitForPromptCount(2);
    await app.openTab('History');
    await setOutcome('success');
    await app.pressButton('Settings');
    await app.pressButton('Change PIN');
    await expect(getHeading(page, 'Choose a new PIN')).toBeVisible();
    await app.pressButton('Cancel');
    // The import dialog must wait for its own screen.
    await expect(app.getSheet()).toHaveCount(0);
    // Back is where Cancel was, so a quick click would count as a double tap.
    await app.getButton('Back').press('Enter');
    await app.openTab('Vault');
    await submitPassphrase('wrong passphrase', 'Cannot decrypt backup');
    await submitPassphrase(TEST_PASSPHRASE, 'Added: 2');
    await app.pressButton('Done');
    await app.pressButton('Back');
  });

  await test.step('items can be deleted and renamed, and an offer to copy ends with its screen', async () => {
    await page.getByRole('button', { name: 'Door' }).click();
    await page.evaluate(() => {
      window.open = () => Promise.reject(new Error('No handler for tel:'));
    });
    await app.pressButton('Call');
    await expect(page.getByText(NO_APP_MESSAGE)).toBeVisible();
    await app.pressButton('Delete');
    await app.getSheet().getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('button', { name: 'Wallet' }).click();
    // A retrying assertion would pass when the snackbar times out.
    expect(await page.getByText(NO_APP_MESSAGE).count()).toBe(0);
    await app.pressButton('Rename');
    await fillField('Name', 'Savings');
    await app.pressButton('Save');
    await app.pressButton('Reveal');
  });

  await test.step('locking closes a dialog, a failed prompt leaves it locked, and biometrics set a new PIN', async () => {
    await app.pressButton('Delete');
    await setOutcome('failure');
    await leaveUntilLocked();
    await waitForPromptCount(4);
    await expect(app.getSheet()).toHaveCount(0);
    expect(await page.content()).not.toMatch(/Savings|sausage/);
    await setOutcome('success');
    await app.pressButton('Forgot PIN?');
    await app.pressButton('Set a new PIN');
    await expect(getHeading(page, 'Choose a new PIN')).toBeVisible();
    await enterPin(page, '135790');
    await enterPin(page, '135790');
    await expect(page.getByText('PIN changed')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('the exported file restores after a reset', async () => {
    await app.pressButton('Backup');
    await fillField('Passphrase', 'too short');
    await app.pressButton('Share backup');
    await expect(page.getByRole('alert')).toHaveText([
      'Use at least 10 characters.',
      'The passphrases don’t match.',
    ]);
    await fillField('Passphrase', 'another passphrase');
    await fillField('Repeat passphrase', 'another passphrase');
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share backup')]);
    const buffer = readFileSync(await download.path());

    await app.pressButton('Back');
    await app.pressButton('Settings');
    await app.pressButton('Reset vault');
    await expect(app.getButton('Erase vault')).toBeDisabled();
    await fillField('Type “RESET” to confirm', 'reset ');
    await app.pressButton('Erase vault');
    await app.pressButton('Back');
    await completePinSetup(page);
    await app.pressButton('Import a backup');
    await app.pickFiles('Import a backup', {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer,
    });
    await submitPassphrase('another passphrase', 'Added: 1');
    await app.pressButton('Done');
    await app.pressButton('Back');
    await expect(page.getByRole('button', { name: 'Savings' })).toBeVisible();
  });
});
