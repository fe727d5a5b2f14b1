import { useIsFocused } from 'expo-router';

import { useAppStatus } from './useAppStatus';

/** Returns true while the calling screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppStatus() !== 'background' && isFocused;
}
