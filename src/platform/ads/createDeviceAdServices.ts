import type { AdServices } from './types';

export function createDeviceAdServices(): AdServices {
  return {};
}
