import { Chip } from '@/components/primitives/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { saveScans } from '@/services/history/scanWrites';
import { showToast } from '@/store/messageStore';
import { randomUUID } from 'expo-crypto';

import { PanelSection } from './PanelSection';
import { createSampleScans, SAMPLE_SCAN_COUNT } from '../sampleData/createSampleScans';

export function SampleScansSection() {
  const { database } = useServices();
  const addSampleScans = async (recordCount: number) => {
    await saveScans(database, createSampleScans(recordCount, randomUUID));
    showToast('Sample scans added');
  };
  return (
    <PanelSection title="Sample scans">
      {[SAMPLE_SCAN_COUNT, 10_000, 100_000].map((recordCount) => (
        <Chip
          key={recordCount}
          label={`Add ${recordCount.toLocaleString('en')}`}
          onPress={() => addSampleScans(recordCount)}
        />
      ))}
    </PanelSection>
  );
}
