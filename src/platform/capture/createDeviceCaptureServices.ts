import type { CaptureServices } from './types';

export function createDeviceCaptureServices(): CaptureServices {
  return {};
}
