import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { getTintBackground } from '@/constants/colors';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'button', isSelected = false, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  const leadingIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={14} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends across its parent's screen padding. */
export function ChipRow({
  label,
  role = 'group',
  children,
}: PropsWithChildren<{ label: string; role?: 'group' | 'radiogroup' }>) {
  const styles = useStyles();
  const { horizontalPadding } = useScreenLayout();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -horizontalPadding }]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: horizontalPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: getTintBackground(colors.primary) },
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.xs },
  rowContent: { gap: 6 },
}));
