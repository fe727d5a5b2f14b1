import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/layout';
import { useScannerStore } from '@/store/scannerStore';

const RESULT_OFFSET = -140;

/** Moves up while the Result sheet is open, so that the code that was read stays in sight. */
export function ResultOffsetView({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const hasResult = useScannerStore(({ result }) => result !== null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(hasResult ? RESULT_OFFSET : 0, { duration: DURATION_MS.normal }) }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
