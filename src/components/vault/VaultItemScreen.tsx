import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/navigation/StackHeader';
import { ActionTile } from '@/components/primitives/ActionTile';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LoadingState } from '@/components/primitives/LoadingState';
import { RenameDialog } from '@/components/primitives/RenameDialog';
import { Screen } from '@/components/primitives/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DecodedCode } from '@/domain/scan';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { formatRelativeDay } from '@/i18n/formatDate';
import {
  confirmAndDeleteItem,
  getItemLabel,
  getKindName,
  readItemCode,
  renameItem,
} from '@/services/vault/vaultItems';
import { cancelPendingChoice } from '@/store/choiceStore';
import { showSnackbar } from '@/store/messageStore';
import { useVaultStore } from '@/store/vaultStore';

import { VaultItemContent } from './VaultItemContent';

/** The root renders these, so they would outlive a lock with an action that copies, pays or deletes the item. */
function dismissPendingActions(): void {
  cancelPendingChoice();
  showSnackbar(null);
}

export function VaultItemScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { database } = useServices();
  const item = useVaultStore((state) => state.session?.items.find((summary) => summary.id === id));
  const isFocused = useIsFocused();
  const isInView = useIsScreenVisible();
  const [code, setCode] = useState<DecodedCode | 'loading' | 'damaged' | 'failed'>('loading');
  const [isRenaming, setIsRenaming] = useState(false);

  const loadCode = useCallback(() => {
    readItemCode(database, id).then(
      (result) => setCode(result ?? 'damaged'),
      () => setCode('failed'),
    );
  }, [database, id]);
  useEffect(loadCode, [loadCode]);
  useEffect(() => (isFocused ? dismissPendingActions : undefined), [isFocused]);

  const isMissing = !item;
  useFocusEffect(
    useCallback(() => {
      if (isMissing) router.dismissTo('/vault');
    }, [isMissing]),
  );
  if (!item) return <Screen />;

  const label = getItemLabel(item);
  const subtitle = t('vault.item.subtitle', {
    kind: getKindName(item.kind),
    date: formatRelativeDay(item.createdAt),
  });
  const deleteItem = () => confirmAndDeleteItem(database, id);
  return (
    <Screen isScrollable hasTabBar header={<StackHeader title={label} subtitle={subtitle} />}>
      {code === 'loading' && <LoadingState />}
      {code === 'failed' && (
        <EmptyState
          icon="alert-circle"
          title={t('vault.item.loadFailed')}
          message={t('recovery.storageError.message')}
        >
          <Button label={t('common.retry')} onPress={loadCode} />
        </EmptyState>
      )}
      {code === 'damaged' && (
        <EmptyState
          icon="alert-triangle"
          title={t('vault.item.damagedTitle')}
          message={t('vault.item.damagedMessage')}
        >
          <Button label={t('vault.backup.pick')} onPress={() => router.replace('/vault/backup')} />
          <Button variant="ghost" label={t('common.delete')} onPress={deleteItem} />
        </EmptyState>
      )}
      {typeof code === 'object' && (
        // The key masks the value again whenever the screen goes out of view.
        <VaultItemContent key={String(isInView)} code={code} label={label}>
          <ActionTile icon="edit-2" label={t('common.rename')} onPress={() => setIsRenaming(true)} />
          <ActionTile
            icon="trash-2"
            tint={colors.errorText}
            label={t('common.delete')}
            onPress={deleteItem}
          />
        </VaultItemContent>
      )}
      {isRenaming && isFocused && (
        <RenameDialog
          fieldLabel={t('vault.item.name')}
          initialName={label}
          onSave={(name) => renameItem(database, item, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
