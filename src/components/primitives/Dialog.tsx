import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** When false, a press on the backdrop does not close the dialog, which protects typed text. */
  isDismissible?: boolean;
  onClose(): void;
}

/** A centred dialog, open while it is mounted and its screen is focused. */
export function Dialog({
  title,
  message,
  isDismissible = true,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View entering={FadeIn.duration(DURATION_MS.fast)} style={StyleSheet.absoluteFill}>
        <Backdrop onPress={isDismissible ? onClose : undefined} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            style={styles.dialog}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.md, padding: 20 },
}));
