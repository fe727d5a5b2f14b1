import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { SqlExecutor } from '@/database/types';
import { readVaultItems, writeVaultItems } from '@/database/vaultItemRepository';
import { deleteScansByValue, purgeDeletedRows, runPendingVacuum } from '@/database/vaultPlaintextRemoval';
import type { DecodedCode } from '@/domain/scan';
import { createUniqueLabel, type VaultItem } from '@/domain/vault';
import { decryptCode, encryptItem } from '@/security/itemCipher';
import { showSnackbar, showToast } from '@/store/messageStore';
import { incrementScanRevision } from '@/store/scanRevisionStore';
import { updateSessionItems, type VaultSession } from '@/store/vaultStore';

import { describeCode } from './describeCode';
import { requestSession } from './unlockVault';
import type { VaultAccessServices } from './vaultConfig';

type WriteAlongside = (transaction: SqlExecutor) => Promise<void>;

let isStoring = false;

/** Returns an item for each value of `codes` that the vault does not hold yet. */
async function createNewItems(
  database: SqlExecutor,
  session: VaultSession,
  codes: readonly DecodedCode[],
): Promise<VaultItem[]> {
  const storedItems = await readVaultItems(database);
  const storedCodes = await Promise.all(storedItems.map((item) => decryptCode(session.key, item)));
  const values = new Set(storedCodes.map((code) => code?.value));
  const labels = new Set(session.items.map((item) => item.label));
  const createdAt = new Date().toISOString();
  return codes.flatMap(({ value, format }) => {
    if (values.has(value)) return [];
    const description = describeCode({ value, format });
    const label = createUniqueLabel(description.label, labels);
    values.add(value);
    labels.add(label);
    return { id: randomUUID(), kind: description.kind, label, value, format, createdAt };
  });
}

async function writeCodes(
  { database }: VaultAccessServices,
  session: VaultSession,
  codes: readonly DecodedCode[],
  writeAlongside?: WriteAlongside,
): Promise<void> {
  const items = await createNewItems(database, session, codes);
  const encryptedItems = await Promise.all(items.map((item) => encryptItem(session.key, item)));
  const values = codes.map((code) => code.value);
  // A pending Undo or Reopen can hold one of the values, and would restore its plaintext.
  showSnackbar(null);
  const deletedScanCount = await database.runTransaction(async (transaction) => {
    await writeVaultItems(transaction, encryptedItems);
    await writeAlongside?.(transaction);
    return deleteScansByValue(transaction, values);
  });
  const summaries = items.map(({ id, kind, label, createdAt }) => ({ id, kind, label, createdAt }));
  updateSessionItems((storedSummaries) => [...summaries, ...storedSummaries]);
  if (deletedScanCount > 0) incrementScanRevision();
  await purgeDeletedRows(database);
  void runPendingVacuum(database);
  showToast(items.length > 0 ? t('vault.stored', { count: items.length }) : t('vault.alreadyStored'));
}

/**
 * Unlocks or sets up the vault, then stores `codes`, runs `writeAlongside` and deletes the same values from
 * History in one transaction. Reports the outcome to the user, and resolves to false if nothing was written.
 */
export async function storeCodesInVault(
  services: VaultAccessServices,
  codes: readonly DecodedCode[],
  writeAlongside?: WriteAlongside,
): Promise<boolean> {
  if (isStoring) return false;
  isStoring = true;
  try {
    const session = await requestSession();
    if (session) await writeCodes(services, session, codes, writeAlongside);
    return session !== null;
  } catch {
    showSnackbar({ message: t('common.saveFailed') });
    return false;
  } finally {
    isStoring = false;
  }
}
