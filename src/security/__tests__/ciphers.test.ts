import { createFakeVaultServices } from '../../../dev/node/createFakeVaultServices';
import { decryptCode, encryptItem } from '../itemCipher';
import { decryptPendingValue, encryptPendingValue } from '../pendingValueCipher';
import { createPinRecord, createVaultKeys, verifyPin } from '../vaultKeys';

const CODE = { value: '4111111111111111', format: 'code_128' };
const ITEM = { id: 'a', kind: 'payment', label: 'Card', createdAt: '2027-01-05T09:30:00.000Z', ...CODE };

const createKeys = () => createVaultKeys(createFakeVaultServices());

test('an item has a fresh IV and decrypts only with its own key, id and kind', async () => {
  const { itemKey } = await createKeys();
  const item = await encryptItem(itemKey, ITEM);
  expect((await encryptItem(itemKey, ITEM)).iv).not.toBe(item.iv);
  expect(await decryptCode(itemKey, item)).toEqual(CODE);
  expect(await decryptCode((await createKeys()).itemKey, item)).toBeNull();
  for (const changes of [{ id: 'b' }, { kind: 'seed' }, { cipherText: 'not Base64!' }, item.label]) {
    expect(await decryptCode(itemKey, { ...item, ...changes })).toBeNull();
  }
});

test('a PIN hash is salted and cannot be verified without the keystore', async () => {
  const keys = await createKeys();
  const record = await createPinRecord(keys, '482915');
  expect((await createPinRecord(keys, '482915')).pinHash).not.toBe(record.pinHash);
  expect(await verifyPin(keys, '482915', record)).toBe(true);
  expect(await verifyPin(await createKeys(), '482915', record)).toBe(false);
});

test('concurrently encrypted pending values share one key', async () => {
  const services = createFakeVaultServices();
  const values = ['first', '\ufeffsecond\0'];
  const encryptedValues = await Promise.all(values.map((value) => encryptPendingValue(services, value)));
  expect(await Promise.all(encryptedValues.map((value) => decryptPendingValue(services, value)))).toEqual(
    values,
  );
});
