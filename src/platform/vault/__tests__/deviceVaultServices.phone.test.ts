import { getDocumentAsync } from 'expo-document-picker';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import '@/i18n';
import { acquireScreenProtection } from '@/services/vault/acquireScreenProtection';
import { pickBackup } from '@/services/vault/backupFiles';
import { useVaultStore } from '@/store/vaultStore';

import { createDeviceVaultServices } from '../createDeviceVaultServices';

jest.mock('../../../../modules/scanwren-native', () => ({}));
jest.mock('expo-document-picker');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6, setItemAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => {
  const { AuthenticationType, SecurityLevel } = jest.requireActual('expo-local-authentication');
  return {
    AuthenticationType,
    SecurityLevel,
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    supportedAuthenticationTypesAsync: async () => [AuthenticationType.FACIAL_RECOGNITION],
  };
});

const { authenticator, keystore, setScreenProtected } = createDeviceVaultServices();

test('keys stay on this device and do not depend on the enrolled biometrics', async () => {
  await keystore.set('name', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', { keychainAccessible: 6 });
});

test.each([
  ['BIOMETRIC_STRONG', 'face'],
  ['BIOMETRIC_WEAK', null],
  ['SECRET', null],
])('the enrolled level %s gives the biometric type %s', async (level, expectedType) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel[level]);
  expect(await authenticator.getBiometricType()).toBe(expectedType);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'failure'],
  [{ success: false, error: 'lockout' }, 'unavailable'],
])('the prompt accepts only strong biometrics and maps %j to %s', async (result, expectedOutcome) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);
  expect(await authenticator.authenticate({ promptMessage: 'Unlock', cancelLabel: 'Cancel' })).toBe(
    expectedOutcome,
  );
  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
});

test('screen protection calls the app switcher API only on iOS', async () => {
  const appSwitcherCallCount = Number(Platform.OS === 'ios');
  await setScreenProtected(true);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(appSwitcherCallCount);
  await setScreenProtected(false);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(appSwitcherCallCount);
});

test('screen protection is applied again after a release that failed with the activity', async () => {
  const releaseProtection = acquireScreenProtection({ setScreenProtected });
  await new Promise(setImmediate);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  ScreenCapture.allowScreenCaptureAsync.mockRejectedValueOnce(new Error('MissingActivity'));
  releaseProtection();
  await new Promise(setImmediate);
  ScreenCapture.preventScreenCaptureAsync.mockClear();
  acquireScreenProtection({ setScreenProtected });
  await new Promise(setImmediate);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('an oversized backup is refused unread, and Android does not copy it first', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://video', name: 'a.mp4', size: 2 ** 32 }] });
  const files = { readExternalFile: jest.fn(), deleteExternalFile: async () => undefined };
  await pickBackup({ files });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  expect(files.readExternalFile).not.toHaveBeenCalled();
  expect(useVaultStore.getState().importStep.message).toBe('A backup can be at most 16 MB.');
});
