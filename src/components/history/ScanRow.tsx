import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { ListRow } from '@/components/primitives/ListRow';
import { describeScan } from '@/components/result/describeScan';
import { getTintBackground, TINTS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ScanRecord } from '@/domain/scan';
import { formatTime } from '@/i18n/formatDate';

import { SwipeToDelete } from './SwipeToDelete';

export interface ScanRowActions {
  onOpen(record: ScanRecord): void;
  onToggle(id: string): void;
  onDelete(id: string): Promise<boolean>;
}

interface ScanRowProps extends ScanRowActions {
  record: ScanRecord;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

export const ScanRow = memo(function ScanRow({
  record,
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onOpen,
  onToggle,
  onDelete,
}: ScanRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, icon, tint, typeName, formatName } = useMemo(() => describeScan(record, t), [record, t]);
  const subtitle = `${record.type === 'product' ? formatName : typeName} · ${formatTime(record.createdAt)}`;
  const isSelecting = isSelected !== undefined;
  const deleteScan = () => onDelete(record.id);
  const toggleScan = () => onToggle(record.id);

  return (
    <View style={[styles.row, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      <SwipeToDelete itemKey={record.id} isEnabled={!isSelecting} onDelete={deleteScan}>
        {(isSwiping) => (
          <View style={isSelected && styles.selected}>
            <ListRow
              role={isSelecting ? 'checkbox' : 'button'}
              aria-checked={isSelected}
              aria-label={[title, subtitle, ...(record.starred ? [t('history.filters.starred')] : [])].join(
                ', ',
              )}
              accessibilityActions={isSelecting ? undefined : [{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteScan()}
              title={title}
              subtitle={subtitle}
              isSingleLine
              leading={<IconTile icon={icon} tint={tint} />}
              trailing={
                <>
                  {record.starred && <Icon name="material:star" size={22} tint={TINTS.amber} />}
                  {isSelected === true && <Icon name="material:check-circle" size={24} color="primaryText" />}
                  {isSelected === false && (
                    <Icon name="material:circle-outline" size={24} color="textMuted" />
                  )}
                </>
              }
              onPress={isSelecting ? toggleScan : () => !isSwiping && onOpen(record)}
              onLongPress={() => !isSwiping && toggleScan()}
            />
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    // At fractional pixel ratios, the next row can cover a bottom border.
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  selected: { backgroundColor: getTintBackground(colors.primary) },
}));
