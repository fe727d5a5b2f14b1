import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';

/** Leaves room for a field's error text between the field and the keyboard. */
const KEYBOARD_OFFSET = 64;

/** Browsers scroll a focused field into view themselves, and the keyboard controller has no events there. */
const ScreenScrollView = Platform.OS === 'web' ? ScrollView : KeyboardAwareScrollView;

interface ScreenProps {
  header?: ReactNode;
  /** Puts the content in a keyboard-aware scroll view. Otherwise the content adds its own bottom padding. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
}

export function Screen({ header, isScrollable, hasTabBar, children }: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { insets, horizontalPadding: paddingHorizontal, bottomPadding, tabBarClearance } = useScreenLayout();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.md }]}>
      {header && <View style={[styles.header, { paddingHorizontal }]}>{header}</View>}
      {isScrollable ? (
        <ScreenScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingHorizontal, paddingBottom: hasTabBar ? tabBarClearance : bottomPadding },
          ]}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={[styles.content, { paddingHorizontal }]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: SPACING.md },
  content: { flex: 1, gap: SPACING.md },
  scrollContent: { flexGrow: 1, gap: SPACING.md },
}));
