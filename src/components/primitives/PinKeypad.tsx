import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface PinKeypadProps {
  isCompact: boolean;
  isDisabled: boolean;
  leadingAction?: KeypadAction;
  trailingAction: KeypadAction;
  onDigit(digit: string): void;
}

export function PinKeypad({ isCompact, isDisabled, leadingAction, trailingAction, onDigit }: PinKeypadProps) {
  const styles = useStyles();
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const rowStyle = [styles.row, { gap, height: isCompact ? 52 : 64 }];
  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
      pressedStyle={styles.pressed}
    >
      <Text variant="title" maxFontSizeMultiplier={1.3} selectable={false}>
        {digit}
      </Text>
    </Touchable>
  );
  const renderAction = ({ icon, label, onPress }: KeypadAction) => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.key}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
  return (
    <View style={[styles.keypad, { gap }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {leadingAction ? renderAction(leadingAction) : <View style={styles.key} />}
        {renderDigit('0')}
        {renderAction(trailingAction)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { width: '100%', maxWidth: 324 },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.border },
}));
