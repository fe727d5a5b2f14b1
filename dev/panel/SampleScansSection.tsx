import { randomUUID } from 'expo-crypto';

import { Chip } from '@/components/primitives/Chip';
import { useServices } from '@/contexts/ServicesContext';
import type { Database } from '@/database/types';
import { saveScans } from '@/services/history/scanWrites';
import { showToast } from '@/store/messageStore';

import { exposeDevControls } from '../devControls';
import { createSampleScans, SAMPLE_SCAN_COUNT } from '../sampleData/createSampleScans';

import { PanelSection } from './PanelSection';

function addSampleScans(database: Database, recordCount: number): Promise<void> {
  return saveScans(database, createSampleScans(recordCount, randomUUID));
}

exposeDevControls({ addSampleScans, saveScans });

export function SampleScansSection() {
  const { database } = useServices();
  return (
    <PanelSection title="Sample scans">
      {[SAMPLE_SCAN_COUNT, 10_000, 100_000].map((recordCount) => (
        <Chip
          key={recordCount}
          label={`Add ${recordCount.toLocaleString('en')}`}
          onPress={() => addSampleScans(database, recordCount).then(() => showToast('Sample scans added'))}
        />
      ))}
    </PanelSection>
  );
}
