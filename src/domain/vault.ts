import type { DecodedCode } from './scan';

export const VAULT_KINDS = ['payment', 'crypto', 'privateKey', 'seed', 'wifi', 'other'] as const;
export type VaultKind = (typeof VAULT_KINDS)[number];

export const PIN_LENGTH = 6;
export const AUTO_LOCK_SECONDS = [0, 30, 60, 300];
export const DEFAULT_AUTO_LOCK_SECONDS = 60;

/** The fields of an item that are stored unencrypted. */
export interface VaultItemMetadata {
  id: string;
  kind: VaultKind;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export interface VaultItem extends VaultItemMetadata, DecodedCode {
  label: string;
}

export interface VaultItemSummary extends VaultItemMetadata {
  /** Null when the label fails to decrypt. */
  label: string | null;
}

/** Both fields are Base64; `cipherText` ends with the authentication tag. */
export interface EncryptedValue {
  iv: string;
  cipherText: string;
}

export interface EncryptedVaultItem extends VaultItemMetadata, EncryptedValue {
  label: EncryptedValue;
}

export interface LockoutState {
  failedAttempts: number;
  /** The end of the lockout on the wall clock, in ISO 8601. */
  lockedUntil: string | null;
  /** The end of the lockout in milliseconds since boot. */
  lockedUntilRealtime: number | null;
}

export interface VaultConfig extends LockoutState {
  pinHash: string;
  pinSalt: string;
  keyFingerprint: string;
  biometricEnabled: boolean;
  autoLockSeconds: number;
}

export const IMPORT_OUTCOMES = ['added', 'repaired', 'unchanged'] as const;
export type ImportCounts = Record<(typeof IMPORT_OUTCOMES)[number], number>;

/** Returns `label`, with the lowest number that makes it differ from all `existingLabels` if it is taken. */
export function createUniqueLabel(label: string, existingLabels: ReadonlySet<string | null>): string {
  let uniqueLabel = label;
  for (let number = 2; existingLabels.has(uniqueLabel); number++) uniqueLabel = `${label} (${number})`;
  return uniqueLabel;
}
