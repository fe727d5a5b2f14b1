import { createTaskQueue } from '@/domain/createTaskQueue';

import { decodeBase64, encodeBase64 } from './bytes';
import { type AesKey, createRandomBytes, decryptJson, encryptJson, importAesKey, KEY_LENGTH } from './cipher';
import type { KeyServices } from './vaultKeys';

const KEYSTORE_ENTRY = 'pendingValueKey';
const ADDITIONAL_DATA = 'pending';

/** Keeps concurrent first uses from creating different keys. */
const enqueueKeyTask = createTaskQueue();

function getOrCreateKey({ keystore, loadCrypto }: KeyServices): Promise<AesKey> {
  return enqueueKeyTask(async () => {
    const crypto = await loadCrypto();
    let entry = await keystore.get(KEYSTORE_ENTRY);
    if (entry === null) {
      entry = encodeBase64(createRandomBytes(crypto, KEY_LENGTH));
      await keystore.set(KEYSTORE_ENTRY, entry);
    }
    return importAesKey(crypto, decodeBase64(entry));
  });
}

/** Encrypts a flagged value of an unfinished batch with a keystore key that needs no PIN. */
export async function encryptPendingValue(services: KeyServices, value: string): Promise<string> {
  const { iv, cipherText } = await encryptJson(await getOrCreateKey(services), value, ADDITIONAL_DATA);
  return `${iv}:${cipherText}`;
}

/** Rejects when `encrypted` is damaged or its key is lost. */
export async function decryptPendingValue(services: KeyServices, encrypted: string): Promise<string> {
  const [iv, cipherText] = encrypted.split(':');
  return decryptJson(await getOrCreateKey(services), { iv, cipherText }, ADDITIONAL_DATA);
}
