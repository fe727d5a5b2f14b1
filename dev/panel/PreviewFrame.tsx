import { DARK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { AppServices } from '@/platform/services';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel } from './DevPanel';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** Shows the app at phone size beside the dev panel in a wide browser window, and full size elsewhere. */
export function PreviewFrame({ services, children }: PropsWithChildren<{ services: AppServices | null }>) {
  const { width } = useWindowDimensions();
  const isFramed = Platform.OS === 'web' && width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.window]}>
      <View style={isFramed ? [styles.column, styles.phone] : styles.fill}>{children}</View>
      {isFramed && (
        <View style={[styles.column, styles.panel]}>{services && <DevPanel services={services} />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    backgroundColor: DARK_COLORS.background,
  },
  column: { height: '100%', maxHeight: 844 },
  phone: { width: 390, borderRadius: 36, overflow: 'hidden', boxShadow: `0 0 0 2px ${DARK_COLORS.border}` },
  panel: { width: 320 },
});
