import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;

interface PinDotsProps {
  /** The accessible name. */
  label: string;
  length: number;
  filledCount: number;
  /** Shakes the dots when it becomes true. */
  isInvalid: boolean;
}

export function PinDots({ label, length, filledCount, isInvalid }: PinDotsProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (isInvalid)
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))));
  }, [isInvalid, offset]);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      aria-live="polite"
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, isInvalid && styles.invalid, index < filledCount && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.lg },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.textMuted },
  invalid: { borderColor: colors.error },
  filled: { borderColor: colors.primaryText, backgroundColor: colors.primaryText },
}));
