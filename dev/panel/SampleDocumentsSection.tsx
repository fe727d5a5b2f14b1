import { Chip } from '@/components/primitives/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/store/messageStore';

import { PanelSection } from './PanelSection';
import { addSampleDocuments, SAMPLE_DOCUMENTS } from '../sampleData/addSampleDocuments';

export function SampleDocumentsSection() {
  const services = useServices();
  const addDocuments = async (documentCount: number) => {
    showToast('Adding sample documents…');
    await addSampleDocuments(services, documentCount);
    showToast('Sample documents added');
  };
  return (
    <PanelSection title="Sample documents">
      {[SAMPLE_DOCUMENTS.length, 50, 500].map((documentCount) => (
        <Chip
          key={documentCount}
          label={`Add ${documentCount}`}
          onPress={() => addDocuments(documentCount)}
        />
      ))}
    </PanelSection>
  );
}
