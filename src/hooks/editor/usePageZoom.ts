import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/layout';
import type { Point, Size } from '@/domain/geometry';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 56;
const TIMING = { duration: DURATION_MS.normal };
const FITTED = { x: 0, y: 0, scale: 1 };

type Zoom = typeof FITTED;

/** Keeps the page's edges from moving inside the viewport. */
function constrainZoom({ x, y, scale }: Zoom, page: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (page.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (page.height * scale - viewport.height) / 2);
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Changes the scale while the page stays fixed under `focus`, a point in the viewport. */
function scaleAround(zoom: Zoom, targetScale: number, focus: Point, page: Size, viewport: Size): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const factor = scale / zoom.scale;
  const x = (focus.x - viewport.width / 2) * (1 - factor) + zoom.x * factor;
  const y = (focus.y - viewport.height / 2) * (1 - factor) + zoom.y * factor;
  return constrainZoom({ x, y, scale }, page, viewport);
}

/**
 * Pinch, double tap and pan for a page centred in `viewport`. While it is fitted, a swipe calls `onSwipe`.
 * A change of `resetKey` fits it again.
 */
export function usePageZoom(
  page: Size,
  viewport: Size,
  resetKey: string,
  onSwipe: (pageOffset: number) => void,
) {
  const zoom = useSharedValue({ ...FITTED });
  const [isZoomed, setIsZoomed] = useState(false);
  const [knownResetKey, setKnownResetKey] = useState(resetKey);
  if (knownResetKey !== resetKey) {
    setKnownResetKey(resetKey);
    setIsZoomed(false);
  }
  useEffect(() => zoom.set({ ...FITTED }), [zoom, resetKey]);

  const toggleZoomAt = (focus: Point) => {
    'worklet';
    const target = isZoomed ? FITTED : scaleAround(FITTED, STEP_SCALE, focus, page, viewport);
    zoom.set(withTiming(target, TIMING));
    scheduleOnRN(setIsZoomed, !isZoomed);
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleAround(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, page, viewport),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      const isSwipe = scale === 1 && !isZoomed;
      zoom.set(
        isSwipe
          ? { x: x + changeX, y, scale }
          : constrainZoom({ x: x + changeX, y: y + changeY, scale }, page, viewport),
      );
    })
    .onEnd(() => {
      const { x, scale } = zoom.get();
      if (scale > 1) return;
      if (Math.abs(x) > MIN_SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(x));
      zoom.set(withTiming(FITTED, TIMING));
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(toggleZoomAt);

  return {
    isZoomed,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    toggleZoom: () => toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
    zoomStyle: useAnimatedStyle(() => {
      const { x, y, scale } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
