import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { startAds } from '@/services/ads/startAds';
import { useAdConditionStore } from '@/store/adStore';

export function useAdLifecycle(): void {
  const services = useServices();
  const pathname = usePathname();
  useLayoutEffect(() => useAdConditionStore.setState({ pathname }), [pathname]);
  useEffect(() => startAds(services), [services]);
}
