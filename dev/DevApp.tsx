import { redirectSystemPath } from '@/app/+native-intent';
import { App } from '@/components/root/App';
import type { AppServices, Services } from '@/platform/services';
import { useCallback, useEffect, useState } from 'react';

import { FakeInterstitial } from './ads/FakeInterstitial';
import { createDevServices } from './createDevServices';
import { exposeDevControls } from './devControls';
import { PreviewFrame } from './panel/PreviewFrame';

const pendingServices = createDevServices();

export function DevApp() {
  const [services, setServices] = useState<Services | null>(null);
  const [appServices, setAppServices] = useState<AppServices | null>(null);

  useEffect(() => void pendingServices.then(setServices), []);

  const handleReady = useCallback((readyServices: AppServices) => {
    exposeDevControls({ services: readyServices, redirectSystemPath });
    setAppServices(readyServices);
  }, []);

  return (
    <PreviewFrame services={appServices}>
      {services && <App services={services} onReady={handleReady} />}
      <FakeInterstitial />
    </PreviewFrame>
  );
}
