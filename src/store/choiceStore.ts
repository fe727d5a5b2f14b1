import { create } from 'zustand';

interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  /** Cancel is added after these. */
  choices: { label: string; value: Value; variant?: 'primary' | 'secondary' | 'danger' }[];
  cancelLabel?: string;
}

interface PendingChoice extends ChoiceRequest<unknown> {
  /** `choiceIndex` is null when the dialog is cancelled. */
  settle(choiceIndex: number | null): void;
}

export const useChoiceStore = create<{ pendingChoice: PendingChoice | null }>(() => ({
  pendingChoice: null,
}));

export function cancelPendingChoice(): void {
  useChoiceStore.getState().pendingChoice?.settle(null);
}

/** Shows a dialog and resolves to the chosen value, or to null when it is cancelled or replaced. */
export function requestChoice<const Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
  cancelPendingChoice();
  return new Promise((resolve) => {
    const settle = (choiceIndex: number | null) => {
      useChoiceStore.setState({ pendingChoice: null });
      resolve(choiceIndex === null ? null : request.choices[choiceIndex].value);
    };
    useChoiceStore.setState({ pendingChoice: { ...request, settle } });
  });
}

export async function confirmDestructiveAction({
  confirmLabel,
  ...request
}: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}): Promise<boolean> {
  const choice = await requestChoice({
    ...request,
    choices: [{ label: confirmLabel, value: true, variant: 'danger' }],
  });
  return choice === true;
}
