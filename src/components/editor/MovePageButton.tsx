import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { ActionTile } from '@/components/primitives/ActionTile';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { IconButton } from '@/components/primitives/IconButton';
import { LiveText } from '@/components/primitives/LiveText';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { Page } from '@/domain/documents/types';

import { THUMBNAIL_SIZE } from './PageStripItem';

const SELECTED_THUMBNAIL_SIZE = { width: 118, height: 118 };

interface MovePageButtonProps {
  pages: Page[];
  selectedIndex: number;
  onMove(page: Page, index: number): void;
}

/** The alternative to dragging: a sheet whose buttons move the selected page. */
export function MovePageButton({ pages, selectedIndex, onMove }: MovePageButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const moves = [
    { icon: 'chevrons-left', label: t('editor.move.first'), index: 0 },
    { icon: 'chevron-left', label: t('editor.move.earlier'), index: selectedIndex - 1 },
    { icon: 'chevron-right', label: t('editor.move.later'), index: selectedIndex + 1 },
    { icon: 'chevrons-right', label: t('editor.move.last'), index: pages.length - 1 },
  ] as const;
  return (
    <>
      <IconButton
        icon="material:swap-horizontal"
        label={t('editor.move.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('editor.move.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.neighbors}>
          {[-1, 0, 1].map((offset) => {
            const page = pages[selectedIndex + offset];
            const size = offset === 0 ? SELECTED_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
            return page ? (
              <PageThumbnail key={page.id} page={page} {...size} />
            ) : (
              <View key={offset} style={size} />
            );
          })}
        </View>
        <LiveText variant="bodyStrong" align="center">
          {t('editor.pagePosition', { pageNumber: selectedIndex + 1, pageCount: pages.length })}
        </LiveText>
        <ButtonRow>
          {moves.map(({ index, ...tile }) => (
            <ActionTile
              key={tile.icon}
              {...tile}
              disabled={index === selectedIndex || !pages[index]}
              onPress={() => onMove(pages[selectedIndex], index)}
            />
          ))}
        </ButtonRow>
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('editor.move.hint')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  neighbors: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
