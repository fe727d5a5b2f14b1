import type { VaultConfig } from '@/domain/vault';
import type { VaultServices, WebCrypto } from '@/platform/vault/types';

import { type Bytes, concatenateBytes, decodeBase64, encodeBase64, encodeUtf8 } from './bytes';
import {
  type AesKey,
  createRandomBytes,
  deriveKeyBytes,
  importAesKey,
  KEY_LENGTH,
  SALT_LENGTH,
} from './cipher';

/** One entry holds the item key and then the PIN key, so that both are written atomically. */
const KEYSTORE_ENTRY = 'vaultKeys';
const PIN_ITERATIONS = 200_000;

export type KeyServices = Pick<VaultServices, 'keystore' | 'loadCrypto'>;
type PinRecord = Pick<VaultConfig, 'pinHash' | 'pinSalt'>;

export interface VaultKeys {
  itemKey: AesKey;
  pinKey: Bytes;
  /** Identifies the keys, to detect a database that belongs to other ones. */
  fingerprint: string;
}

async function importVaultKeys(crypto: WebCrypto, bytes: Bytes): Promise<VaultKeys> {
  return {
    itemKey: await importAesKey(crypto, bytes.slice(0, KEY_LENGTH)),
    pinKey: bytes.slice(KEY_LENGTH),
    fingerprint: encodeBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
  };
}

/** Replaces any stored keys. */
export async function createVaultKeys({ keystore, loadCrypto }: KeyServices): Promise<VaultKeys> {
  const crypto = await loadCrypto();
  const bytes = createRandomBytes(crypto, 2 * KEY_LENGTH);
  await keystore.set(KEYSTORE_ENTRY, encodeBase64(bytes));
  return importVaultKeys(crypto, bytes);
}

/** Resolves to null when the keystore has no keys with `fingerprint`. */
export async function readVaultKeys(
  { keystore, loadCrypto }: KeyServices,
  fingerprint: string,
): Promise<VaultKeys | null> {
  const entry = await keystore.get(KEYSTORE_ENTRY);
  if (entry === null) return null;
  const keys = await importVaultKeys(await loadCrypto(), decodeBase64(entry));
  return keys.fingerprint === fingerprint ? keys : null;
}

export function deleteVaultKeys({ keystore }: KeyServices): Promise<void> {
  return keystore.delete(KEYSTORE_ENTRY);
}

async function hashPin({ itemKey, pinKey }: VaultKeys, pin: string, salt: Bytes): Promise<string> {
  const password = concatenateBytes(pinKey, encodeUtf8(pin));
  return encodeBase64(await deriveKeyBytes(itemKey.crypto, password, salt, PIN_ITERATIONS));
}

export async function createPinRecord(keys: VaultKeys, pin: string): Promise<PinRecord> {
  const salt = createRandomBytes(keys.itemKey.crypto, SALT_LENGTH);
  return { pinHash: await hashPin(keys, pin, salt), pinSalt: encodeBase64(salt) };
}

/** The hash is keyed, so the timing of the comparison reveals nothing about the PIN. */
export async function verifyPin(keys: VaultKeys, pin: string, record: PinRecord): Promise<boolean> {
  return (await hashPin(keys, pin, decodeBase64(record.pinSalt))) === record.pinHash;
}
