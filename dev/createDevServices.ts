import type { Services } from '@/platform/services';
import { Platform } from 'react-native';

import { createDevAdServices } from './ads/createDevAdServices';
import { devAppState } from './devAppState';
import { exposeDevControls } from './devControls';

async function createPlatformServices() {
  if (Platform.OS === 'web') return (await import('./browser/createBrowserServices')).createBrowserServices();
  return (await import('@/platform/createDeviceServices')).createDeviceServices();
}

export async function createDevServices(): Promise<Services> {
  const platformServices = await createPlatformServices();
  platformServices.appState.subscribe(devAppState.setStatus);
  exposeDevControls({ appState: devAppState });
  return { ...platformServices, ...createDevAdServices(), appState: devAppState };
}
