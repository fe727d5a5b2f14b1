import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'pressedStyle'> {
  title: string;
  subtitle?: string;
  /** Truncates the title and subtitle to one line each; for user content. */
  isSingleLine?: boolean;
  isDestructive?: boolean;
  leading?: ReactNode;
  /** Non-interactive content inside the pressable area. */
  trailing?: ReactNode;
  /** A control beside the pressable area. */
  action?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  isSingleLine,
  isDestructive,
  leading,
  trailing,
  action,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const numberOfLines = isSingleLine ? 1 : undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'errorText' : 'text'} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="bodySmall" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content} pressedStyle={styles.pressed}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  texts: { flex: 1 },
  action: { marginRight: SPACING.xs },
}));
