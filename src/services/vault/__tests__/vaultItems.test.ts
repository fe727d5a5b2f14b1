import { insertScans } from '@/database/scanRepository';
import { readVaultItems } from '@/database/vaultItemRepository';
import { runPendingVacuum } from '@/database/vaultPlaintextRemoval';
import { EMPTY_SCAN_FILTER } from '@/domain/history/scanFilter';
import { parseBackup } from '@/security/backupFormat';
import { deleteScans } from '@/services/history/scanDeletion';
import { runSnackbarAction, useMessageStore } from '@/store/messageStore';
import { lockVault } from '@/store/vaultStore';

import { storeCodesInVault } from '../storeInVault';
import { unlockWithPin } from '../unlockVault';
import { createBackup, importBackup } from '../vaultBackup';
import { renameItem, searchItems } from '../vaultItems';
import { createUnlockedVault, getState, injectWriteFault, PIN, readCodes, SEED, WIFI } from './testVault';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PASSPHRASE = 'four quiet harbour lamps';

const getItems = () => getState().session.items;
const getLabels = (items = getItems()) => items.map(({ label }) => label);
const createRecord = (code, index) => ({
  ...code,
  id: `scan-${index}`,
  type: 'text',
  category: 'text',
  starred: false,
  source: 'camera',
  createdAt: new Date(index * 1000).toISOString(),
});

let services;
const readScanValues = async () =>
  (await services.database.getAllAsync('SELECT value FROM scans', [])).map(({ value }) => value);

beforeEach(async () => {
  services = await createUnlockedVault();
});

describe('storing', () => {
  test('stores each value once, under a unique label that holds no secret', async () => {
    const otherSeed = { ...SEED, value: 'zoo '.repeat(12) };
    const storeCodes = () => storeCodesInVault(services, [SEED, WIFI, otherSeed, SEED]);
    expect(await Promise.all([storeCodes(), storeCodes()])).toEqual([true, false]);
    expect(await storeCodes()).toBe(true);
    expect(await readCodes(services)).toEqual([SEED, WIFI, otherSeed]);
    expect(getLabels()).toEqual(['Seed phrase', 'Harbour', 'Seed phrase (2)']);
    expect(getItems().map(({ kind }) => kind)).toEqual(['seed', 'wifi', 'seed']);
    for (const text of ['sausage', 'Harbour', PIN]) expect(services.findFilesContaining(text)).toEqual([]);
  });

  test('a locked vault stores after unlocking, and nothing when cancelled', async () => {
    lockVault('manual');
    const cancelledResult = storeCodesInVault(services, [WIFI]);
    getState().settleSessionRequest(null);
    expect(await cancelledResult).toBe(false);
    const storedResult = storeCodesInVault(services, [SEED]);
    await unlockWithPin(services, PIN);
    expect(await storedResult).toBe(true);
    expect(await readCodes(services)).toEqual([SEED]);
  });

  test('a lockout ends the request and gives the reason', async () => {
    lockVault('manual');
    const pendingResult = storeCodesInVault(services, [SEED]);
    for (let attempt = 0; attempt < 5; attempt++) await unlockWithPin(services, '000000');
    expect(getState().settleSessionRequest).toBeNull();
    expect(await pendingResult).toBe(false);
    expect(useMessageStore.getState().snackbar.message).toBe('Too many wrong PINs. Try again in 5 minutes.');
  });

  test.each(['INSERT ON vault_items', 'INSERT ON scans', 'DELETE ON scans'])(
    'a failed %s leaves the previous state and shows an error',
    async (event) => {
      await insertScans(services.database, [createRecord(WIFI, 0)]);
      await injectWriteFault(services, event);
      const writeAlongside = (transaction) =>
        insertScans(transaction, [createRecord({ ...WIFI, value: 'a' }, 1)]);
      expect(await storeCodesInVault(services, [WIFI], writeAlongside)).toBe(false);
      expect([await readVaultItems(services.database), getItems()]).toEqual([[], []]);
      expect(await readScanValues()).toEqual([WIFI.value]);
      expect(useMessageStore.getState().snackbar.message).toMatch('Couldn’t save');
    },
  );

  test('the Undo of an earlier deletion does not return a stored value to History', async () => {
    await insertScans(services.database, [createRecord(WIFI, 0)]);
    await deleteScans(services.database, { filter: EMPTY_SCAN_FILTER });
    await storeCodesInVault(services, [WIFI]);
    runSnackbarAction();
    expect(await readScanValues()).toEqual([]);
  });
});

