import type { DecodingServices } from '@/platform/decoding/types';

import { browserImageDecoder } from './browserImageDecoder';

export function createBrowserDecodingServices(): DecodingServices {
  return { imageDecoder: browserImageDecoder };
}
