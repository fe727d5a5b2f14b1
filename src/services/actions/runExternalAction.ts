import { t } from 'i18next';

import { runWithSystemUi } from '@/services/systemUi';
import { showSnackbar } from '@/store/messageStore';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** A key can hold a secret, so it is kept only for the interval. */
const recentKeys = new Set<string>();

/** Runs `action`, which opens another app, once per double tap on `key`. If it rejects, offers `onCopy`. */
export async function runExternalAction(
  key: string,
  action: () => Promise<unknown>,
  onCopy: () => void,
): Promise<void> {
  if (recentKeys.has(key)) return;
  recentKeys.add(key);
  setTimeout(() => recentKeys.delete(key), DOUBLE_TAP_INTERVAL_MS);
  try {
    await runWithSystemUi(action);
  } catch {
    showSnackbar({ message: t('actions.noApp'), action: { label: t('common.copy'), onPress: onCopy } });
  }
}
