import type { VaultConfig } from '@/domain/vault';

import type { SqlExecutor } from './types';

export async function readVaultConfig(database: SqlExecutor): Promise<VaultConfig | null> {
  const row = await database.getFirstAsync<
    Omit<VaultConfig, 'biometricEnabled'> & { biometricEnabled: number }
  >(
    `SELECT pin_hash AS pinHash, pin_salt AS pinSalt, key_fingerprint AS keyFingerprint,
      biometric_enabled AS biometricEnabled, auto_lock_seconds AS autoLockSeconds,
      failed_attempts AS failedAttempts, locked_until AS lockedUntil,
      locked_until_realtime AS lockedUntilRealtime
    FROM vault_config`,
    [],
  );
  return row && { ...row, biometricEnabled: row.biometricEnabled === 1 };
}

export async function writeVaultConfig(database: SqlExecutor, config: VaultConfig): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO vault_config VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)', [
    config.pinHash,
    config.pinSalt,
    config.keyFingerprint,
    Number(config.biometricEnabled),
    config.autoLockSeconds,
    config.failedAttempts,
    config.lockedUntil,
    config.lockedUntilRealtime,
  ]);
}

export function deleteVaultConfig(database: SqlExecutor): Promise<void> {
  return database.execAsync('DELETE FROM vault_config');
}
