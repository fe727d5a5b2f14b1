import type { CaptureServices } from '@/platform/capture/types';

export function createBrowserCaptureServices(): CaptureServices {
  return {};
}
