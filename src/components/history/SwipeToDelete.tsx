import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/primitives/Icon';
import { DURATION_MS, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 110;
/** A fling counts as the distance that it would cover in this time. */
const FLING_PROJECTION_SECONDS = 0.05;
const ANIMATION = { duration: DURATION_MS.fast };

interface SwipeToDeleteProps {
  /** A change resets the row's offset, for a list that recycles its rows. */
  itemKey: string;
  isEnabled: boolean;
  onDelete(): Promise<boolean>;
  /** The row must ignore presses while `isSwiping`: a browser ends a mouse swipe with a click. */
  children(isSwiping: boolean): ReactNode;
}

/** Deletes on a swipe to the left. The row slides back when `onDelete` resolves to false. */
export function SwipeToDelete({ itemKey, isEnabled, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useLayoutEffect(() => offset.set(0), [itemKey, offset]);

  const deleteRow = async () => {
    if (!(await onDelete())) offset.set(withTiming(0, ANIMATION));
  };

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isDeleting =
        isCompleted && translationX + velocityX * FLING_PROJECTION_SECONDS < -DELETE_DISTANCE;
      offset.set(
        withTiming(isDeleting ? -MAX_CONTENT_WIDTH : 0, ANIMATION, () => scheduleOnRN(setIsSwiping, false)),
      );
      if (isDeleting) scheduleOnRN(deleteRow);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={rowStyle}>
        {children(isSwiping)}
        <View style={[StyleSheet.absoluteFill, styles.deleteArea]}>
          <Icon name="trash-2" size={22} color="onError" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  deleteArea: {
    left: '100%',
    width: MAX_CONTENT_WIDTH,
    justifyContent: 'center',
    paddingLeft: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
