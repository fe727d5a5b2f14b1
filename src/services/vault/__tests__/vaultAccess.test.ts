import { readVaultConfig } from '@/database/vaultConfigRepository';
import { hasVaultItems, readVaultItems } from '@/database/vaultItemRepository';
import { useSettingsStore } from '@/store/settingsStore';
import { lockVault, useVaultStore } from '@/store/vaultStore';

import { startAutoLock } from '../autoLock';
import { storeCodesInVault } from '../storeInVault';
import { unlockWithBiometrics, unlockWithPin } from '../unlockVault';
import { setAutoLockSeconds, setBiometricEnabled, setClipboardClearSeconds } from '../vaultSettings';
import { changePin, resetVault, setUpVault } from '../vaultSetup';
import {
  createUnlockedVault,
  getState,
  injectWriteFault,
  PIN,
  readCodes,
  restartApp,
  SEED,
} from './testVault';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const DISK_FULL = { message: 'disk full' };

let services;
beforeEach(async () => {
  services = await createUnlockedVault();
  await storeCodesInVault(services, [SEED]);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('PIN', () => {
  test('five wrong PINs block the right PIN and biometrics for five minutes, across restarts', async () => {
    await setBiometricEnabled(services, true);
    for (const remainingAttempts of [4, 3, 2, 1, 0]) {
      await restartApp(services);
      expect(await unlockWithPin(services, '000000')).toBe(remainingAttempts);
    }
    await restartApp(services);
    jest.setSystemTime(Date.now() + 86_400_000);
    jest.advanceTimersByTime(299_000);
    expect(await unlockWithPin(services, PIN)).toBe(0);
    expect(await unlockWithBiometrics(services)).toBe('failure');
    expect(getState().session).toBeNull();
    jest.advanceTimersByTime(1000);
    await unlockWithPin(services, PIN);
    expect(await readCodes(services)).toEqual([SEED]);
    expect(await readVaultConfig(services.database)).toMatchObject({ failedAttempts: 0, lockedUntil: null });
  });

  test('an attempt counts although its check is interrupted', async () => {
    const deriveBits = jest.spyOn(crypto.subtle, 'deriveBits').mockRejectedValue(new Error('killed'));
    await expect(unlockWithPin(services, '000000')).rejects.toThrow('killed');
    deriveBits.mockRestore();
    await restartApp(services);
    expect(getState().config.failedAttempts).toBe(1);
  });

  test('an attempt that cannot be recorded is not checked', async () => {
    lockVault('manual');
    await injectWriteFault(services, 'INSERT ON vault_config WHEN NEW.failed_attempts > 0');
    await expect(unlockWithPin(services, PIN)).rejects.toMatchObject(DISK_FULL);
    expect(getState().session).toBeNull();
  });

  test('changing the PIN needs an unlocked vault and keeps the items', async () => {
    await changePin(services, '135790');
    await restartApp(services);
    await expect(changePin(services, '000000')).rejects.toThrow('locked');
    expect(await unlockWithPin(services, PIN)).toBe(4);
    await unlockWithPin(services, '135790');
    expect(await readCodes(services)).toEqual([SEED]);
  });
});

describe('biometrics', () => {
  test.each(['success', 'failure', 'unavailable'])(
    'the outcome %s unlocks only on success',
    async (outcome) => {
      await setBiometricEnabled(services, true);
      await restartApp(services);
      services.authenticator.setOutcome(outcome);
      expect(await unlockWithBiometrics(services)).toBe(outcome);
      expect(getState().session !== null).toBe(outcome === 'success');
      expect(getState().config.failedAttempts).toBe(0);
    },
  );

  test('stay off, and never unlock, when the confirming prompt fails', async () => {
    services.authenticator.setOutcome('failure');
    await setBiometricEnabled(services, true);
    services.authenticator.setOutcome('success');
    expect(await unlockWithBiometrics(services)).toBe('failure');
  });
});

test('a locked vault accepts stricter settings and refuses weaker ones', async () => {
  lockVault('manual');
  const unsubscribe = useVaultStore.subscribe((state) => state.settleSessionRequest?.(null));
  for (const seconds of [30, 300]) await setAutoLockSeconds(services, seconds);
  for (const seconds of [10, 120]) await setClipboardClearSeconds(services, seconds);
  await setBiometricEnabled(services, true);
  unsubscribe();
  expect(await readVaultConfig(services.database)).toMatchObject({
    autoLockSeconds: 30,
    biometricEnabled: false,
  });
  expect(useSettingsStore.getState().clipboardClearSeconds).toBe(10);
});

describe('auto-lock', () => {
  let stopAutoLock;
  beforeEach(() => {
    stopAutoLock = startAutoLock(services);
    useVaultStore.setState({ visibleScreenCount: 1 });
  });
  afterEach(() => stopAutoLock());

  test('counts only time away from the vault', () => {
    jest.advanceTimersByTime(600_000);
    useVaultStore.setState({ visibleScreenCount: 0 });
    jest.advanceTimersByTime(59_000);
    expect(getState().session).not.toBeNull();
    jest.advanceTimersByTime(1000);
    expect(getState().session).toBeNull();
  });

  test('locks on return from the background, where timers do not run', () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(undefined);
    const lockStates = [59_000, 59_000, 60_000].map((durationMs) => {
      services.appState.setStatus('background');
      jest.advanceTimersByTime(durationMs);
      services.appState.setStatus('active');
      return getState().session === null;
    });
    setTimeoutSpy.mockRestore();
    expect(lockStates).toEqual([false, false, true]);
  });

  test('a delay of 0 locks at once, but not during the unlock itself', async () => {
    await setAutoLockSeconds(services, 0);
    services.appState.setStatus('background');
    expect(getState().session).toBeNull();
    await unlockWithPin(services, PIN);
    services.appState.setStatus('active');
    expect(getState().session).not.toBeNull();
  });
});

describe('key loss and reset', () => {
  test.each([
    ['deleted', 'keyMissing', async () => null],
    ['replaced', 'keyMissing', async () => Buffer.alloc(64).toString('base64')],
    ['not readable', 'unreadable', () => Promise.reject(new Error('keystore error'))],
  ])('a key that is %s gives the status %s and overwrites nothing', async (_, status, readEntry) => {
    await restartApp({ ...services, keystore: { get: readEntry } });
    expect(getState().status).toBe(status);
    await expect(setUpVault(services, '000000')).rejects.toThrow(status);
    await restartApp(services);
    await unlockWithPin(services, PIN);
    expect(await readCodes(services)).toEqual([SEED]);
  });

  test('a failed reset keeps the items and the key', async () => {
    await injectWriteFault(services, 'DELETE ON vault_config');
    await expect(resetVault(services)).rejects.toMatchObject(DISK_FULL);
    await restartApp(services);
    expect([getState().status, await hasVaultItems(services.database)]).toEqual(['ready', true]);
  });

  test('a reset erases the items, PIN and key, and an interrupted setup can be repeated', async () => {
    const [{ cipherText }] = await readVaultItems(services.database);
    await resetVault(services);
    expect([getState().session, services.keystore.entries.size]).toEqual([null, 0]);
    expect(services.findFilesContaining(cipherText)).toEqual([]);
    const removeFault = await injectWriteFault(services, 'INSERT ON vault_config');
    await expect(setUpVault(services, PIN)).rejects.toMatchObject(DISK_FULL);
    await removeFault();
    services.authenticator.setOutcome('unavailable');
    await restartApp(services);
    await setUpVault(services, PIN);
    expect(await readCodes(services)).toEqual([]);
  });
});
