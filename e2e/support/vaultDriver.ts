import { expect } from './fixtures';
import { encryptBackup } from '../../src/security/backupFormat';

export const TEST_PIN = '482915';
export const TEST_SEED = 'legal winner thank year wave sausage worth useful legal winner thank yellow';

export async function enterPin(page, pin = TEST_PIN) {
  await expect(page.getByRole('img', { name: /\b0\b/ })).toBeVisible();
  // A dispatched click skips the wait for two stable frames, which would dominate the test's duration.
  for (const digit of pin)
    await page.getByRole('button', { name: digit, exact: true }).dispatchEvent('click');
}

/** Completes the PIN setup that is on screen. `biometricsAnswer` names a button of the biometrics offer. */
export async function completePinSetup(page, biometricsAnswer = 'Not now') {
  await enterPin(page);
  await enterPin(page);
  await page.getByRole('button', { name: biometricsAnswer }).click();
}

export const TEST_PASSPHRASE = 'café under the old bridge';

/** Returns a backup for `app.pickFiles`. Each of `items` has `kind`, `label` and `value`. */
export async function createBackupFile(items) {
  const backupItems = items.map((item, index) => ({
    id: `item-${index}`,
    format: 'qr_code',
    createdAt: new Date(Date.now() - index * 86_400_000).toISOString(),
    ...item,
  }));
  const buffer = Buffer.from(await encryptBackup(crypto, backupItems, TEST_PASSPHRASE));
  return { name: 'vault-2027-01-05.scanwren', mimeType: 'application/octet-stream', buffer };
}
