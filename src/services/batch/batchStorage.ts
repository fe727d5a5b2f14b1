import {
  type BatchItemRow,
  deleteBatchItems,
  insertBatchItem,
  listBatchItems,
} from '@/database/batchRepository';
import { createTaskQueue } from '@/domain/createTaskQueue';
import type { AppServices } from '@/platform/services';
import { decryptPendingValue, encryptPendingValue } from '@/security/pendingValueCipher';
import { createScan } from '@/services/scanner/createScan';
import type { BatchItem } from '@/store/batchStore';

/** Encryption is asynchronous, so the queue keeps a deletion from overtaking the insertion of the same item. */
export const enqueueBatchWrite = createTaskQueue();

export function writeBatchItem(services: AppServices, { record, isFlagged }: BatchItem): Promise<void> {
  return enqueueBatchWrite(async () => {
    const value = isFlagged ? await encryptPendingValue(services, record.value) : record.value;
    await insertBatchItem(services.database, { ...record, value, isEncrypted: Number(isFlagged) });
  });
}

export function getItemIds(items: BatchItem[]): string[] {
  return items.map(({ record }) => record.id);
}

export function eraseBatchItems(services: AppServices, items: BatchItem[]): Promise<void> {
  return enqueueBatchWrite(() => deleteBatchItems(services.database, getItemIds(items)));
}

async function restoreItem(
  services: AppServices,
  { id, value, isEncrypted, format, createdAt }: BatchItemRow,
): Promise<BatchItem> {
  const { record } = createScan(
    { value: isEncrypted ? await decryptPendingValue(services, value) : value, format },
    'batch',
  );
  return { record: { ...record, id, createdAt }, isFlagged: isEncrypted === 1 };
}

/** A row that cannot be decrypted stays stored, because the keystore may be unavailable only for now. */
export async function readBatchItems(
  services: AppServices,
): Promise<{ items: BatchItem[]; unreadableIds: string[] }> {
  const rows = await listBatchItems(services.database);
  const items = await Promise.all(rows.map((row) => restoreItem(services, row).catch(() => null)));
  return {
    items: items.filter((item) => item !== null),
    unreadableIds: rows.filter((_, index) => !items[index]).map(({ id }) => id),
  };
}
