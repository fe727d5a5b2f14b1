import { writeSetting } from '@/database/settingsRepository';
import { type AdPlacement, BANNER_SLOTS, type BannerSlot, getAdPlacements } from '@/domain/ads/adPlacements';
import { type ActivationCause, getInterstitialDecision } from '@/domain/ads/getInterstitialDecision';
import type { AdProvider } from '@/platform/ads/types';
import type { AppServices } from '@/platform/services';
import { type LoadedBanner, useAdBannerStore, useAdConditionStore } from '@/store/adStore';
import { useOverlayStore } from '@/store/overlayStore';
import { useSettingsStore } from '@/store/settingsStore';

import { AdLoader } from './AdLoader';
import { presentInterstitial } from './presentInterstitial';
import { subscribeToActivations } from './subscribeToActivations';

type AdDependencies = Pick<AppServices, 'adProvider' | 'appState' | 'database' | 'subscribeToConnectivity'>;

function isPlacementAllowed(placement: AdPlacement): boolean {
  const { pathname, blockers, isOnline } = useAdConditionStore.getState();
  return isOnline && getAdPlacements(pathname, blockers).includes(placement);
}

function createBannerSlot(adProvider: AdProvider, slot: BannerSlot) {
  // A vendor's view refreshes itself, so it must unmount when its tab is hidden, for example by the vault.
  const publishBanner = () =>
    useAdBannerStore.setState({ [slot]: isPlacementAllowed(slot) ? loader.ad : null });
  const loader: AdLoader<LoadedBanner> = new AdLoader(async () => {
    const banner = await adProvider.showBanner(slot);
    return banner && { Content: banner.Content, reportFailure: loader.reportFailure };
  }, publishBanner);
  return { slot, loader, publishBanner };
}

/** Makes every call to `adProvider`, following `useAdConditionStore`. Returns the function that stops it. */
export function startAds({ adProvider, appState, database, subscribeToConnectivity }: AdDependencies) {
  const bannerSlots = BANNER_SLOTS.map((slot) => createBannerSlot(adProvider, slot));
  const interstitialLoader = new AdLoader(async () => adProvider.loadInterstitial());
  let isPresenting = false;
  let intervalStartTime = performance.now();

  function updateLoader(loader: AdLoader<unknown>, placement: AdPlacement): void {
    if (!useAdConditionStore.getState().isOnline) return loader.resetState();
    loader.setEnabled(!isPresenting && appState.getStatus() === 'active' && isPlacementAllowed(placement));
  }

  function updateLoaders(): void {
    for (const { slot, loader, publishBanner } of bannerSlots) {
      updateLoader(loader, slot);
      publishBanner();
    }
    updateLoader(interstitialLoader, 'interstitial');
  }

  function canShowInterstitial(activationCause: ActivationCause): boolean {
    const decision = getInterstitialDecision({
      ...useAdConditionStore.getState(),
      activationCause,
      hasOverlay: useOverlayStore.getState().overlayIds.length > 0,
      isLoaded: !!interstitialLoader.ad,
      now: Date.now(),
      lastInterstitialAt: useSettingsStore.getState().lastInterstitialAt,
      monotonicElapsedMs: performance.now() - intervalStartTime,
    });
    return decision === 'show';
  }

  function recordImpression(): void {
    const lastInterstitialAt = new Date().toISOString();
    intervalStartTime = performance.now();
    interstitialLoader.resetState();
    useSettingsStore.setState({ lastInterstitialAt });
    // Ads show no error. After a failed write, the value in the store still limits this process.
    writeSetting(database, 'lastInterstitialAt', lastInterstitialAt).catch(() => undefined);
  }

  async function showInterstitial(): Promise<void> {
    isPresenting = true;
    await presentInterstitial(adProvider, recordImpression).catch(interstitialLoader.reportFailure);
    isPresenting = false;
    updateLoaders();
  }

  const unsubscribeFunctions = [
    useAdConditionStore.subscribe(updateLoaders),
    appState.subscribe(updateLoaders),
    subscribeToActivations(appState, canShowInterstitial, showInterstitial),
    subscribeToConnectivity((isOnline) => useAdConditionStore.setState({ isOnline })),
  ];
  return () => {
    // Going offline discards every ad and cancels every timer.
    useAdConditionStore.setState({ isOnline: false });
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
