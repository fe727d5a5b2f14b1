import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles, ThemeProvider } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Text } from './Text';

export function Snackbar({
  message,
  actionLabel,
  onAction,
}: {
  message: string;
  actionLabel?: string;
  onAction(): void;
}) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.snackbar}>
      <ThemeProvider scheme="dark">
        <Text style={styles.message}>{message}</Text>
        {!!actionLabel && (
          <Button variant="ghost" label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </ThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, padding: SPACING.md },
  action: { maxWidth: '50%' },
}));
