import { deviceImageDecoder } from './deviceImageDecoder';
import { deviceSharedImages } from './deviceSharedImages';
import type { DecodingServices } from './types';

export function createDeviceDecodingServices(): DecodingServices {
  return { loadImageDecoder: async () => deviceImageDecoder, sharedImages: deviceSharedImages };
}
