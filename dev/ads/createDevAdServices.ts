import type { AdServices } from '@/platform/ads/types';

export function createDevAdServices(): AdServices {
  return {};
}
