import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { recoverDocuments } from '@/services/documents/recoverDocuments';

/** Leaves the first seconds after launch to the camera. */
const RECOVERY_DELAY_MS = 3000;

export function useDocumentRecovery(): void {
  const services = useServices();
  useEffect(() => {
    // A failed recovery loses nothing and runs again at the next launch.
    const timer = setTimeout(() => recoverDocuments(services).catch(() => undefined), RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);
}
