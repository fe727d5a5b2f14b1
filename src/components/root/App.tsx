import '@/i18n';

import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { AppServices, Services } from '@/platform/services';
import { startApp, type StartupResult } from '@/services/startup/startApp';

import { RecoveryScreen } from './RecoveryScreen';
import { routeContext } from './routeContext';

// The splash screen stays until the stored theme is known, so that the wrong theme never flashes.
void preventAutoHideAsync();

/** A constant element, because ExpoRoot mounts every route again when it re-renders. */
const ROUTER = <ExpoRoot context={routeContext} />;

interface AppProps {
  services: Services;
  onReady?(services: AppServices): void;
}

export function App({ services, onReady }: AppProps) {
  const [startup, setStartup] = useState<StartupResult | null>(null);
  const runStartup = useCallback(() => void startApp(services).then(setStartup), [services]);

  useEffect(runStartup, [runStartup]);
  useEffect(() => {
    if (startup) hideSplashScreen();
    if (startup?.status === 'ready') onReady?.(startup.services);
  }, [startup, onReady]);

  if (!startup) return null;
  return (
    <ThemeProvider>
      {startup.status === 'ready' ? (
        <ServicesContext value={startup.services}>{ROUTER}</ServicesContext>
      ) : (
        <RecoveryScreen cause={startup.status} onRetry={runStartup} />
      )}
    </ThemeProvider>
  );
}
