import { lazy } from 'react';

import type { CaptureServices } from './types';

export function createDeviceCaptureServices(): CaptureServices {
  return { DocumentCamera: lazy(() => import('./DeviceDocumentCamera')) };
}
