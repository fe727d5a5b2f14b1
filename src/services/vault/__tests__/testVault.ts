import '@/i18n';

import { useMessageStore } from '@/store/messageStore';
import { useVaultStore } from '@/store/vaultStore';

import { FakeAppState } from '../../../../dev/FakeAppState';
import { createFakeVaultServices } from '../../../../dev/node/createFakeVaultServices';
import { createTestStorage } from '../../../../dev/node/createTestStorage';
import { loadVault } from '../vaultConfig';
import { readItemCode } from '../vaultItems';
import { setUpVault } from '../vaultSetup';

export const PIN = '482915';
export const SEED = {
  value: 'legal winner thank year wave sausage worth useful legal winner thank yellow',
  format: 'qr_code',
};
export const WIFI = { value: 'WIFI:T:WPA;S:Harbour;P:tide-table-42;;', format: 'aztec' };

export const getState = useVaultStore.getState;

const storages = [];
afterEach(() => storages.splice(0).forEach((storage) => storage.dispose()));

export async function restartApp(services) {
  useVaultStore.setState(useVaultStore.getInitialState());
  useMessageStore.setState(useMessageStore.getInitialState());
  await loadVault(services);
}

export async function createUnlockedVault() {
  const storage = await createTestStorage();
  storages.push(storage);
  const services = { ...storage, ...createFakeVaultServices(), appState: new FakeAppState() };
  services.authenticator.setOutcome('unavailable');
  await restartApp(services);
  await setUpVault(services, PIN);
  services.authenticator.setOutcome('success');
  return services;
}

export function readCodes({ database }) {
  return Promise.all(getState().session.items.map(({ id }) => readItemCode(database, id)));
}

/** Makes each `event`, such as `INSERT ON vault_items`, fail. Resolves to the function that ends the fault. */
export async function injectWriteFault({ database }, event) {
  await database.execAsync(`CREATE TRIGGER fault BEFORE ${event} BEGIN SELECT RAISE(FAIL, 'disk full'); END`);
  return () => database.execAsync('DROP TRIGGER fault');
}
