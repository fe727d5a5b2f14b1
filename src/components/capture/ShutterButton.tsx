import { useTranslation } from 'react-i18next';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type StoreApi, useStore } from 'zustand';

import { Touchable } from '@/components/primitives/Touchable';
import { CAMERA_COLORS } from '@/constants/colors';
import { DURATION_MS } from '@/constants/layout';
import type { LiveStatus } from '@/hooks/capture/usePageShutter';

const SIZE = 80;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const RING = { ...CENTER, r: 37.5, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const START_AT_TOP = { transform: [{ rotate: '-90deg' }] };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  statusStore: StoreApi<LiveStatus>;
  disabled: boolean;
  onPress(): void;
}

/** The manual shutter, whose ring shows the progress towards an automatic capture. */
export function ShutterButton({ statusStore, ...touchableProps }: ShutterButtonProps) {
  const { t } = useTranslation();
  const progress = useStore(statusStore, (status) => status.progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress), {
      duration: DURATION_MS.fast,
      easing: Easing.linear,
    }),
  }));
  return (
    <Touchable aria-label={t('capture.shutter')} {...touchableProps} style={START_AT_TOP}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CENTER} r={30} fill={CAMERA_COLORS.foreground} />
        <Circle {...RING} stroke={CAMERA_COLORS.foreground} strokeOpacity={0.4} />
        <AnimatedCircle
          {...RING}
          stroke={CAMERA_COLORS.confirmation}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </Touchable>
  );
}
