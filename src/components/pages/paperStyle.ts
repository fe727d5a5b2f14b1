import type { ViewStyle } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';

/** The sheet behind a page image, white in both themes. */
export const PAPER_STYLE = {
  overflow: 'hidden',
  pointerEvents: 'none',
  borderRadius: 3,
  backgroundColor: LIGHT_COLORS.surface,
  boxShadow: '0 1px 4px rgba(15, 23, 42, 0.3)',
} as const satisfies ViewStyle;
