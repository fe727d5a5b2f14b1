import type { VaultServices } from './types';

export function createDeviceVaultServices(): VaultServices {
  return {};
}
