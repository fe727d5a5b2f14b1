import { readVaultConfig, writeVaultConfig } from '@/database/vaultConfigRepository';
import { hasVaultItems } from '@/database/vaultItemRepository';
import { createTaskQueue } from '@/domain/createTaskQueue';
import type { VaultConfig } from '@/domain/vault';
import type { AppServices } from '@/platform/services';
import type { ClockReading } from '@/security/lockout';
import { readVaultKeys, type VaultKeys } from '@/security/vaultKeys';
import { useVaultStore } from '@/store/vaultStore';

export type VaultAccessServices = Pick<
  AppServices,
  'database' | 'keystore' | 'loadCrypto' | 'authenticator' | 'getElapsedRealtime'
>;

/** Serialises the tasks that read and then write the configuration, such as PIN attempts. */
export const enqueueConfigTask = createTaskQueue();

export function readClocks(services: Pick<AppServices, 'getElapsedRealtime'>): ClockReading {
  return { epochMs: Date.now(), realtimeMs: services.getElapsedRealtime() };
}

async function readStoredState(services: VaultAccessServices) {
  const config = await readVaultConfig(services.database);
  if (!config && !(await hasVaultItems(services.database))) return { config, status: 'needsSetup' } as const;
  const keys = config && (await readVaultKeys(services, config.keyFingerprint));
  return { config, status: keys ? 'ready' : 'keyMissing' } as const;
}

/** Reads the vault's state into the store. A failure becomes the status `unreadable`. */
export function loadVault(services: VaultAccessServices): Promise<void> {
  return enqueueConfigTask(async () => {
    const [storedState, biometricType] = await Promise.all([
      readStoredState(services).catch(() => ({ status: 'unreadable' }) as const),
      services.authenticator.getBiometricType().catch(() => null),
    ]);
    useVaultStore.setState({ ...storedState, biometricType });
  });
}

export function requireConfig(): VaultConfig {
  const { config } = useVaultStore.getState();
  if (!config) throw new Error('The vault is not set up: config is null');
  return config;
}

export async function requireKeys(services: VaultAccessServices): Promise<VaultKeys> {
  const keys = await readVaultKeys(services, requireConfig().keyFingerprint);
  if (keys) return keys;
  useVaultStore.setState({ status: 'keyMissing' });
  throw new Error('The keystore has no keys that match keyFingerprint');
}

/** Call only from a task of `enqueueConfigTask`. */
export async function writeConfigChanges(
  { database }: VaultAccessServices,
  changes: Partial<VaultConfig>,
): Promise<void> {
  const config = { ...requireConfig(), ...changes };
  await writeVaultConfig(database, config);
  useVaultStore.setState({ config });
}
