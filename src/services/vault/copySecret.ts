import { t } from 'i18next';

import type { AppServices } from '@/platform/services';
import { showSnackbar, showToast } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';

import { formatDelay } from './formatDelay';

/** Copies `text` as sensitive content with timed clearing, and reports the outcome to the user. */
export async function copySecret(
  services: Pick<AppServices, 'copySensitiveText'>,
  text: string,
): Promise<void> {
  const { clipboardClearSeconds } = useSettingsStore.getState();
  try {
    await services.copySensitiveText(text, clipboardClearSeconds);
    showToast(t('vault.copied', { delay: formatDelay(clipboardClearSeconds) }));
  } catch {
    showSnackbar({ message: t('common.copyFailed') });
  }
}
