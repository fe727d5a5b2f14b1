import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { IconButton } from '@/components/primitives/IconButton';
import { Screen } from '@/components/primitives/Screen';
import { SearchField } from '@/components/primitives/SearchField';
import type { VaultItemSummary } from '@/domain/vault';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { searchItems } from '@/services/vault/vaultItems';
import { lockVault, useVaultStore } from '@/store/vaultStore';

import { VaultItemRow } from './VaultItemRow';

const NO_SCROLL_ANCHORING = { disabled: true };

const openBackup = () => router.navigate('/vault/backup');
const getItemId = (item: VaultItemSummary) => item.id;
const renderRow = ({ item }: { item: VaultItemSummary }) => <VaultItemRow item={item} />;

export function VaultListScreen() {
  const { t } = useTranslation();
  const { tabBarClearance } = useScreenLayout();
  const items = useVaultStore((state) => state.session?.items);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  if (!items) return <Screen />;

  const matchingItems = searchItems(items, deferredQuery);
  const isEmpty = items.length === 0;

  const header = (
    <TabHeader
      title={t('tabs.vault')}
      subtitle={isEmpty ? undefined : t('vault.list.count', { count: items.length })}
    >
      <IconButton icon="lock" label={t('vault.list.lock')} onPress={() => lockVault('manual')} />
      <IconButton icon="archive" label={t('vault.backup.title')} onPress={openBackup} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {!isEmpty && <SearchField label={t('vault.list.search')} value={query} onChangeText={setQuery} />}
      {matchingItems.length > 0 ? (
        <FlashList
          data={matchingItems}
          keyExtractor={getItemId}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={{ paddingBottom: tabBarClearance }}
        />
      ) : (
        <View style={[styles.emptyArea, { marginBottom: tabBarClearance }]}>
          {isEmpty ? (
            <EmptyState
              icon="shield"
              title={t('vault.list.emptyTitle')}
              message={t('vault.list.emptyMessage')}
            >
              <Button
                icon="material:line-scan"
                label={t('vault.list.scan')}
                onPress={() => router.navigate('/scan')}
              />
              <Button variant="ghost" label={t('vault.backup.pick')} onPress={openBackup} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="search"
              title={t('vault.list.noMatchTitle')}
              message={t('vault.list.noMatchMessage')}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyArea: { flex: 1 } });
