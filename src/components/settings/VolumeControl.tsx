import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { MIN_SOUND_VOLUME } from '@/domain/settings';

const STEP_COUNT = Math.round(1 / MIN_SOUND_VOLUME);

/** A stepper, so that each step can be heard and no drag gesture is needed. */
export function VolumeControl({ value, onChange }: { value: number; onChange(value: number): void }) {
  const { t } = useTranslation();
  const step = Math.round(value * STEP_COUNT);
  const label = t('settings.volume', { percent: Math.round(value * 100) });
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('settings.quieter')}
        disabled={step <= 1}
        onPress={() => onChange((step - 1) / STEP_COUNT)}
      />
      <View style={styles.level}>
        <Text variant="label" color="textSecondary" align="center">
          {label}
        </Text>
        <ProgressBar progress={value} label={label} />
      </View>
      <IconButton
        icon="plus"
        label={t('settings.louder')}
        disabled={step >= STEP_COUNT}
        onPress={() => onChange((step + 1) / STEP_COUNT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  level: { flex: 1, gap: 6 },
});
