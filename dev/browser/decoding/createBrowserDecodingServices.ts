import type { DecodingServices } from '@/platform/decoding/types';

export function createBrowserDecodingServices(): DecodingServices {
  return {};
}
