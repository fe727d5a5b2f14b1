import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { ListRow } from '@/components/primitives/ListRow';
import { SPACING } from '@/constants/layout';
import type { VaultItemSummary } from '@/domain/vault';
import { formatRelativeDay } from '@/i18n/formatDate';
import { getItemLabel, getKindName } from '@/services/vault/vaultItems';

import { KIND_TILES } from './vaultIcons';

export function VaultItemRow({ item }: { item: VaultItemSummary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RowGroup>
        <ListRow
          title={getItemLabel(item)}
          subtitle={t('vault.item.subtitle', {
            kind: getKindName(item.kind),
            date: formatRelativeDay(item.createdAt),
          })}
          isSingleLine
          leading={<IconTile {...KIND_TILES[item.kind]} />}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => router.navigate({ pathname: '/vault/[id]', params: { id: item.id } })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
