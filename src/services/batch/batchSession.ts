import { t } from 'i18next';

import { deleteBatchItems } from '@/database/batchRepository';
import type { DecodedCode } from '@/domain/scan';
import type { AppServices } from '@/platform/services';
import { playFeedback } from '@/services/feedback/playFeedback';
import { createScan } from '@/services/scanner/createScan';
import { type BatchItem, useBatchStore } from '@/store/batchStore';
import { showSnackbar, showToast } from '@/store/messageStore';
import { useSettingsStore } from '@/store/settingsStore';

import { eraseBatchItems, readBatchItems, writeBatchItem } from './batchStorage';

const reportWriteFailure = () => showSnackbar({ message: t('batch.writeFailed') });

function isInBatch(value: string): boolean {
  return useBatchStore.getState().items.some(({ record }) => record.value === value);
}

function addItem(services: AppServices, item: BatchItem): void {
  const batch = useBatchStore.getState();
  const hasIncognitoItems = batch.hasIncognitoItems || useSettingsStore.getState().incognito;
  useBatchStore.setState({ items: [item].concat(batch.items), hasIncognitoItems });
  if (!hasIncognitoItems) writeBatchItem(services, item).catch(reportWriteFailure);
}

export function startBatch(): void {
  if (useBatchStore.getState().state === 'inactive') useBatchStore.setState({ state: 'active' });
}

/** Adds the new values among `codes`, with one cue for all of them. */
export function addBatchCodes(services: AppServices, codes: DecodedCode[]): void {
  const hasNewCode = codes.some(({ value }) => !isInBatch(value));
  playFeedback(hasNewCode ? 'scanSuccess' : 'scanDuplicate');
  if (!hasNewCode) showToast(t('batch.duplicate'));
  for (const code of codes) {
    if (!isInBatch(code.value)) addItem(services, createScan(code, 'batch'));
  }
}

/** Handles one camera detection. While `isPaused`, it only tracks which known values are still in view. */
export function detectBatchCode(services: AppServices, code: DecodedCode, isPaused: boolean): void {
  const { state, inViewWindow } = useBatchStore.getState();
  const isStillInView = inViewWindow.hasValue(code.value);
  if (!isStillInView && (isPaused || state !== 'active')) return;
  inViewWindow.markValue(code.value);
  if (!isStillInView) addBatchCodes(services, [code]);
}

export function removeBatchItem(services: AppServices, item: BatchItem): void {
  useBatchStore.setState(({ items }) => ({ items: items.filter((otherItem) => otherItem !== item) }));
  eraseBatchItems(services, [item]).catch(reportWriteFailure);
  const restoreItem = () => {
    if (useBatchStore.getState().state === 'active' && !isInBatch(item.record.value)) addItem(services, item);
  };
  showSnackbar({ message: t('batch.removed'), action: { label: t('common.undo'), onPress: restoreItem } });
}

/** Resumes the batch that was active when the app was last killed. */
export async function resumeBatch(services: AppServices): Promise<void> {
  const { items: storedItems, unreadableIds } = await readBatchItems(services);
  const missingItems = storedItems.filter(({ record }) => !isInBatch(record.value));
  if (missingItems.length > 0)
    useBatchStore.setState(({ items }) => ({ state: 'active', items: [...items, ...missingItems] }));
  if (unreadableIds.length === 0) return;
  showSnackbar({
    message: t('batch.resumeFailed'),
    action: {
      label: t('common.discard'),
      onPress: () => void deleteBatchItems(services.database, unreadableIds).catch(reportWriteFailure),
    },
  });
}
