import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  NARROW_SCREEN_WIDTH,
  SPACING,
  TAB_BAR_HEIGHT,
  WIDE_SCREEN_WIDTH,
} from '@/constants/layout';
import { useRootSizeStore } from '@/store/rootSizeStore';

export function useScreenLayout() {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { width, height } = useRootSizeStore((state) => state.rootSize) ?? frame;
  const minPadding =
    (width >= WIDE_SCREEN_WIDTH ? SPACING.xl : SPACING.lg) + Math.max(insets.left, insets.right);
  const tabBarMargin = Math.max(insets.bottom, SPACING.md);
  return {
    width,
    height,
    insets,
    isNarrow: width < NARROW_SCREEN_WIDTH,
    /** Horizontal padding that also centres content on wide screens. */
    horizontalPadding: Math.max(minPadding, (width - MAX_CONTENT_WIDTH) / 2),
    /** Bottom padding of a screen or sheet that has no tab bar. */
    bottomPadding: insets.bottom + SPACING.lg,
    tabBarMargin,
    /** Bottom padding of a tab screen. */
    tabBarClearance: tabBarMargin + TAB_BAR_HEIGHT + SPACING.md,
  };
}
