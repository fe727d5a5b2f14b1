import type { DecodingServices } from '@/platform/decoding/types';

import { createBrowserSharedImages } from './createBrowserSharedImages';

export function createBrowserDecodingServices(): DecodingServices {
  return {
    loadImageDecoder: async () => (await import('./browserImageDecoder')).browserImageDecoder,
    sharedImages: createBrowserSharedImages(),
  };
}
