import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { SOUND_TONES, VIBRATION_STRENGTHS } from '@/domain/settings';
import { useSettingControl } from '@/hooks/useSettingControl';
import { playFeedback } from '@/services/feedback/playFeedback';
import { useSetting } from '@/store/settingsStore';

import { SettingSwitchRow } from './SettingSwitchRow';
import { VolumeControl } from './VolumeControl';

const previewSound = () => playFeedback('scanSuccess', 'sound');
const previewVibration = () => playFeedback('scanSuccess', 'vibration');

export function FeedbackSection() {
  const { t } = useTranslation();
  const isSoundOn = useSetting('sound');
  const isVibrationOn = useSetting('vibration');
  const toneControl = useSettingControl('soundTone', previewSound);
  const volumeControl = useSettingControl('soundVolume', previewSound);
  const strengthControl = useSettingControl('vibrationStrength', previewVibration);
  return (
    <View>
      <SectionLabel>{t('settings.feedback')}</SectionLabel>
      <RowGroup>
        <View>
          <SettingSwitchRow settingKey="sound" icon="volume-2" tint={TINTS.teal} onApplied={previewSound} />
          {isSoundOn && (
            <View style={styles.choices}>
              <SegmentedControl
                {...toneControl}
                label={t('settings.tone')}
                options={SOUND_TONES.map((value) => ({ value, label: t(`settings.tones.${value}`) }))}
              />
              <VolumeControl {...volumeControl} />
            </View>
          )}
        </View>
        <View>
          <SettingSwitchRow
            settingKey="vibration"
            icon="material:vibrate"
            tint={TINTS.teal}
            onApplied={previewVibration}
          />
          {isVibrationOn && (
            <View style={styles.choices}>
              <SegmentedControl
                {...strengthControl}
                label={t('settings.strength')}
                options={VIBRATION_STRENGTHS.map((value) => ({
                  value,
                  label: t(`settings.strengths.${value}`),
                }))}
              />
            </View>
          )}
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.md, paddingHorizontal: 14, paddingBottom: 14 } });
