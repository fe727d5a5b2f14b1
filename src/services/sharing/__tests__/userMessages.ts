import '@/i18n';

import { useChoiceStore } from '@/store/choiceStore';
import { useMessageStore } from '@/store/messageStore';

afterEach(() => useMessageStore.setState({ toast: null, snackbar: null }));

export function getMessages() {
  const { toast, snackbar } = useMessageStore.getState();
  return [toast, snackbar].filter(Boolean).map(({ message }) => message);
}

/** Waits for a dialog, presses the button named `label`, or Cancel when it is null, and returns the dialog. */
export async function answerDialog(label) {
  while (!useChoiceStore.getState().pendingChoice) await new Promise((resolve) => setTimeout(resolve, 1));
  const dialog = useChoiceStore.getState().pendingChoice;
  dialog.settle(label && dialog.choices.findIndex((choice) => choice.label === label));
  return dialog;
}
