import { t } from 'i18next';

import type { ScanQuery } from '@/database/scanConditions';
import { deleteAllScanRows, deleteScanRows, insertScanRows } from '@/database/scanRepository';
import type { Database } from '@/database/types';
import { purgeDeletedRows } from '@/database/vaultPlaintextRemoval';
import { showSnackbar, showToast } from '@/store/messageStore';
import { incrementScanRevision } from '@/store/scanRevisionStore';

async function restoreScans(database: Database, rowsJson: string): Promise<void> {
  try {
    await insertScanRows(database, rowsJson);
    incrementScanRevision();
  } catch {
    showSnackbar({
      message: t('history.restoreFailed'),
      action: { label: t('common.retry'), onPress: () => restoreScans(database, rowsJson) },
    });
  }
}

/** Deletes the scans that match `query` and offers Undo. Shows a failure to the user and resolves to false. */
export async function deleteScans(database: Database, query: ScanQuery): Promise<boolean> {
  try {
    const { rowsJson, rowCount } = await database.runTransaction((transaction) =>
      deleteScanRows(transaction, query),
    );
    // A repeated call must not replace the Undo of the first one.
    if (rowCount === 0) return true;
    incrementScanRevision();
    showSnackbar({
      message: t('history.deleted', { count: rowCount }),
      action: { label: t('common.undo'), onPress: () => restoreScans(database, rowsJson) },
      onExpire: () => purgeDeletedRows(database),
    });
    return true;
  } catch {
    showSnackbar({ message: t('history.deleteFailed') });
    return false;
  }
}

export async function clearHistory(database: Database): Promise<void> {
  try {
    await deleteAllScanRows(database);
  } catch {
    return showSnackbar({ message: t('history.deleteFailed') });
  }
  // A pending Undo still holds deleted rows.
  showSnackbar(null);
  incrementScanRevision();
  await purgeDeletedRows(database);
  showToast(t('history.clear.done'));
}
