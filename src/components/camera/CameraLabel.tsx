import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { CAMERA_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';

/** A hint or badge over the camera picture. */
export function CameraLabel({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={14} color="onPrimary" />}
      <Text variant="label" color="onPrimary" align="center" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.dialog,
    backgroundColor: CAMERA_COLORS.control,
  },
  text: { flexShrink: 1 },
});
