import { noOpAdProvider } from './noOpAdProvider';
import { subscribeToConnectivity } from './subscribeToConnectivity';
import type { AdServices } from './types';

export function createDeviceAdServices(): AdServices {
  return { adProvider: noOpAdProvider, subscribeToConnectivity };
}
