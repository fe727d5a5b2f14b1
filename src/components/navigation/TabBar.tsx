import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { MIN_TOUCH_TARGET, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const MAX_BAR_WIDTH = 480;

export const TAB_ICONS = {
  scan: 'material:line-scan',
  history: 'material:history',
  documents: 'file-text',
  generate: 'material:qrcode',
  vault: 'shield',
} as const satisfies Record<string, IconName>;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, isNarrow, tabBarMargin } = useScreenLayout();
  // On a narrow phone, tabs with short labels give room to those with long ones.
  const minTabWidth = isNarrow ? MIN_TOUCH_TARGET : '19%';
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: tabBarMargin, width: Math.min(width - 2 * SPACING.md, MAX_BAR_WIDTH) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        const selectTab = () => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, { minWidth: minTabWidth }, isSelected && styles.selectedTab]}
          >
            <Icon name={TAB_ICONS[name]} size={21} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 6,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: 22,
  },
  selectedTab: { backgroundColor: colors.primary },
  label: { fontSize: 11 },
}));
