import { deviceImageDecoder } from './deviceImageDecoder';
import type { DecodingServices } from './types';

export function createDeviceDecodingServices(): DecodingServices {
  return { imageDecoder: deviceImageDecoder };
}
