import { t } from 'i18next';

import type { Settings } from '@/domain/settings';
import type { VaultConfig } from '@/domain/vault';
import { saveSetting } from '@/services/settings/saveSetting';
import { showSnackbar } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';
import { useVaultStore } from '@/store/vaultStore';

import { requestSession } from './unlockVault';
import { enqueueConfigTask, loadVault, type VaultAccessServices, writeConfigChanges } from './vaultConfig';
import { confirmBiometrics } from './vaultSetup';

/** Resolves to true when no vault exists, or once the user has unlocked it. */
export async function authorizeWeakening(services: VaultAccessServices): Promise<boolean> {
  await loadVault(services);
  return useVaultStore.getState().status === 'needsSetup' || (await requestSession()) !== null;
}

function saveConfigChanges(services: VaultAccessServices, changes: Partial<VaultConfig>): Promise<void> {
  return enqueueConfigTask(() => writeConfigChanges(services, changes)).catch(() =>
    showSnackbar({ message: t('common.saveFailed') }),
  );
}

export async function setAutoLockSeconds(
  services: VaultAccessServices,
  autoLockSeconds: number,
): Promise<void> {
  const { config } = useVaultStore.getState();
  const isStricter = config !== null && autoLockSeconds < config.autoLockSeconds;
  if (isStricter || (await requestSession())) await saveConfigChanges(services, { autoLockSeconds });
}

export async function setBiometricEnabled(
  services: VaultAccessServices,
  biometricEnabled: boolean,
): Promise<void> {
  if (biometricEnabled && !((await requestSession()) && (await confirmBiometrics(services)))) return;
  await saveConfigChanges(services, { biometricEnabled });
}

export async function setClipboardClearSeconds(
  services: VaultAccessServices,
  seconds: Settings['clipboardClearSeconds'],
): Promise<void> {
  const isStricter = seconds < useSettingsStore.getState().clipboardClearSeconds;
  if (isStricter || (await authorizeWeakening(services))) {
    await saveSetting(services.database, 'clipboardClearSeconds', seconds);
  }
}
