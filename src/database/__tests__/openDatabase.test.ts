import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestStorage } from '../../../dev/node/createTestStorage';
import { openNodeConnection } from '../../../dev/node/openNodeConnection';
import { migrateDatabase, NewerDatabaseError } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';

let storage;

const readVersion = async () =>
  (await storage.database.getFirstAsync('PRAGMA user_version', [])).user_version;
const insertSetting = (executor, key) => executor.runAsync("INSERT INTO settings VALUES (?, '1')", [key]);
const listSettingKeys = () => storage.database.getAllAsync('SELECT key FROM settings', []);

beforeEach(async () => (storage = await createTestStorage()));
afterEach(() => storage.dispose());

test('a failed migration leaves the old schema, and the next launch applies it whole', async () => {
  const migrations = [...MIGRATIONS, 'CREATE TABLE added (id)'];
  await expect(migrateDatabase(storage.database, [...migrations, 'INVALID'])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(await readVersion()).toBe(MIGRATIONS.length);
  await migrateDatabase(storage.database, migrations);
  expect(await readVersion()).toBe(migrations.length);
});

test('a database from a newer version is refused and keeps its rows', async () => {
  await insertSetting(storage.database, 'kept');
  await storage.database.execAsync('PRAGMA user_version = 999');
  await expect(openDatabase(storage.connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect([await readVersion(), await listSettingKeys()]).toEqual([999, [{ key: 'kept' }]]);
});

test('a damaged database file is refused and left unchanged', async () => {
  const filePath = join(storage.rootDirectory, 'damaged.db');
  const content = 'not a database '.repeat(500);
  writeFileSync(filePath, content);
  const connection = openNodeConnection(filePath);
  await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  connection.close();
  expect(readFileSync(filePath, 'utf8')).toBe(content);
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const failingTransaction = storage.database.runTransaction(async (transaction) => {
    await insertSetting(transaction, 'inside');
    throw new Error('disk is full');
  });
  const unrelatedWrite = insertSetting(storage.database, 'outside');
  await expect(failingTransaction).rejects.toThrow('disk is full');
  await unrelatedWrite;
  expect(await listSettingKeys()).toEqual([{ key: 'outside' }]);
});
