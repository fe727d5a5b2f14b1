import { t } from 'i18next';

import { deleteVaultConfig, writeVaultConfig } from '@/database/vaultConfigRepository';
import { deleteAllVaultItems } from '@/database/vaultItemRepository';
import { purgeDeletedRows } from '@/database/vaultPlaintextRemoval';
import { DEFAULT_AUTO_LOCK_SECONDS } from '@/domain/vault';
import { NO_LOCKOUT } from '@/security/lockout';
import { createPinRecord, createVaultKeys, deleteVaultKeys } from '@/security/vaultKeys';
import { requestChoice } from '@/store/choiceStore';
import { showToast } from '@/store/messageStore';
import { lockVault, requireSession, useVaultStore } from '@/store/vaultStore';

import { openSession, promptBiometrics } from './unlockVault';
import { enqueueConfigTask, requireKeys, type VaultAccessServices, writeConfigChanges } from './vaultConfig';

/** Resolves to true after one successful prompt, which also obtains the Face ID permission. */
export async function confirmBiometrics(services: VaultAccessServices): Promise<boolean> {
  const outcome = await promptBiometrics(services, t('vault.biometrics.confirmPrompt'));
  if (outcome !== 'success') showToast(t('vault.biometrics.notEnabled'));
  return outcome === 'success';
}

async function offerBiometrics(services: VaultAccessServices): Promise<boolean> {
  const { biometricType } = useVaultStore.getState();
  if (!biometricType) return false;
  const isAccepted = await requestChoice({
    title: t(`vault.biometrics.label.${biometricType}`),
    message: t('vault.biometrics.offer'),
    choices: [{ label: t('vault.biometrics.accept'), value: true }],
    cancelLabel: t('vault.biometrics.decline'),
  });
  return isAccepted === true && confirmBiometrics(services);
}

/** Creates the keys and the PIN, offers biometrics and unlocks the new vault. */
export function setUpVault(services: VaultAccessServices, pin: string): Promise<void> {
  return enqueueConfigTask(async () => {
    const { status } = useVaultStore.getState();
    if (status !== 'needsSetup')
      throw new Error(`Setup would replace the keys of a vault with status ${status}`);
    // The keys are written first: without a configuration row they protect nothing and are replaced next time.
    const keys = await createVaultKeys(services);
    const config = {
      ...(await createPinRecord(keys, pin)),
      ...NO_LOCKOUT,
      keyFingerprint: keys.fingerprint,
      autoLockSeconds: DEFAULT_AUTO_LOCK_SECONDS,
      biometricEnabled: await offerBiometrics(services),
    };
    await writeVaultConfig(services.database, config);
    useVaultStore.setState({ config });
    await openSession(services, keys.itemKey);
  });
}

export function changePin(services: VaultAccessServices, pin: string): Promise<void> {
  return enqueueConfigTask(async () => {
    requireSession();
    await writeConfigChanges(services, await createPinRecord(await requireKeys(services), pin));
    useVaultStore.setState({ isChangingPin: false });
    showToast(t('vault.setup.changed'));
  });
}

/** Erases the items, the PIN and the keys. It needs no unlock, as it reveals nothing. */
export function resetVault(services: VaultAccessServices): Promise<void> {
  return enqueueConfigTask(async () => {
    await services.database.runTransaction(async (transaction) => {
      await deleteAllVaultItems(transaction);
      await deleteVaultConfig(transaction);
    });
    useVaultStore.setState({ status: 'needsSetup', config: null, importStep: null });
    lockVault('manual');
    // The reset is committed, and the next setup replaces keys that could not be deleted.
    await deleteVaultKeys(services).catch(() => undefined);
    await purgeDeletedRows(services.database);
    showToast(t('vault.reset.done'));
  });
}
