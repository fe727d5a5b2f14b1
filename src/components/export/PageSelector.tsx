import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { Button } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/documents/types';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const THUMBNAIL_SIZE = { width: 72, height: 102 };
const ITEM_WIDTH = THUMBNAIL_SIZE.width + SPACING.md;
/** With fewer pages, tapping each one is as quick as Select all. */
const MIN_PAGE_COUNT_FOR_SELECT_ALL = 4;

interface PageSelectorProps {
  pages: Page[];
  excludedPageIds: ReadonlySet<string>;
  onChange(excludedPageIds: ReadonlySet<string>): void;
}

export function PageSelector({ pages, excludedPageIds, onChange }: PageSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { horizontalPadding } = useScreenLayout();
  const areAllSelected = excludedPageIds.size === 0;

  const togglePage = (pageId: string) => {
    const nextPageIds = new Set(excludedPageIds);
    if (!nextPageIds.delete(pageId)) nextPageIds.add(pageId);
    onChange(nextPageIds);
  };

  const renderPage = ({ item: page, index }: { item: Page; index: number }) => {
    const isSelected = !excludedPageIds.has(page.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={t('export.page', { pageNumber: index + 1 })}
        aria-checked={isSelected}
        onPress={() => togglePage(page.id)}
        style={styles.item}
      >
        <View style={!isSelected && styles.excluded}>
          <PageThumbnail page={page} {...THUMBNAIL_SIZE} />
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {index + 1}
        </Text>
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon name="check" size={14} color="onPrimary" />}
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      {pages.length >= MIN_PAGE_COUNT_FOR_SELECT_ALL && (
        <View style={styles.header}>
          <SectionLabel>{t('export.pages')}</SectionLabel>
          <Button
            variant="ghost"
            label={areAllSelected ? t('export.selectNone') : t('export.selectAll')}
            onPress={() => onChange(new Set(areAllSelected ? pages.map((page) => page.id) : []))}
            style={styles.selectAll}
          />
        </View>
      )}
      <FlatList
        horizontal
        data={pages}
        renderItem={renderPage}
        getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -horizontalPadding }}
        contentContainerStyle={{ paddingHorizontal: horizontalPadding }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  selectAll: { minHeight: MIN_TOUCH_TARGET, flexShrink: 1, paddingHorizontal: SPACING.xs },
  item: { width: ITEM_WIDTH, gap: SPACING.xs, paddingTop: SPACING.sm, paddingRight: SPACING.md },
  excluded: { opacity: DISABLED_OPACITY },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.switchTrack,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
