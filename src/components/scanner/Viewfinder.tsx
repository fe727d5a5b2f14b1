import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CAMERA_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/layout';

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner marks that turn green and contract when a code has been read. */
export function Viewfinder({ isConfirmed }: { isConfirmed: boolean }) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isConfirmed ? 0.92 : 1, { duration: DURATION_MS.fast }) }],
  }));
  const borderColor = isConfirmed ? CAMERA_COLORS.confirmation : CAMERA_COLORS.foreground;
  return (
    <Animated.View style={[styles.frame, scaleStyle]}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { borderColor, transform: [{ rotate: `${90 * index}deg` }] }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, width: 248, height: 248 },
  corner: {
    position: 'absolute',
    width: 48,
    height: 48,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: 26,
  },
});
