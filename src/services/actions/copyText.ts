import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { showSnackbar, showToast } from '@/store/messageStore';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(t('common.copied'));
  else showSnackbar({ message: t('common.copyFailed') });
}
