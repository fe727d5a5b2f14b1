import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createDocument } from '@/services/documents/documents';
import { importPhotos } from '@/services/documents/importPhotos';

/** Creates a document from gallery photos and opens it, unless the user has moved to another screen. */
export function useDocumentImport() {
  const services = useServices();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);

  const importDocument = async () => {
    setIsImporting(true);
    const documentId = createDocument();
    const pageIds = await importPhotos(services, documentId);
    setIsImporting(false);
    if (pageIds.length > 0 && navigation.isFocused()) router.navigate(`/editor/${documentId}`);
  };
  return { isImporting, importDocument };
}
