import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/primitives/Touchable';
import { CAMERA_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { Point } from '@/domain/geometry';

export const HANDLE_SIZE = 48;

interface CropHandleProps {
  label: string;
  /** The corner in the displayed photo. The parent extends beyond the photo by half of `HANDLE_SIZE`. */
  position: Point;
  isSelected: boolean;
  onSelect(): void;
  onMove(position: Point): void;
  onDragChange(isDragging: boolean): void;
}

export function CropHandle({ label, position, isSelected, onSelect, onMove, onDragChange }: CropHandleProps) {
  const [grabOffset, setGrabOffset] = useState<Point | null>(null);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      setGrabOffset({ x: position.x - absoluteX, y: position.y - absoluteY });
      onSelect();
      onDragChange(true);
    })
    .onUpdate(
      ({ absoluteX, absoluteY }) =>
        grabOffset && onMove({ x: absoluteX + grabOffset.x, y: absoluteY + grabOffset.y }),
    )
    .onFinalize(() => {
      setGrabOffset(null);
      onDragChange(false);
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.anchor, { left: position.x, top: position.y }]}>
        <Touchable
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.touchTarget}
        >
          <View style={[styles.ring, isSelected && styles.selectedRing]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  touchTarget: { width: HANDLE_SIZE, height: HANDLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: CAMERA_COLORS.foreground,
    boxShadow: `0 0 3px ${CAMERA_COLORS.control}`,
  },
  selectedRing: { backgroundColor: CAMERA_COLORS.confirmation },
});
