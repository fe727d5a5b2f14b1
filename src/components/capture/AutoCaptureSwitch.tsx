import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { CAMERA_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/layout';
import { useSettingControl } from '@/hooks/useSettingControl';

export function AutoCaptureSwitch() {
  const { t } = useTranslation();
  const { value: isOn, onChange } = useSettingControl('autoCapture');
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.pill}>
      <Text variant="label" color="onPrimary" align="center">
        {t(isOn ? 'capture.autoOn' : 'capture.autoOff')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
});
