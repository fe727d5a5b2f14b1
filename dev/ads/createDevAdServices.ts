import { subscribeToConnectivity } from '@/platform/ads/subscribeToConnectivity';
import type { AdServices } from '@/platform/ads/types';
import { Platform } from 'react-native';

import { exposeDevControls } from '../devControls';
import { FAKE_AD_MODES } from '../FakeAdProvider';
import { devAdProvider, useDevNetworkStore } from './devAdProvider';

const MODE_STORAGE_KEY = 'scanwren.dev.adMode';

function persistAdMode(): void {
  const storedMode = FAKE_AD_MODES.find((mode) => mode === localStorage.getItem(MODE_STORAGE_KEY));
  if (storedMode) devAdProvider.setMode(storedMode);
  devAdProvider.store.subscribe(({ mode }) => localStorage.setItem(MODE_STORAGE_KEY, mode));
}

function subscribeToDevConnectivity(listener: (isOnline: boolean) => void): () => void {
  let isDeviceOnline = false;
  const notifyListener = () => listener(isDeviceOnline && !useDevNetworkStore.getState().isOfflineSimulated);
  const unsubscribeFunctions = [
    subscribeToConnectivity((isOnline) => {
      isDeviceOnline = isOnline;
      notifyListener();
    }),
    useDevNetworkStore.subscribe(notifyListener),
    // A reconnection discards the loaded ads, so that a new mode applies at once.
    devAdProvider.store.subscribe((state, previousState) => {
      if (state.mode === previousState.mode) return;
      listener(false);
      notifyListener();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export function createDevAdServices(): AdServices {
  if (Platform.OS === 'web') persistAdMode();
  exposeDevControls({ adProvider: devAdProvider });
  return { adProvider: devAdProvider, subscribeToConnectivity: subscribeToDevConnectivity };
}
