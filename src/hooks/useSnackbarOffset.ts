import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useMessageStore } from '@/store/messageStore';

/** Keeps snackbars `snackbarOffset` above the bottom of the window while the calling screen is focused. */
export function useSnackbarOffset(snackbarOffset: number): void {
  useFocusEffect(
    useCallback(() => {
      useMessageStore.setState({ snackbarOffset });
      return () =>
        useMessageStore.setState((state) =>
          state.snackbarOffset === snackbarOffset ? { snackbarOffset: null } : state,
        );
    }, [snackbarOffset]),
  );
}
