import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/documents/types';
import { useLayoutSize } from '@/hooks/editor/useLayoutSize';

import { MovePageButton } from './MovePageButton';
import { PageStripItem, STRIP_ITEM_SIZE, THUMBNAIL_SIZE } from './PageStripItem';

/** Enough to fill the widest strip. The rest mount after the first paint. */
const INITIAL_ITEM_COUNT = 12;

interface PageStripProps {
  pages: Page[];
  selectedIndex: number;
  onSelect(pageId: string): void;
  onMove(page: Page, index: number): void;
  onAdd(): void;
}

/** Thumbnails that a tap selects and a long press drags. */
export function PageStrip({ pages, selectedIndex, onSelect, onMove, onAdd }: PageStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deferredPages = useDeferredValue(pages, pages.slice(0, INITIAL_ITEM_COUNT));
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [scrollSize, measureScrollView] = useLayoutSize(0);
  const scrollOffset = scrollSize ? (selectedIndex + 0.5) * STRIP_ITEM_SIZE.width - scrollSize.width / 2 : 0;
  const isFocused = useIsFocused();
  useEffect(() => {
    // A screen that the camera covers cannot scroll.
    if (isFocused) scrollRef.current?.scrollTo({ x: Math.max(0, scrollOffset) });
  }, [scrollRef, scrollOffset, isFocused]);

  return (
    <View style={styles.strip}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('editor.pages')}
        showsHorizontalScrollIndicator={false}
        onLayout={measureScrollView}
        style={styles.scrollView}
        contentContainerStyle={{ width: pages.length * STRIP_ITEM_SIZE.width }}
      >
        <Sortable.Grid
          rows={1}
          rowHeight={STRIP_ITEM_SIZE.height}
          data={deferredPages}
          renderItem={({ item, index }) => (
            <PageStripItem
              page={item}
              index={index}
              isSelected={item.id === pages[selectedIndex].id}
              onSelect={onSelect}
            />
          )}
          onDragEnd={({ data, fromIndex, toIndex }) =>
            fromIndex !== toIndex && onMove(data[toIndex], toIndex)
          }
          scrollableRef={scrollRef}
          autoScrollDirection="horizontal"
          autoScrollActivationOffset={STRIP_ITEM_SIZE.width / 2}
          autoScrollMaxOverscroll={0}
          overDrag="horizontal"
          activeItemShadowOpacity={0}
        />
      </Animated.ScrollView>
      <Touchable aria-label={t('editor.addPages')} onPress={onAdd} style={styles.addButton}>
        <Icon name="plus" color="textMuted" />
      </Touchable>
      {pages.length > 1 && <MovePageButton pages={pages} selectedIndex={selectedIndex} onMove={onMove} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, margin: -SPACING.xs, marginRight: 0 },
  scrollView: { flexGrow: 0, height: STRIP_ITEM_SIZE.height },
  addButton: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 'auto',
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
