import { readVaultItems, writeVaultItems } from '@/database/vaultItemRepository';
import type { ImportCounts } from '@/domain/vault';
import type { AppServices } from '@/platform/services';
import { decryptBackup, encryptBackup, type EncryptedBackup } from '@/security/backupFormat';
import type { Bytes } from '@/security/bytes';
import { decryptCode, decryptSummary, encryptItem } from '@/security/itemCipher';
import { requireSession, updateSessionItems } from '@/store/vaultStore';

import { readSummaries } from './unlockVault';
import { getItemLabel } from './vaultItems';

type BackupServices = Pick<AppServices, 'database' | 'loadCrypto'>;

/** Encrypts every item that is not damaged. */
export async function createBackup(
  { database, loadCrypto }: BackupServices,
  passphrase: string,
): Promise<{ bytes: Bytes; damagedCount: number }> {
  const { key } = requireSession();
  const results = await Promise.all(
    (await readVaultItems(database)).map(async (item) => {
      const [summary, code] = await Promise.all([decryptSummary(key, item), decryptCode(key, item)]);
      return code && { ...summary, ...code, label: getItemLabel(summary) };
    }),
  );
  const items = results.filter((item) => item !== null);
  return {
    bytes: await encryptBackup(await loadCrypto(), items, passphrase),
    damagedCount: results.length - items.length,
  };
}

/** Merges by id in one transaction. A stored item is kept as it is, unless it is damaged. */
export async function importBackup(
  services: BackupServices,
  backup: EncryptedBackup,
  passphrase: string,
): Promise<ImportCounts> {
  const backupItems = await decryptBackup(await services.loadCrypto(), backup, passphrase);
  const { key } = requireSession();
  const itemsToWrite = new Map(backupItems.map((item) => [item.id, item]));
  const matchingItems = (await readVaultItems(services.database)).filter(({ id }) => itemsToWrite.has(id));
  const added = itemsToWrite.size - matchingItems.length;
  await Promise.all(
    matchingItems.map(async (item) => {
      const { label } = await decryptSummary(key, item);
      if (label !== null && (await decryptCode(key, item))) itemsToWrite.delete(item.id);
    }),
  );
  const repaired = itemsToWrite.size - added;
  const encryptedItems = await Promise.all([...itemsToWrite.values()].map((item) => encryptItem(key, item)));
  const summaries = await services.database.runTransaction(async (transaction) => {
    await writeVaultItems(transaction, encryptedItems);
    return readSummaries(transaction, key);
  });
  updateSessionItems(() => summaries);
  return { added, repaired, unchanged: matchingItems.length - repaired };
}
