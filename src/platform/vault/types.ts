export interface Keystore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  delete(name: string): Promise<void>;
}

export type BiometricType = 'fingerprint' | 'face';
export type AuthenticationOutcome = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  /** Returns null when no strong biometric is enrolled. */
  getBiometricType(): Promise<BiometricType | null>;
  /** A cancelled prompt is a failure. */
  authenticate(labels: { promptMessage: string; cancelLabel: string }): Promise<AuthenticationOutcome>;
}

/** The subset of the Web Crypto API that the vault uses. */
export interface WebCrypto {
  subtle: Pick<SubtleCrypto, 'importKey' | 'encrypt' | 'decrypt' | 'deriveBits' | 'digest'>;
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer>;
}

export interface VaultServices {
  keystore: Keystore;
  authenticator: Authenticator;
  loadCrypto(): Promise<WebCrypto>;
  /** Milliseconds since boot, including sleep. The user cannot set this clock. */
  getElapsedRealtime(): number;
  /** Copies `text`, and clears it after `clearAfterSeconds` unless something else was copied since. */
  copySensitiveText(text: string, clearAfterSeconds: number): Promise<void>;
  /** Blocks or allows screenshots, screen recording and the app switcher preview. */
  setScreenProtected(isProtected: boolean): Promise<void>;
}
