import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SPACING } from '@/constants/layout';
import { groupScansByDay, type HistoryListItem } from '@/domain/history/groupScansByDay';
import { isScanSelected, type ScanSelection } from '@/domain/history/scanSelection';
import { formatRelativeDay } from '@/i18n/formatDate';
import type { ScanListing } from '@/services/history/scanReads';

import { ScanRow, type ScanRowActions } from './ScanRow';

/** By default FlashList holds the visible rows in place, which would hide a new scan above them. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** The default of phones. A browser's default renders twice as many rows outside the viewport. */
const DRAW_DISTANCE = 250;
/** Each batch of the first render forces a layout, and the default batch has two rows. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

const getItemKey = (item: HistoryListItem) => item.key;
const getItemType = (item: HistoryListItem) => item.kind;

function DayHeading({ dayStart, isFirst }: { dayStart: string; isFirst: boolean }) {
  // Subscribes to the language, which `formatRelativeDay` reads.
  useTranslation();
  return (
    <View style={!isFirst && styles.laterHeading}>
      <SectionLabel>{formatRelativeDay(dayStart)}</SectionLabel>
    </View>
  );
}

interface ScanListProps extends ScanRowActions {
  listing: ScanListing;
  selection: ScanSelection | null;
  onEndReached(): void;
}

export const ScanList = memo(function ScanList({
  listing: { records, filter },
  selection,
  onEndReached,
  onOpen,
  onToggle,
  onDelete,
}: ScanListProps) {
  const listRef = useRef<FlashListRef<HistoryListItem>>(null);
  const items = useMemo(() => groupScansByDay(records), [records]);
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  const renderItem = useCallback<ListRenderItem<HistoryListItem>>(
    ({ item, index }) =>
      item.kind === 'day' ? (
        <DayHeading dayStart={item.dayStart} isFirst={index === 0} />
      ) : (
        <ScanRow
          record={item.record}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          isSelected={selection ? isScanSelected(selection, item.record.id) : undefined}
          onOpen={onOpen}
          onToggle={onToggle}
          onDelete={onDelete}
        />
      ),
    [selection, onOpen, onToggle, onDelete],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
    />
  );
});

const styles = StyleSheet.create({ laterHeading: { paddingTop: SPACING.md } });
