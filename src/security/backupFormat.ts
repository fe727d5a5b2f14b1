import { z } from 'zod';

import { CODE_FORMATS } from '@/domain/scan';
import { VAULT_KINDS, type VaultItem } from '@/domain/vault';
import type { WebCrypto } from '@/platform/vault/types';

import { type Bytes, concatenateBytes, decodeJson, encodeJson, encodeUtf8 } from './bytes';
import {
  type AesKey,
  createRandomBytes,
  decryptBytes,
  deriveKeyBytes,
  encryptBytes,
  importAesKey,
  IV_LENGTH,
  SALT_LENGTH,
} from './cipher';

export const MAX_BACKUP_MEGABYTES = 16;
export const MIN_PASSPHRASE_LENGTH = 10;

const MAGIC = 'SCANWREN';
const VERSION = 1;
const ITERATIONS = 200_000;
const MAX_ITERATIONS = 2_000_000;

const VERSION_OFFSET = MAGIC.length;
const ITERATIONS_OFFSET = VERSION_OFFSET + 1;
const SALT_OFFSET = ITERATIONS_OFFSET + 4;
const IV_OFFSET = SALT_OFFSET + SALT_LENGTH;
const CIPHER_TEXT_OFFSET = IV_OFFSET + IV_LENGTH;

const CONTENT_SCHEMA = z.object({
  items: z.array(
    z.object({
      id: z.string().regex(/^[\w-]{1,64}$/),
      kind: z.enum(VAULT_KINDS),
      label: z.string(),
      value: z.string(),
      format: z.enum(CODE_FORMATS),
      createdAt: z.iso.datetime(),
    }),
  ),
});

type BackupErrorReason = 'notBackup' | 'newerVersion' | 'tooLarge' | 'tooManyIterations' | 'cannotDecrypt';

export class BackupError extends Error {
  constructor(readonly reason: BackupErrorReason) {
    super(`Backup rejected with reason ${reason}`);
  }
}

export interface EncryptedBackup {
  header: Bytes;
  iv: Bytes;
  cipherText: Bytes;
}

/** Keyboards differ in Unicode form and character width, and add a space after a completed word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 2 ** 20) throw new BackupError('tooLarge');
}

function readIterations(header: Bytes): number {
  return new DataView(header.buffer).getUint32(ITERATIONS_OFFSET);
}

async function deriveBackupKey(crypto: WebCrypto, passphrase: string, header: Bytes): Promise<AesKey> {
  const password = encodeUtf8(normalizePassphrase(passphrase));
  return importAesKey(
    crypto,
    await deriveKeyBytes(crypto, password, header.slice(SALT_OFFSET), readIterations(header)),
  );
}

export async function encryptBackup(
  crypto: WebCrypto,
  items: VaultItem[],
  passphrase: string,
): Promise<Bytes> {
  const header = new Uint8Array(IV_OFFSET);
  header.set(encodeUtf8(MAGIC));
  header[VERSION_OFFSET] = VERSION;
  new DataView(header.buffer).setUint32(ITERATIONS_OFFSET, ITERATIONS);
  header.set(createRandomBytes(crypto, SALT_LENGTH), SALT_OFFSET);
  const key = await deriveBackupKey(crypto, passphrase, header);
  const { iv, cipherText } = await encryptBytes(key, encodeJson({ items }), header);
  const bytes = concatenateBytes(header, iv, cipherText);
  assertBackupSize(bytes.length);
  return bytes;
}

/** Makes the checks that need no passphrase. Throws a `BackupError`. */
export function parseBackup(bytes: Bytes): EncryptedBackup {
  assertBackupSize(bytes.length);
  if (!encodeUtf8(MAGIC).every((byte, index) => byte === bytes[index])) throw new BackupError('notBackup');
  if (bytes[VERSION_OFFSET] > VERSION) throw new BackupError('newerVersion');
  if (bytes.length < CIPHER_TEXT_OFFSET) throw new BackupError('notBackup');
  const header = bytes.slice(0, IV_OFFSET);
  if (readIterations(header) > MAX_ITERATIONS) throw new BackupError('tooManyIterations');
  return {
    header,
    iv: bytes.slice(IV_OFFSET, CIPHER_TEXT_OFFSET),
    cipherText: bytes.slice(CIPHER_TEXT_OFFSET),
  };
}

/** Rejects with `cannotDecrypt` for a wrong `passphrase` and for an altered file, which GCM cannot tell apart. */
export async function decryptBackup(
  crypto: WebCrypto,
  backup: EncryptedBackup,
  passphrase: string,
): Promise<VaultItem[]> {
  const plaintext = await deriveBackupKey(crypto, passphrase, backup.header)
    .then((key) => decryptBytes(key, backup, backup.header))
    .catch(() => null);
  if (!plaintext) throw new BackupError('cannotDecrypt');
  try {
    return CONTENT_SCHEMA.parse(decodeJson(plaintext)).items;
  } catch {
    throw new BackupError('notBackup');
  }
}
