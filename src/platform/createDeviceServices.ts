import { createDeviceAdServices } from './ads/createDeviceAdServices';
import { createDeviceCaptureServices } from './capture/createDeviceCaptureServices';
import { createDeviceDecodingServices } from './decoding/createDeviceDecodingServices';
import { createDeviceImagingServices } from './imaging/createDeviceImagingServices';
import { createDeviceSharingServices } from './sharing/createDeviceSharingServices';
import { createDeviceVaultServices } from './vault/createDeviceVaultServices';
import { systemAppState } from './appState';
import { deviceFileStore } from './files/deviceFileStore';
import { openSqliteConnection } from './openSqliteConnection';
import type { Services } from './services';
import { createDeviceActionServices } from './actions/createDeviceActionServices';
import { loadDeviceSound } from './feedback/loadDeviceSound';
import { playHapticPulse } from './feedback/playHapticPulse';

export function createDeviceServices(): Services {
  return {
    openConnection: openSqliteConnection,
    appState: systemAppState,
    files: deviceFileStore,
    loadSound: loadDeviceSound,
    playHapticPulse,
    ...createDeviceActionServices(),
    ...createDeviceAdServices(),
    ...createDeviceCaptureServices(),
    ...createDeviceDecodingServices(),
    ...createDeviceImagingServices(),
    ...createDeviceSharingServices(),
    ...createDeviceVaultServices(),
  };
}
