import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { LiveText } from '@/components/primitives/LiveText';
import { PinDots } from '@/components/primitives/PinDots';
import { type KeypadAction, PinKeypad } from '@/components/primitives/PinKeypad';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { PIN_LENGTH } from '@/domain/vault';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const MIN_REGULAR_HEIGHT = 700;

interface PinEntryProps {
  icon: IconName;
  title: string;
  message: string;
  /** Replaces `message` until the user types again. */
  error?: string;
  /** Replaces the dots and disables the keypad. */
  countdown?: string;
  keypadAction?: KeypadAction;
  footer?: ReactNode;
  /** Must not reject. The digits are cleared when it settles. */
  onComplete(pin: string): Promise<unknown>;
}

export function PinEntry({
  icon,
  title,
  message,
  error,
  countdown,
  keypadAction,
  footer,
  onComplete,
}: PinEntryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, insets } = useScreenLayout();
  const [pin, setPin] = useState('');
  const isCompact = height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
  const isInvalid = !!error && pin === '';

  const updatePin = (nextPin: string) => {
    if (pin.length === PIN_LENGTH) return;
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) void onComplete(nextPin).then(() => setPin(''));
  };

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IconTile
        icon={icon}
        tint={countdown ? colors.warning : colors.primaryText}
        size={isCompact ? 48 : 64}
      />
      <Text role="heading" variant={isCompact ? 'headline' : 'title'} align="center" style={styles.title}>
        {title}
      </Text>
      <LiveText
        role={isInvalid ? 'alert' : undefined}
        color={isInvalid ? 'errorText' : 'textMuted'}
        align="center"
        style={styles.message}
      >
        {isInvalid ? error : message}
      </LiveText>
      <View style={[styles.progress, !isCompact && styles.regularProgress]}>
        {countdown ? (
          <Text role="timer" variant="title" color="warningText" style={styles.countdown}>
            {countdown}
          </Text>
        ) : (
          <PinDots
            label={t('vault.pin.progress', { enteredCount: pin.length, length: PIN_LENGTH })}
            length={PIN_LENGTH}
            filledCount={pin.length}
            isInvalid={isInvalid}
          />
        )}
      </View>
      <PinKeypad
        isCompact={isCompact}
        isDisabled={!!countdown}
        leadingAction={keypadAction}
        trailingAction={{
          icon: 'delete',
          label: t('vault.pin.deleteDigit'),
          onPress: () => updatePin(pin.slice(0, -1)),
        }}
        onDigit={(digit) => updatePin(pin + digit)}
      />
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

// The minimum heights keep the keys in position when the message, the countdown or the footer changes.
const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.sm, marginBottom: 2 },
  message: { minHeight: 46, maxWidth: 324 },
  progress: { minHeight: 38, marginTop: -SPACING.sm, marginBottom: SPACING.sm, justifyContent: 'center' },
  regularProgress: { marginBottom: SPACING.xl },
  countdown: { fontVariant: ['tabular-nums'] },
  footer: { minHeight: 48, marginTop: SPACING.sm },
});
