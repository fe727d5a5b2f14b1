import type { ImagingServices } from './types';

export function createDeviceImagingServices(): ImagingServices {
  return {
    loadSkia: async () => (await import('@shopify/react-native-skia')).Skia,
    normalizePhoto: async (uri) => (await import('./normalizeDevicePhoto')).normalizeDevicePhoto(uri),
    runPageTask: async (name, input) => (await import('./runDevicePageTask')).runDevicePageTask(name, input),
  };
}
