import { View } from 'react-native';

import { CAMERA_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isOverCamera = false,
}: SelectionProps<Value> & { isOverCamera?: boolean }) {
  const styles = useStyles();
  const minWidth = `${60 / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOverCamera && styles.cameraTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { minWidth }]}
          >
            <View
              style={[styles.segment, isSelected && (isOverCamera ? styles.cameraSelected : styles.selected)]}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
                style={isOverCamera && isSelected && styles.cameraSelectedLabel}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  cameraTrack: { borderRadius: RADIUS.pill, backgroundColor: CAMERA_COLORS.control },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  selected: { borderRadius: 8, backgroundColor: colors.primary },
  cameraSelected: { borderRadius: RADIUS.pill, backgroundColor: CAMERA_COLORS.foreground },
  cameraSelectedLabel: { color: CAMERA_COLORS.onForeground },
}));
