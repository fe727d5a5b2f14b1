import type { AdServices } from '@/platform/ads/types';
import { systemAppState } from '@/platform/appState';
import { openSqliteConnection } from '@/platform/openSqliteConnection';
import type { Services } from '@/platform/services';

import { installBarcodeDetector } from './barcodeDetector';
import { browserFileStore } from './browserFileStore';
import { createBrowserCaptureServices } from './capture/createBrowserCaptureServices';
import { createBrowserDecodingServices } from './decoding/createBrowserDecodingServices';
import { createBrowserImagingServices } from './imaging/createBrowserImagingServices';
import { createBrowserSharingServices } from './sharing/createBrowserSharingServices';
import { createBrowserVaultServices } from './vault/createBrowserVaultServices';

export async function createBrowserServices(): Promise<Omit<Services, keyof AdServices>> {
  installBarcodeDetector();
  return {
    openConnection: openSqliteConnection,
    appState: systemAppState,
    files: browserFileStore,
    ...createBrowserCaptureServices(),
    ...createBrowserDecodingServices(),
    ...createBrowserImagingServices(),
    ...createBrowserSharingServices(),
    ...createBrowserVaultServices(),
  };
}