describe('moving a scan that also has a copy in unused page space', () => {
  const code = { ...WIFI, value: 'door\0code tide-table-42' };
  const records = [code, { ...WIFI, value: 'door' }, code, code].map(createRecord);
  beforeEach(async () => {
    await insertScans(services.database, records);
    await services.database.execAsync(
      "PRAGMA secure_delete = OFF; DELETE FROM scans WHERE id = 'scan-0'; PRAGMA secure_delete = ON",
    );
  });

  test('removes every copy of its value', async () => {
    expect(await storeCodesInVault(services, [records[2]])).toBe(true);
    expect(await readScanValues()).toEqual(['door']);
    expect(await readCodes(services)).toEqual([code]);
    expect(services.findFilesContaining('tide-table-42')).toEqual([]);
  });

  test('repeats a failed VACUUM until it succeeds', async () => {
    const { execAsync } = services.database;
    const execSpy = jest
      .spyOn(services.database, 'execAsync')
      .mockImplementation((sql) =>
        sql.startsWith('VACUUM') ? Promise.reject(new Error('disk full')) : execAsync(sql),
      );
    expect(await storeCodesInVault(services, [records[2]])).toBe(true);
    await runPendingVacuum(services.database);
    expect(services.findFilesContaining('tide-table-42')).not.toEqual([]);
    execSpy.mockImplementation(execAsync).mockClear();
    await runPendingVacuum(services.database);
    await runPendingVacuum(services.database);
    expect(services.findFilesContaining('tide-table-42')).toEqual([]);
    expect(execSpy).toHaveBeenCalledTimes(1);
  });
});

describe('stored items', () => {
  beforeEach(() => storeCodesInVault(services, [SEED, WIFI]));
  const exportBackup = async () => parseBackup((await createBackup(services, PASSPHRASE)).bytes);

  test('search matches labels and kinds in any word order, and never values', async () => {
    await renameItem(services.database, getItems()[0], 'Épargne');
    expect(getLabels(searchItems(getItems(), ' SEED epar'))).toEqual(['Épargne']);
    expect(getLabels(searchItems(getItems(), 'wifi'))).toEqual(['Harbour']);
    expect(searchItems(getItems(), 'sausage')).toEqual([]);
  });

  test('a backup restores under another key, completely or not at all', async () => {
    const backup = await exportBackup();
    const otherPhone = await createUnlockedVault();
    await expect(importBackup(otherPhone, backup, 'wrong')).rejects.toMatchObject({
      reason: 'cannotDecrypt',
    });
    const removeFault = await injectWriteFault(otherPhone, "INSERT ON vault_items WHEN NEW.kind = 'wifi'");
    await expect(importBackup(otherPhone, backup, PASSPHRASE)).rejects.toMatchObject({
      message: 'disk full',
    });
    expect(await readVaultItems(otherPhone.database)).toEqual([]);
    await removeFault();
    expect(await importBackup(otherPhone, backup, PASSPHRASE)).toEqual({
      added: 2,
      repaired: 0,
      unchanged: 0,
    });
    expect(await readCodes(otherPhone)).toEqual([SEED, WIFI]);
  });

  test('an export omits a damaged item, and an import repairs it and keeps a renamed one', async () => {
    const backup = await exportBackup();
    await renameItem(services.database, getItems()[0], 'Savings');
    await services.database.execAsync("UPDATE vault_items SET iv = label_iv WHERE kind = 'wifi'");
    expect(await readCodes(services)).toEqual([SEED, null]);
    expect((await createBackup(services, PASSPHRASE)).damagedCount).toBe(1);
    expect(await importBackup(services, backup, PASSPHRASE)).toEqual({ added: 0, repaired: 1, unchanged: 1 });
    expect(await readCodes(services)).toEqual([SEED, WIFI]);
    expect(getLabels()).toEqual(['Savings', 'Harbour']);
  });

  test('an import repairs a damaged label', async () => {
    const backup = await exportBackup();
    await services.database.execAsync("UPDATE vault_items SET label_iv = iv WHERE kind = 'wifi'");
    expect(await importBackup(services, backup, PASSPHRASE)).toMatchObject({ repaired: 1 });
    expect(getLabels()).toEqual(['Seed phrase', 'Harbour']);
  });
});
