import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PageImage } from '@/components/pages/PageImage';
import { IconButton } from '@/components/primitives/IconButton';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { getCropKey } from '@/domain/documents/pageEdits';
import { fitSize, rotateSize } from '@/domain/documents/pageGeometry';
import type { Page } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import { usePageSource } from '@/hooks/editor/usePageSource';
import { usePageZoom } from '@/hooks/editor/usePageZoom';
import { useHasPageFailed } from '@/store/documentStore';

export interface ZoomablePageProps {
  page: Page;
  /** The accessible name. */
  label: string;
  viewport: Size;
  onSwipe(pageOffset: number): void;
}

export function ZoomablePage({ page, label, viewport, onSwipe }: ZoomablePageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { source, isCurrent } = usePageSource(page);
  const hasFailed = useHasPageFailed(page.id);
  const size = fitSize(source ? rotateSize(source, page.rotation - source.edits.rotation) : viewport, {
    width: viewport.width - 2 * SPACING.md,
    height: viewport.height - 2 * SPACING.md,
  });
  const geometryKey = `${page.rotation}-${getCropKey(page.corners)}`;
  const { gesture, zoomStyle, isZoomed, toggleZoom } = usePageZoom(size, viewport, geometryKey, onSwipe);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          aria-busy={!isCurrent}
          collapsable={false}
          style={styles.viewport}
        >
          {source && (
            <Animated.View style={zoomStyle}>
              <PageImage source={source} rotation={page.rotation} size={size} />
            </Animated.View>
          )}
          {!isCurrent && page.needsProcessing && !hasFailed && (
            <ActivityIndicator aria-hidden color={colors.primaryText} style={styles.indicator} />
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={isZoomed ? t('editor.zoomOut') : t('editor.zoomIn')}
        disabled={!source}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  zoomButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: SPACING.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
