import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { type StoreApi, useStore } from 'zustand';

import { CAMERA_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/layout';
import type { Quad, Size } from '@/domain/geometry';
import type { LiveStatus } from '@/hooks/capture/usePageShutter';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Maps normalised frame corners to the flat x, y list of a view that the frame covers. */
function mapToView(quad: Quad, frame: Size, view: Size): number[] {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  return quad.flatMap(({ x, y }) => [
    view.width / 2 + (x - 0.5) * frame.width * scale,
    view.height / 2 + (y - 0.5) * frame.height * scale,
  ]);
}

/** Interpolates to each new set of `coordinates`, which smooths detection jitter. */
function Outline({ coordinates }: { coordinates: number[] }) {
  const smoothedCoordinates = useSharedValue(coordinates);
  useEffect(() => {
    smoothedCoordinates.set(withTiming(coordinates, { duration: DURATION_MS.fast, easing: Easing.linear }));
  }, [coordinates, smoothedCoordinates]);
  const animatedProps = useAnimatedProps(() => ({ d: `M${smoothedCoordinates.get().join(' ')}Z` }));
  const color = CAMERA_COLORS.confirmation;
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={color}
      fillOpacity={0.16}
      stroke={color}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

export function EdgeOverlay({ statusStore }: { statusStore: StoreApi<LiveStatus> }) {
  const { quad, frameSize } = useStore(statusStore);
  const [viewSize, setViewSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {quad && viewSize && (
        <Svg width={viewSize.width} height={viewSize.height}>
          <Outline coordinates={mapToView(quad, frameSize, viewSize)} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
