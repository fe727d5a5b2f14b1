import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { useScreenLayout } from '@/hooks/useScreenLayout';

export function Header({
  title,
  subtitle,
  leading,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string; leading?: ReactNode }>) {
  const { isNarrow } = useScreenLayout();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={leading || isNarrow ? 'headline' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
});
