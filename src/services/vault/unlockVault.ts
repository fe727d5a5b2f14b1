import { t } from 'i18next';

import type { SqlExecutor } from '@/database/types';
import { writeVaultConfig } from '@/database/vaultConfigRepository';
import { readVaultItems } from '@/database/vaultItemRepository';
import type { VaultItemSummary } from '@/domain/vault';
import type { AuthenticationOutcome } from '@/platform/vault/types';
import type { AesKey } from '@/security/cipher';
import { decryptSummary } from '@/security/itemCipher';
import {
  addFailedAttempt,
  advanceLockout,
  LOCKOUT_MS,
  MAX_PIN_ATTEMPTS,
  NO_LOCKOUT,
} from '@/security/lockout';
import { verifyPin } from '@/security/vaultKeys';
import { runWithSystemUi } from '@/services/systemUi';
import { showSnackbar } from '@/store/messageStore';
import { useVaultStore, type VaultSession } from '@/store/vaultStore';

import { formatDelay } from './formatDelay';
import {
  enqueueConfigTask,
  readClocks,
  requireConfig,
  requireKeys,
  type VaultAccessServices,
  writeConfigChanges,
} from './vaultConfig';

export async function readSummaries(database: SqlExecutor, key: AesKey): Promise<VaultItemSummary[]> {
  return Promise.all((await readVaultItems(database)).map((item) => decryptSummary(key, item)));
}

export async function openSession(services: VaultAccessServices, key: AesKey): Promise<void> {
  const session = { key, items: await readSummaries(services.database, key) };
  useVaultStore.setState({ status: 'ready', session });
  useVaultStore.getState().settleSessionRequest?.(session);
}

/** Stores the expiry or restart of a lockout, and resolves to whether one is active. */
async function checkLockout(services: VaultAccessServices): Promise<boolean> {
  const config = requireConfig();
  const lockout = advanceLockout(config, readClocks(services));
  if (lockout !== config) await writeConfigChanges(services, lockout);
  return lockout.lockedUntil !== null;
}

export function refreshLockout(services: VaultAccessServices): Promise<boolean> {
  return enqueueConfigTask(() => checkLockout(services));
}

/** Returns to the sheet or screen that waits for the vault, if there is one, and gives the reason. */
function cancelRequestForLockout(): void {
  const { settleSessionRequest } = useVaultStore.getState();
  if (!settleSessionRequest) return;
  settleSessionRequest(null);
  showSnackbar({ message: t('vault.lockout.started', { delay: formatDelay(LOCKOUT_MS / 1000) }) });
}

/** Resolves to null when `pin` unlocked the vault, and otherwise to the remaining attempts: 0 in a lockout. */
export function unlockWithPin(services: VaultAccessServices, pin: string): Promise<number | null> {
  return enqueueConfigTask(async () => {
    if (await checkLockout(services)) return 0;
    const keys = await requireKeys(services);
    const config = { ...requireConfig(), ...addFailedAttempt(requireConfig(), readClocks(services)) };
    // The attempt is stored first, so that killing the app during the check does not undo it. The store learns of
    // it only after the check, so that a correct last attempt never shows the countdown.
    await writeVaultConfig(services.database, config);
    if (!(await verifyPin(keys, pin, config))) {
      useVaultStore.setState({ config });
      if (config.lockedUntil !== null) cancelRequestForLockout();
      return MAX_PIN_ATTEMPTS - config.failedAttempts;
    }
    await writeConfigChanges(services, NO_LOCKOUT);
    await openSession(services, keys.itemKey);
    return null;
  });
}

export function promptBiometrics(
  { authenticator }: VaultAccessServices,
  promptMessage: string,
): Promise<AuthenticationOutcome> {
  return runWithSystemUi(() =>
    authenticator.authenticate({ promptMessage, cancelLabel: t('common.cancel') }),
  ).catch(() => 'unavailable');
}

/** Fails without a prompt when biometrics are off and during a lockout. */
export async function unlockWithBiometrics(services: VaultAccessServices): Promise<AuthenticationOutcome> {
  if (!requireConfig().biometricEnabled || (await refreshLockout(services))) return 'failure';
  const outcome = await promptBiometrics(services, t('vault.unlock.prompt'));
  if (outcome !== 'success') return outcome;
  await enqueueConfigTask(async () => {
    const keys = await requireKeys(services);
    if (requireConfig().failedAttempts > 0) await writeConfigChanges(services, NO_LOCKOUT);
    await openSession(services, keys.itemKey);
  });
  return outcome;
}

/** Shows PIN setup or the lock screen if needed. Resolves to null when the user cancels. */
export async function requestSession(): Promise<VaultSession | null> {
  const { session } = useVaultStore.getState();
  if (session) return session;
  useVaultStore.getState().settleSessionRequest?.(null);
  return new Promise((resolve) => {
    const settleSessionRequest = (result: VaultSession | null) => {
      useVaultStore.setState({ settleSessionRequest: null });
      resolve(result);
    };
    useVaultStore.setState({ settleSessionRequest });
  });
}
