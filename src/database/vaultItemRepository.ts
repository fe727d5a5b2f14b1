import type { EncryptedValue, EncryptedVaultItem } from '@/domain/vault';

import type { SqlExecutor } from './types';

type ItemRow = Omit<EncryptedVaultItem, 'label'> & { labelIv: string; labelCipherText: string };

const SELECT_ITEMS = `SELECT id, kind, label_iv AS labelIv, label_cipher_text AS labelCipherText, iv,
  cipher_text AS cipherText, created_at AS createdAt FROM vault_items`;

function convertRow({ labelIv, labelCipherText, ...item }: ItemRow): EncryptedVaultItem {
  return { ...item, label: { iv: labelIv, cipherText: labelCipherText } };
}

/** Returns the newest item first. */
export async function readVaultItems(database: SqlExecutor): Promise<EncryptedVaultItem[]> {
  const rows = await database.getAllAsync<ItemRow>(`${SELECT_ITEMS} ORDER BY created_at DESC, rowid`, []);
  return rows.map(convertRow);
}

export async function readVaultItem(database: SqlExecutor, id: string): Promise<EncryptedVaultItem | null> {
  const row = await database.getFirstAsync<ItemRow>(`${SELECT_ITEMS} WHERE id = ?`, [id]);
  return row && convertRow(row);
}

export async function hasVaultItems(database: SqlExecutor): Promise<boolean> {
  return (await database.getFirstAsync('SELECT 1 FROM vault_items LIMIT 1', [])) !== null;
}

/** Writes all `items` in one atomic statement. An item replaces the stored one with its id. */
export async function writeVaultItems(database: SqlExecutor, items: EncryptedVaultItem[]): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO vault_items
    SELECT value ->> 'id', value ->> 'kind', value ->> '$.label.iv', value ->> '$.label.cipherText',
      value ->> 'iv', value ->> 'cipherText', value ->> 'createdAt'
    FROM json_each(?)`,
    [JSON.stringify(items)],
  );
}

export async function updateVaultLabel(
  database: SqlExecutor,
  id: string,
  label: EncryptedValue,
): Promise<void> {
  await database.runAsync('UPDATE vault_items SET label_iv = ?, label_cipher_text = ? WHERE id = ?', [
    label.iv,
    label.cipherText,
    id,
  ]);
}

export async function deleteVaultItem(database: SqlExecutor, id: string): Promise<void> {
  await database.runAsync('DELETE FROM vault_items WHERE id = ?', [id]);
}

export function deleteAllVaultItems(database: SqlExecutor): Promise<void> {
  return database.execAsync('DELETE FROM vault_items');
}
