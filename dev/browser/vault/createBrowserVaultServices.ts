import type { VaultServices } from '@/platform/vault/types';

export function createBrowserVaultServices(): VaultServices {
  return {};
}
