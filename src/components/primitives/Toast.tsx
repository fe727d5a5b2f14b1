import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Text } from './Text';

export function Toast({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Text variant="label" color="onPrimary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
}));
