import { t } from 'i18next';

import type { SqlExecutor } from '@/database/types';
import { deleteVaultItem, readVaultItem, updateVaultLabel } from '@/database/vaultItemRepository';
import { purgeDeletedRows } from '@/database/vaultPlaintextRemoval';
import { normalizeSearchText } from '@/domain/normalizeSearchText';
import type { DecodedCode } from '@/domain/scan';
import { VAULT_KINDS, type VaultItemSummary, type VaultKind } from '@/domain/vault';
import { decryptCode, encryptLabel } from '@/security/itemCipher';
import { confirmDestructiveAction } from '@/store/choiceStore';
import { showSnackbar, showToast } from '@/store/messageStore';
import { requireSession, updateSessionItems } from '@/store/vaultStore';

export function getKindName(kind: VaultKind): string {
  return kind === 'wifi' || kind === 'other' ? t(`scanTypes.${kind}`) : t(`sensitiveKinds.${kind}`);
}

export function getItemLabel({ label, kind }: VaultItemSummary): string {
  return label ?? getKindName(kind);
}

/** Returns the items whose label or kind contains each word of `query`. */
export function searchItems(items: VaultItemSummary[], query: string): VaultItemSummary[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) return items;
  const kindNames = new Map(VAULT_KINDS.map((kind) => [kind, getKindName(kind)]));
  return items.filter(({ label, kind }) => {
    const text = normalizeSearchText(`${label ?? ''} ${kindNames.get(kind)} ${kind}`);
    return words.every((word) => text.includes(word));
  });
}

/** Resolves to null when the item is damaged. */
export async function readItemCode(database: SqlExecutor, id: string): Promise<DecodedCode | null> {
  const item = await readVaultItem(database, id);
  return item && decryptCode(requireSession().key, item);
}

export async function renameItem(
  database: SqlExecutor,
  item: VaultItemSummary,
  label: string,
): Promise<void> {
  await updateVaultLabel(database, item.id, await encryptLabel(requireSession().key, item, label));
  updateSessionItems((items) =>
    items.map((summary) => (summary.id === item.id ? { ...summary, label } : summary)),
  );
}

export async function confirmAndDeleteItem(database: SqlExecutor, id: string): Promise<void> {
  const isConfirmed = await confirmDestructiveAction({
    title: t('vault.item.deleteTitle'),
    message: t('vault.item.deleteMessage'),
    confirmLabel: t('common.delete'),
  });
  if (!isConfirmed) return;
  try {
    await deleteVaultItem(database, id);
    updateSessionItems((items) => items.filter((item) => item.id !== id));
    showToast(t('vault.item.deleted'));
    await purgeDeletedRows(database);
  } catch {
    showSnackbar({ message: t('common.saveFailed') });
  }
}
