import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 16;

let lastPress = { controlId: '', pressedAt: -Infinity, x: 0, y: 0 };

/** Returns false for the second tap of a double tap whose first tap put this control under the finger. */
function acceptPress(controlId: string, event?: GestureResponderEvent): boolean {
  // A press by keyboard or screen reader has no position, and NaN is never near the last one.
  const press = {
    controlId,
    pressedAt: performance.now(),
    x: event?.nativeEvent.pageX || NaN,
    y: event?.nativeEvent.pageY || NaN,
  };
  const isSecondTap =
    press.pressedAt - lastPress.pressedAt < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_RADIUS;
  if (isSecondTap && controlId !== lastPress.controlId) return false;
  lastPress = press;
  return true;
}

/** Keeps a double tap on one control from also pressing the control that takes its position. */
export function useGuardedPress(onPress: PressableProps['onPress']) {
  const controlId = useId();
  return (event: GestureResponderEvent): void => {
    if (acceptPress(controlId, event)) onPress?.(event);
  };
}
