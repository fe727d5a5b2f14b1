import { createDeviceActionServices } from './actions/createDeviceActionServices';
import { createDeviceAdServices } from './ads/createDeviceAdServices';
import { systemAppState } from './appState';
import { createDeviceCaptureServices } from './capture/createDeviceCaptureServices';
import { createDeviceDecodingServices } from './decoding/createDeviceDecodingServices';
import { loadDeviceSound } from './feedback/loadDeviceSound';
import { playHapticPulse } from './feedback/playHapticPulse';
import { deviceFileStore } from './files/deviceFileStore';
import { createDeviceImagingServices } from './imaging/createDeviceImagingServices';
import { openSqliteConnection } from './openSqliteConnection';
import type { Services } from './services';
import { createDeviceSharingServices } from './sharing/createDeviceSharingServices';
import { createDeviceVaultServices } from './vault/createDeviceVaultServices';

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
