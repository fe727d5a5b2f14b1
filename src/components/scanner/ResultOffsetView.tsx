import type { ViewProps } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useScannerStore } from '@/store/scannerStore';

const MAX_OFFSET = 150;
/** The toolbar and the upper half of the viewfinder. */
const MIN_SPACE_ABOVE_CENTER = 196;

/** Moves up while the Result sheet is open, so that the code that was read stays in sight. */
export function ResultOffsetView({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const hasResult = useScannerStore(({ result }) => result !== null);
  const { height, insets } = useScreenLayout();
  const offset = hasResult ? clamp(height / 2 - insets.top - MIN_SPACE_ABOVE_CENTER, 0, MAX_OFFSET) : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-offset, { duration: DURATION_MS.normal }) }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
