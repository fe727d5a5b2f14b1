import { useSyncExternalStore } from 'react';
import type { AppStateStatus } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

export function useAppStatus(): AppStateStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
