import { getRandomValues } from 'expo-crypto';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { deviceAuthenticator } from './deviceAuthenticator';
import type { VaultServices, WebCrypto } from './types';
import { ScanwrenNative } from '../../../modules/scanwren-native';

// `requireAuthentication` is omitted: the PIN could not read such a key, and a new fingerprint destroys it.
const KEYSTORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const MAX_BLUR_INTENSITY = 1;

async function setScreenProtected(isProtected: boolean): Promise<void> {
  // On Android, FLAG_SECURE also blanks the app switcher preview.
  if (Platform.OS === 'ios') {
    await (isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
  }
  await (isProtected ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync());
}

export function createDeviceVaultServices(): VaultServices {
  return {
    keystore: {
      get: (name) => SecureStore.getItemAsync(name, KEYSTORE_OPTIONS),
      set: (name, value) => SecureStore.setItemAsync(name, value, KEYSTORE_OPTIONS),
      delete: (name) => SecureStore.deleteItemAsync(name, KEYSTORE_OPTIONS),
    },
    authenticator: deviceAuthenticator,
    async loadCrypto() {
      const { subtle } = await import('react-native-quick-crypto');
      // The library implements SubtleCrypto, but declares its own key and algorithm types.
      return { subtle: subtle as unknown as WebCrypto['subtle'], getRandomValues };
    },
    getElapsedRealtime: () => ScanwrenNative.getElapsedRealtime(),
    copySensitiveText: (text, clearAfterSeconds) => ScanwrenNative.copySensitiveText(text, clearAfterSeconds),
    setScreenProtected,
  };
}
