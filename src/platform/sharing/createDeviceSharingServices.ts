import type { SharingServices } from './types';

export function createDeviceSharingServices(): SharingServices {
  return {};
}
