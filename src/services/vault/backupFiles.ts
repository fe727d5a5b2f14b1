import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { AppServices } from '@/platform/services';
import { assertBackupSize, BackupError, MAX_BACKUP_MEGABYTES, parseBackup } from '@/security/backupFormat';
import { shareFiles, type ShareOptions } from '@/services/sharing/shareFiles';
import { runWithSystemUi } from '@/services/systemUi';
import { showSnackbar } from '@/store/messageStore';
import { useVaultStore } from '@/store/vaultStore';

import { createBackup } from './vaultBackup';

// Android would copy a file of any size on the main thread, before its size can be refused.
const PICKER_OPTIONS = { base64: false, copyToCacheDirectory: Platform.OS !== 'android' };

let isPickerOpen = false;

export function describeBackupError(error: unknown, fallbackMessage: string): string {
  return error instanceof BackupError
    ? t(`vault.backup.errors.${error.reason}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })
    : fallbackMessage;
}

/** Opens the share sheet with a new backup. `damagedCount` is the number of items that it omits. */
export async function shareBackup(
  services: AppServices,
  passphrase: string,
  options: ShareOptions,
): Promise<{ isShared: boolean; damagedCount: number }> {
  try {
    const { bytes, damagedCount } = await createBackup(services, passphrase);
    const name = `vault-${dayjs().format('YYYY-MM-DD')}.scanwren`;
    const isShared = await shareFiles(
      services,
      [{ name, mimeType: 'application/octet-stream', content: bytes }],
      options,
    );
    return { isShared, damagedCount };
  } catch (error) {
    showSnackbar({ message: describeBackupError(error, t('common.saveFailed')) });
    return { isShared: false, damagedCount: 0 };
  }
}

/** Lets the user pick a file, and stores it or the reason for refusing it as `importStep`. */
export async function pickBackup({ files }: Pick<AppServices, 'files'>): Promise<void> {
  if (isPickerOpen) return;
  isPickerOpen = true;
  try {
    const asset = (await runWithSystemUi(() => getDocumentAsync(PICKER_OPTIONS))).assets?.[0];
    if (!asset) return;
    try {
      assertBackupSize(asset.size ?? 0);
      const backup = parseBackup(await files.readExternalFile(asset.uri));
      useVaultStore.setState({ importStep: { name: 'picked', fileName: asset.name, backup } });
    } finally {
      await files.deleteExternalFile(asset.uri).catch(() => undefined);
    }
  } catch (error) {
    const message = describeBackupError(error, t('vault.backup.readFailed'));
    useVaultStore.setState({ importStep: { name: 'refused', message } });
  } finally {
    isPickerOpen = false;
  }
}
