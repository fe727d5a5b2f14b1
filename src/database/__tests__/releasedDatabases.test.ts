import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EMPTY_SCAN_FILTER } from '@/domain/history/scanFilter';
import { readBatchItems } from '@/services/batch/batchStorage';
import { PIN, readCodes, restartApp } from '@/services/vault/__tests__/testVault';
import { unlockWithPin } from '@/services/vault/unlockVault';

import { createFakeVaultServices } from '../../../dev/node/createFakeVaultServices';
import { createTestStorage } from '../../../dev/node/createTestStorage';
import { openNodeConnection } from '../../../dev/node/openNodeConnection';
import { readDocument } from '../documentRepository';
import { openDatabase } from '../openDatabase';
import { selectScans } from '../scanRepository';
import { readSettings } from '../settingsRepository';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.db')))(
  'the database %s opens whole',
  async (fileName) => {
    const { keystoreEntries, content } = JSON.parse(
      readFileSync(join(FIXTURE_DIRECTORY, fileName.replace(/db$/, 'json'))),
    );
    const storage = await createTestStorage();
    const filePath = join(storage.rootDirectory, fileName);
    copyFileSync(join(FIXTURE_DIRECTORY, fileName), filePath);
    const connection = openNodeConnection(filePath);
    const database = await openDatabase(connection);
    const services = { ...createFakeVaultServices(), database };
    for (const entry of keystoreEntries) await services.keystore.set(...entry);
    await restartApp(services);
    await unlockWithPin(services, PIN);

    expect({
      settings: await readSettings(database),
      scans: await selectScans(database, { filter: EMPTY_SCAN_FILTER }, 100),
      document: await readDocument(database, content.document.id),
      batchItems: (await readBatchItems(services)).items,
      vaultCodes: await readCodes(services),
    }).toMatchObject(content);
    connection.close();
    storage.dispose();
  },
);
