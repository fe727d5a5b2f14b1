import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ANIMATION = { duration: DURATION_MS.normal, easing: Easing.out(Easing.exp) };

export interface SheetPanelProps {
  title: string;
  titleLineLimit?: number;
  /** A small label above the title. */
  overline?: string;
  leading?: ReactNode;
  isBackdropDimmed?: boolean;
  /** When false, dragging and the backdrop do not close the sheet; its button and Back still call `onClose`. */
  isDismissible?: boolean;
  isClosing: boolean;
  onClose(): void;
  children: ReactNode;
}

export function SheetPanel({
  title,
  titleLineLimit = 2,
  overline,
  leading,
  isBackdropDimmed,
  isDismissible = true,
  isClosing,
  onClose,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { insets, horizontalPadding, bottomPadding } = useScreenLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
    else Keyboard.dismiss();
  }, [isClosing]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop isDimmed={isBackdropDimmed} onPress={isDismissible ? onClose : undefined} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACING.xl}
        enablePanDownToClose={isDismissible}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={isClosing ? undefined : onClose}
        handleComponent={null}
        backgroundComponent={null}
        // By default the library exposes the whole sheet as one adjustable element with an English name.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[styles.content, { paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding }]}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              {leading}
              <View style={styles.titles}>
                {!!overline && (
                  <Text variant="sectionLabel" color="textMuted">
                    {overline}
                  </Text>
                )}
                <Text role="heading" variant="headline" numberOfLines={titleLineLimit}>
                  {title}
                </Text>
              </View>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
}));
