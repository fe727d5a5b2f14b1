import { View } from 'react-native';

import { getTintBackground } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: 'neutral' | 'primary' }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="caption" color={tone === 'primary' ? 'primaryText' : 'textMuted'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 6 },
  neutral: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: getTintBackground(colors.primary) },
}));
