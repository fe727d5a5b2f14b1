import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** An empty or error state, centred in the remaining space. `children` holds its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; message: string }>) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="textMuted" />
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
}));
