import type { EncryptedValue } from '@/domain/vault';
import type { WebCrypto } from '@/platform/vault/types';

import { type Bytes, decodeBase64, decodeJson, encodeBase64, encodeJson, encodeUtf8 } from './bytes';

export const KEY_LENGTH = 32;
export const IV_LENGTH = 12;
export const SALT_LENGTH = 16;

/** A non-extractable AES-256-GCM key and the implementation that holds it. */
export interface AesKey {
  crypto: WebCrypto;
  cryptoKey: CryptoKey;
}

export function createRandomBytes(crypto: WebCrypto, length: number): Bytes {
  return crypto.getRandomValues(new Uint8Array(length));
}

/** PBKDF2-HMAC-SHA-256 with a 256-bit result. */
export async function deriveKeyBytes(
  { subtle }: WebCrypto,
  password: Bytes,
  salt: Bytes,
  iterations: number,
): Promise<Bytes> {
  const passwordKey = await subtle.importKey('raw', password, { name: 'PBKDF2' }, false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await subtle.deriveBits(algorithm, passwordKey, KEY_LENGTH * 8));
}

export async function importAesKey(crypto: WebCrypto, keyBytes: Bytes): Promise<AesKey> {
  const usages: KeyUsage[] = ['encrypt', 'decrypt'];
  return {
    crypto,
    cryptoKey: await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, usages),
  };
}

export async function encryptBytes({ crypto, cryptoKey }: AesKey, plaintext: Bytes, additionalData: Bytes) {
  const iv = createRandomBytes(crypto, IV_LENGTH);
  const cipherText = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv, additionalData },
    cryptoKey,
    plaintext,
  );
  return { iv, cipherText: new Uint8Array(cipherText) };
}

/** Rejects when the key, `iv`, `cipherText` or `additionalData` differs from the encryption's. */
export async function decryptBytes(
  { crypto, cryptoKey }: AesKey,
  { iv, cipherText }: { iv: Bytes; cipherText: Bytes },
  additionalData: Bytes,
): Promise<Bytes> {
  return new Uint8Array(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv, additionalData }, cryptoKey, cipherText),
  );
}

export async function encryptJson(
  key: AesKey,
  value: unknown,
  additionalData: string,
): Promise<EncryptedValue> {
  const { iv, cipherText } = await encryptBytes(key, encodeJson(value), encodeUtf8(additionalData));
  return { iv: encodeBase64(iv), cipherText: encodeBase64(cipherText) };
}

export async function decryptJson<Value>(
  key: AesKey,
  { iv, cipherText }: EncryptedValue,
  additionalData: string,
): Promise<Value> {
  const encrypted = { iv: decodeBase64(iv), cipherText: decodeBase64(cipherText) };
  return decodeJson(await decryptBytes(key, encrypted, encodeUtf8(additionalData))) as Value;
}
