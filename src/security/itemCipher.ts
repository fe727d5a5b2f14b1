import type { DecodedCode } from '@/domain/scan';
import type {
  EncryptedValue,
  EncryptedVaultItem,
  VaultItem,
  VaultItemMetadata,
  VaultItemSummary,
} from '@/domain/vault';

import { type AesKey, decryptJson, encryptJson } from './cipher';

function getAdditionalData(field: 'label' | 'value', { id, kind }: VaultItemMetadata): string {
  return `${field}:${kind}:${id}`;
}

export function encryptLabel(key: AesKey, item: VaultItemMetadata, label: string): Promise<EncryptedValue> {
  return encryptJson(key, label, getAdditionalData('label', item));
}

/** The label is encrypted separately, so that listing the vault decrypts no value. */
export async function encryptItem(
  key: AesKey,
  { label, value, format, ...metadata }: VaultItem,
): Promise<EncryptedVaultItem> {
  return {
    ...metadata,
    ...(await encryptJson(key, { value, format }, getAdditionalData('value', metadata))),
    label: await encryptLabel(key, metadata, label),
  };
}

export async function decryptSummary(key: AesKey, item: EncryptedVaultItem): Promise<VaultItemSummary> {
  const label = await decryptJson<string>(key, item.label, getAdditionalData('label', item)).catch(
    () => null,
  );
  return { id: item.id, kind: item.kind, createdAt: item.createdAt, label };
}

/** Resolves to null when the item is damaged. */
export function decryptCode(key: AesKey, item: EncryptedVaultItem): Promise<DecodedCode | null> {
  return decryptJson<DecodedCode>(key, item, getAdditionalData('value', item)).catch(() => null);
}
