import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { MenuRow, type MenuRowProps } from './MenuRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<MenuRowProps, 'title' | 'subtitle' | 'icon' | 'tint' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) }],
  }));
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
}));
