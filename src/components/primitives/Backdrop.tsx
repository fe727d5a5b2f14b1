import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useGuardedPress } from '@/hooks/useGuardedPress';

/** The area around a sheet or dialog. Assistive technology uses the overlay's own close button instead. */
export function Backdrop({ onPress, isDimmed = true }: { onPress?(): void; isDimmed?: boolean }) {
  const { colors } = useTheme();
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.scrim }]}
    />
  );
}
