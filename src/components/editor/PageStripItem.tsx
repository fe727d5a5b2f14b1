import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/documents/types';

export const THUMBNAIL_SIZE = { width: 48, height: 68 };
export const STRIP_ITEM_SIZE = { width: 58, height: 78 };

interface PageStripItemProps {
  page: Page;
  index: number;
  isSelected: boolean;
  onSelect(pageId: string): void;
}

export const PageStripItem = memo(function PageStripItem({
  page,
  index,
  isSelected,
  onSelect,
}: PageStripItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t('editor.page', { pageNumber: index + 1 })}
      aria-checked={isSelected}
      onPress={() => onSelect(page.id)}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <PageThumbnail page={page} {...THUMBNAIL_SIZE} />
      <Text
        variant="caption"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isSelected && styles.selectedNumber]}
      >
        {index + 1}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  item: {
    ...STRIP_ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedItem: { borderColor: colors.primary },
  number: {
    position: 'absolute',
    left: 1,
    bottom: 1,
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderRadius: 5,
    backgroundColor: colors.inverseSurface,
  },
  selectedNumber: { backgroundColor: colors.primary },
}));
