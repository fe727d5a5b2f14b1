import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { useServices } from '@/contexts/ServicesContext';
import { startBatch } from '@/services/batch/batchSession';
import { discardBatch } from '@/services/batch/endBatch';
import { useBatchStore, useIsBatchMode } from '@/store/batchStore';

const MODES = ['code', 'batch', 'document'] as const;

export function ModeSwitch() {
  const { t } = useTranslation();
  const services = useServices();
  const isBatchMode = useIsBatchMode();
  const selectMode = async (mode: (typeof MODES)[number]) => {
    if (mode === 'batch') return startBatch();
    await discardBatch(services);
    if (mode === 'document' && useBatchStore.getState().state === 'inactive') router.navigate('/document');
  };
  return (
    <View style={styles.container}>
      <SegmentedControl
        isOverCamera
        label={t('scanner.mode')}
        options={MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
        value={isBatchMode ? 'batch' : 'code'}
        onChange={selectMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center', minWidth: 278, maxWidth: '100%' } });
