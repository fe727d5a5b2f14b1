import type { ImagingServices } from '@/platform/imaging/types';

export function createBrowserImagingServices(): ImagingServices {
  return {};
}
