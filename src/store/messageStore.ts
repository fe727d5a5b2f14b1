import { create } from 'zustand';

import { useOverlayStore } from './overlayStore';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress(): void };
  /** Runs when the snackbar times out or is replaced without its action having been pressed. */
  onExpire?(): void;
}

interface MessageState {
  toast: { message: string } | null;
  snackbar: SnackbarMessage | null;
  /** The sheets and dialogs that were open when `snackbar` was shown. */
  snackbarOverlayIds: string[];
  /** Distance from the bottom of the window that the focused screen keeps clear of snackbars. */
  snackbarOffset: number | null;
}

export const useMessageStore = create<MessageState>(() => ({
  toast: null,
  snackbar: null,
  snackbarOverlayIds: [],
  snackbarOffset: null,
}));

/** Shows a short confirmation that needs no response. */
export function showToast(message: string): void {
  useMessageStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useMessageStore.setState({ toast: null });
}

/** Shows an error or a message with an action, in place of the current one. Null only hides the current one. */
export function showSnackbar(snackbar: SnackbarMessage | null): void {
  const previousSnackbar = useMessageStore.getState().snackbar;
  useMessageStore.setState({ snackbar, snackbarOverlayIds: useOverlayStore.getState().overlayIds });
  previousSnackbar?.onExpire?.();
}

export function runSnackbarAction(): void {
  const { snackbar } = useMessageStore.getState();
  useMessageStore.setState({ snackbar: null });
  snackbar?.action?.onPress();
}
