import type { ImagingServices } from './types';

export function createDeviceImagingServices(): ImagingServices {
  return {};
}
