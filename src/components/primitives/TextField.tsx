import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { RevealButton } from './RevealButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Masks the text and adds a reveal button. */
  isSecret?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  isSecret,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, typography, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // iOS misaligns single-line input text that has a line height.
  const { lineHeight, ...font } = typography.body;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="sectionLabel" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...(isSecret && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[font, styles.input, inputProps.multiline && [styles.multiline, { lineHeight }]]}
        />
        {isSecret && <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />}
        {trailing}
      </View>
      {error ? (
        <LiveText role="alert" variant="bodySmall" color="errorText">
          {error}
        </LiveText>
      ) : (
        !!hint && (
          <Text variant="bodySmall" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText, boxShadow: `inset 0 0 0 1px ${colors.primaryText}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  icon: { marginLeft: 14, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
