import { t } from 'i18next';

import { deleteBatchItems } from '@/database/batchRepository';
import { insertScans } from '@/database/scanRepository';
import type { SqlExecutor } from '@/database/types';
import type { AppServices } from '@/platform/services';
import { storeCodesInVault } from '@/services/vault/storeInVault';
import { type BatchItem, useBatchStore } from '@/store/batchStore';
import { confirmDestructiveAction, requestChoice } from '@/store/choiceStore';
import { showSnackbar, showToast } from '@/store/messageStore';
import { useScannerStore } from '@/store/scannerStore';
import { incrementScanRevision } from '@/store/scanRevisionStore';

import { enqueueBatchWrite, eraseBatchItems, getItemIds } from './batchStorage';

/** Pauses the batch during `settleItems`, and ends it if that resolves to true. */
async function endBatch(settleItems: (items: BatchItem[]) => Promise<boolean>): Promise<void> {
  const { state, items, inViewWindow } = useBatchStore.getState();
  if (state !== 'active') return;
  useBatchStore.setState({ state: 'finishing' });
  // A pending Undo refers to this batch.
  showSnackbar(null);
  const isSettled = await settleItems(items).catch(() => showSnackbar({ message: t('common.saveFailed') }));
  const settledItems = new Set(isSettled ? items : []);
  const remainingItems = useBatchStore.getState().items.filter((item) => !settledItems.has(item));
  if (!isSettled || remainingItems.length > 0)
    return useBatchStore.setState({ state: 'active', items: remainingItems });
  // The last code is usually still in view, and must not open a Result sheet at once.
  inViewWindow.listValues().forEach(useScannerStore.getState().duplicateWindow.markValue);
  useBatchStore.setState({ state: 'inactive', items: [], hasIncognitoItems: false });
}

function requestFlaggedDestination(count: number) {
  return requestChoice({
    title: t('batch.flaggedTitle', { count }),
    message: t('batch.flaggedMessage'),
    choices: [
      { label: t('result.vault'), value: 'vault' },
      { label: t('result.keep'), value: 'history', variant: 'secondary' },
      { label: t('batch.discardFlagged', { count }), value: 'discard', variant: 'secondary' },
    ],
  });
}

/** Saves all items and clears the batch in one transaction. */
export function finishBatch(services: AppServices): Promise<void> {
  return endBatch(async (items) => {
    const flaggedRecords = items.filter((item) => item.isFlagged).map((item) => item.record);
    const destination =
      flaggedRecords.length > 0 ? await requestFlaggedDestination(flaggedRecords.length) : 'history';
    if (!destination) return false;
    const records = items
      .filter((item) => !item.isFlagged || destination === 'history')
      .map((item) => item.record)
      .reverse();
    const writeRecords = async (transaction: SqlExecutor) => {
      await insertScans(transaction, records);
      await deleteBatchItems(transaction, getItemIds(items));
    };
    const isSaved = await enqueueBatchWrite(() =>
      destination === 'vault'
        ? storeCodesInVault(services, flaggedRecords, writeRecords)
        : services.database.runTransaction(writeRecords).then(() => true),
    );
    if (isSaved && records.length > 0) {
      incrementScanRevision();
      showToast(t('batch.saved', { count: records.length }));
    }
    return isSaved;
  });
}

export function discardBatch(services: AppServices): Promise<void> {
  return endBatch(async (items) => {
    if (items.length === 0) return true;
    const isConfirmed = await confirmDestructiveAction({
      title: t('batch.discardTitle'),
      message: t('batch.discardMessage', { count: items.length }),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) await eraseBatchItems(services, items);
    return isConfirmed;
  });
}
