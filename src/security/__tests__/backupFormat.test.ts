import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { decryptBackup, encryptBackup, parseBackup } from '../backupFormat';

const PASSPHRASE = 'café under the old bridge';
const ITEM = {
  id: '6f1c2a9e-3b57-4d80-9a41-0c5e7d2b8f13',
  kind: 'seed',
  label: 'Épargne 钱包',
  value: 'legal winner thank year wave sausage worth useful legal winner thank yellow',
  format: 'qr_code',
  createdAt: '2027-01-05T09:30:00.000Z',
};

/** Follows docs/security.md and uses none of the app's code. */
function decryptWithNodeCrypto(file, passphrase) {
  const key = pbkdf2Sync(
    passphrase.normalize('NFKC').trim(),
    file.subarray(13, 29),
    file.readUInt32BE(9),
    32,
    'sha256',
  );
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(29, 41));
  decipher.setAAD(file.subarray(0, 29)).setAuthTag(file.subarray(-16));
  return JSON.parse(Buffer.concat([decipher.update(file.subarray(41, -16)), decipher.final()]));
}

/** Uses one iteration, which keeps the exhaustive tests fast. */
function encryptWithNodeCrypto(content) {
  const [salt, iv] = [randomBytes(16), randomBytes(12)];
  const header = Buffer.concat([Buffer.from('SCANWREN'), Buffer.from([1, 0, 0, 0, 1]), salt]);
  const cipher = createCipheriv('aes-256-gcm', pbkdf2Sync(PASSPHRASE, salt, 1, 32, 'sha256'), iv).setAAD(
    header,
  );
  return Buffer.concat([
    header,
    iv,
    cipher.update(JSON.stringify(content)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

const readBackup = async (file, passphrase = PASSPHRASE) =>
  decryptBackup(crypto, parseBackup(new Uint8Array(file)), passphrase);

const validFile = encryptWithNodeCrypto({ items: [ITEM] });
const replaceByte = (index, byte) => Buffer.from(validFile).fill(byte, index, index + 1);

test('node:crypto alone decrypts a backup, and each backup has its own salt and IV', async () => {
  const createFile = async () => Buffer.from(await encryptBackup(crypto, [ITEM], PASSPHRASE));
  const [file, otherFile] = [await createFile(), await createFile()];
  expect([file.toString('ascii', 0, 8), file[8], file.readUInt32BE(9)]).toEqual(['SCANWREN', 1, 200_000]);
  expect(decryptWithNodeCrypto(file, PASSPHRASE)).toEqual({ items: [ITEM] });
  expect(file.includes(ITEM.label)).toBe(false);
  expect(file.subarray(13, 29)).not.toEqual(otherFile.subarray(13, 29));
  expect(file.subarray(29, 41)).not.toEqual(otherFile.subarray(29, 41));
});

test('reads the version 1 fixture', async () => {
  expect(await readBackup(readFileSync(join(__dirname, 'fixtures/version1.scanwren')))).toEqual([ITEM]);
});

test('preserves any label and value', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary' }), { seed: 8, numRuns: 200 });
  const items = [...texts, '\ufeffa', 'a\0b', '\ud800'].map((text) => ({
    ...ITEM,
    label: text,
    value: text,
  }));
  expect(await readBackup(await encryptBackup(crypto, items, PASSPHRASE))).toEqual(items);
});

test.each([
  ['decomposed accents', PASSPHRASE.normalize('NFD')],
  ['full-width characters', PASSPHRASE.replace('old ', 'ｏｌｄ\u3000')],
  ['a trailing space', `${PASSPHRASE} `],
])('accepts the passphrase with %s', async (_, passphrase) => {
  expect(await readBackup(validFile, passphrase)).toEqual([ITEM]);
});

test('rejects a wrong passphrase', async () => {
  await expect(readBackup(validFile, PASSPHRASE.toUpperCase())).rejects.toMatchObject({
    reason: 'cannotDecrypt',
  });
});

test('rejects a backup that is altered or truncated at any byte, or extended', async () => {
  const files = [...validFile].flatMap((byte, index) => [
    replaceByte(index, byte ^ 1),
    validFile.subarray(0, index),
  ]);
  for (const file of [...files, Buffer.concat([validFile, Buffer.alloc(1)])]) {
    await expect(readBackup(file)).rejects.toHaveProperty('reason');
  }
});

test.each([
  ['notBackup', Buffer.from('%PDF-1.7'.repeat(20))],
  ['newerVersion', replaceByte(8, 2)],
  ['tooManyIterations', replaceByte(9, 0xff)],
  ['tooLarge', Buffer.concat([validFile], 16 * 2 ** 20 + 1)],
])('refuses a file with reason %s before any key derivation', (reason, file) => {
  expect(() => parseBackup(new Uint8Array(file))).toThrow(reason);
});

test.each([null, { items: [{ ...ITEM, kind: 'note' }] }, { items: [{ ...ITEM, id: '../settings' }] }])(
  'rejects authentic content with an invalid shape (%#)',
  async (content) => {
    await expect(readBackup(encryptWithNodeCrypto(content))).rejects.toMatchObject({ reason: 'notBackup' });
  },
);
