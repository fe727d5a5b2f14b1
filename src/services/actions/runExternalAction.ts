import { t } from 'i18next';

import { runWithSystemUi } from '@/services/systemUi';
import { showSnackbar } from '@/store/messageStore';

const DOUBLE_TAP_INTERVAL_MS = 600;

let lastAction = { key: '', startedAt: -Infinity };

/** Runs `action`, which opens another app, once per double tap on `key`. If it rejects, offers `onCopy`. */
export async function runExternalAction(
  key: string,
  action: () => Promise<unknown>,
  onCopy: () => void,
): Promise<void> {
  const startedAt = performance.now();
  if (key === lastAction.key && startedAt - lastAction.startedAt < DOUBLE_TAP_INTERVAL_MS) return;
  lastAction = { key, startedAt };
  try {
    await runWithSystemUi(action);
  } catch {
    showSnackbar({ message: t('actions.noApp'), action: { label: t('common.copy'), onPress: onCopy } });
  }
}
