import type { DecodingServices } from './types';

export function createDeviceDecodingServices(): DecodingServices {
  return {};
}
