import type { AdServices } from '@/platform/ads/types';
import { systemAppState } from '@/platform/appState';
import { openSqliteConnection } from '@/platform/openSqliteConnection';
import type { Services } from '@/platform/services';
import i18next from 'i18next';

import { createBrowserActionServices } from './actions/createBrowserActionServices';
import { installBarcodeDetector } from './barcodeDetector';
import { browserFileStore } from './browserFileStore';
import { createBrowserCaptureServices } from './capture/createBrowserCaptureServices';
import { createBrowserFeedbackServices } from './createBrowserFeedbackServices';
import { createBrowserDecodingServices } from './decoding/createBrowserDecodingServices';
import { createBrowserImagingServices } from './imaging/createBrowserImagingServices';
import { installDesktopInput } from './installDesktopInput';
import { installDevanagariFallback } from './installDevanagariFallback';
import { installSampleCamera } from './sampleCamera/installSampleCamera';
import { createBrowserSharingServices } from './sharing/createBrowserSharingServices';
import { createBrowserVaultServices } from './vault/createBrowserVaultServices';
import { waitForStorageLock } from './waitForStorageLock';

export async function createBrowserServices(): Promise<Omit<Services, keyof AdServices>> {
  await waitForStorageLock();
  // SQLite's worker starts while the app's modules are still being evaluated.
  const pendingConnection = openSqliteConnection();
  installBarcodeDetector();
  installDevanagariFallback();
  installDesktopInput();
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(({ kind }) => kind === 'videoinput')) installSampleCamera();
  return {
    openConnection: () => pendingConnection.catch(openSqliteConnection),
    appState: systemAppState,
    files: browserFileStore,
    ...createBrowserActionServices(),
    ...createBrowserFeedbackServices(),
    ...createBrowserCaptureServices(),
    ...createBrowserDecodingServices(),
    ...createBrowserImagingServices(),
    ...createBrowserSharingServices(),
    ...createBrowserVaultServices(),
  };
}
