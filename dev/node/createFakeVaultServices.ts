import type { VaultServices } from '@/platform/vault/types';

import { FakeAuthenticator } from '../FakeAuthenticator';
import { FakeKeystore } from '../FakeKeystore';

export function createFakeVaultServices() {
  return {
    keystore: new FakeKeystore(),
    authenticator: new FakeAuthenticator(),
    loadCrypto: async () => crypto,
    getElapsedRealtime: () => performance.now(),
  } satisfies Partial<VaultServices>;
}
