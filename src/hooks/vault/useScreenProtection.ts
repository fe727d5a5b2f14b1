import { useLayoutEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { acquireScreenProtection } from '@/services/vault/acquireScreenProtection';

/** Blocks screenshots and the app switcher preview while any caller passes true. */
export function useScreenProtection(isActive: boolean): void {
  const services = useServices();
  useLayoutEffect(() => (isActive ? acquireScreenProtection(services) : undefined), [isActive, services]);
}
