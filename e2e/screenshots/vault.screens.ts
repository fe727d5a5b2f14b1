import { defineScreens } from './defineScreens';
import { expect } from '../support/fixtures';
import { createBackupFile, enterPin, TEST_PASSPHRASE, TEST_SEED } from '../support/vaultDriver';

const LONG_LABEL = 'Signing key for the hardware wallet in the bank’s deposit box';

const ITEMS = [
  { kind: 'seed', label: 'Savings wallet', value: TEST_SEED },
  { kind: 'wifi', label: 'Harbour Office', value: 'WIFI:T:WPA;S:Harbour Office;P:tide-table-42;;' },
  { kind: 'payment', label: 'Rent', value: 'upi://pay?pa=rent@example&pn=Rent&am=18000' },
  { kind: 'privateKey', label: LONG_LABEL, value: '0123456789abcdef'.repeat(4) },
  { kind: 'crypto', label: 'Donations', value: `0x${'a1b2c'.repeat(8)}` },
  { kind: 'other', label: 'Mail sign-in', value: 'otpauth://totp/example?secret=JBSWY3DPEHPK3PXP' },
];

defineScreens('vault', async ({ page, app, t, captureScreen }) => {
  const pressButton = (key) => app.pressButton(t(key));
  const openItem = (label) => page.getByRole('button', { name: label }).click();
  const captureWithText = async (name, key, options = {}) => {
    await expect(page.getByText(t(key, options), { exact: true })).toBeVisible();
    await captureScreen(`vault-${name}`);
  };
  const submitPassphrase = async (passphrase) => {
    await app.getSheet().getByLabel(t('vault.backup.passphrase'), { exact: true }).fill(passphrase);
    await pressButton('vault.backup.import');
  };

  await app.open('/vault');
  await captureWithText('01-setup', 'vault.setup.title');
  await enterPin(page);
  await captureWithText('02-confirm', 'vault.setup.confirmTitle');
  await enterPin(page);
  await captureWithText('03-biometrics', 'vault.biometrics.offer');
  await pressButton('vault.biometrics.accept');
  await captureWithText('04-empty', 'vault.list.emptyTitle');

  await pressButton('vault.backup.title');
  const backupFile = await createBackupFile(ITEMS);
  await app.pickFiles(t('vault.backup.pick'), { ...backupFile, buffer: Buffer.from('text') });
  await captureWithText('05-refused', 'vault.backup.errors.notBackup');
  await pressButton('common.close');
  await app.pickFiles(t('vault.backup.pick'), backupFile);
  await submitPassphrase('wrong passphrase');
  await captureWithText('06-passphrase', 'vault.backup.errors.cannotDecrypt');
  await submitPassphrase(TEST_PASSPHRASE);
  await captureWithText('07-imported', 'vault.backup.imported');
  await pressButton('common.done');
  await captureScreen('vault-08-backup');
  await pressButton('common.back');
  await captureScreen('vault-09-list');

  await openItem('Savings wallet');
  await captureScreen('vault-10-masked');
  await pressButton('common.reveal');
  await captureScreen('vault-11-seed');
  await pressButton('common.back');
  await openItem('Harbour Office');
  await captureScreen('vault-12-wifi');
  await pressButton('common.back');
  await openItem(LONG_LABEL);
  await pressButton('common.reveal');
  await captureScreen('vault-13-key');
  await pressButton('common.back');
  await app.queryRows("UPDATE vault_items SET iv = label_iv WHERE kind = 'crypto'");
  await openItem('Donations');
  await captureWithText('14-damaged', 'vault.item.damagedTitle');
  await pressButton('common.back');

  await pressButton('common.settings');
  await pressButton('vault.settings.changePin');
  await captureWithText('21-change-pin', 'vault.setup.newTitle');
  await pressButton('common.cancel');
  await captureScreen('vault-22-settings');
  await pressButton('common.back');

  await pressButton('vault.list.lock');
  await enterPin(page, '000');
  await captureScreen('vault-15-lock');
  for (const digit of '000') await app.pressButton(digit);
  await captureWithText('16-wrong-pin', 'vault.unlock.wrongPin', { count: 4 });
  await pressButton('vault.forgot.title');
  await captureScreen('vault-17-forgot');
  await pressButton('vault.reset.action');
  await captureScreen('vault-18-reset');
  await pressButton('common.cancel');
  for (let attempt = 0; attempt < 4; attempt++) await enterPin(page, '000000');
  await captureWithText('19-lockout', 'vault.lockout.title');

  await page.evaluate(() => window.scanwrenDev.services.keystore.delete('vaultKeys'));
  await app.reload();
  await captureWithText('20-key-missing', 'vault.problem.keyMissing.title');
});
