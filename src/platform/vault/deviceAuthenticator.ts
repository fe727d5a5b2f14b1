import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Authenticator } from './types';

const UNAVAILABLE_ERRORS: LocalAuthenticationError[] = [
  'not_enrolled',
  'not_available',
  'passcode_not_set',
  'lockout',
];

export const deviceAuthenticator: Authenticator = {
  async getBiometricType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },
  async authenticate(labels) {
    // The defaults also accept the phone's passcode and weak biometrics.
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    if (result.success) return 'success';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  },
};
