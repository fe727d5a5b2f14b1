import { useLayoutEffect } from 'react';

import { useInterstitialBlocker } from '@/hooks/ads/useInterstitialBlocker';
import { useVaultStore } from '@/store/vaultStore';

import { useScreenProtection } from './useScreenProtection';

/** Registers a visible vault screen: no screenshots, no ads, and no auto-lock while the app is in front. */
export function useVaultVisibility(isVisible: boolean): void {
  useScreenProtection(isVisible);
  useInterstitialBlocker('vault', isVisible);
  useLayoutEffect(() => {
    if (!isVisible) return;
    useVaultStore.setState((state) => ({ visibleScreenCount: state.visibleScreenCount + 1 }));
    return () =>
      useVaultStore.setState((state) => ({
        visibleScreenCount: state.visibleScreenCount - 1,
        shouldPromptBiometrics: true,
      }));
  }, [isVisible]);
}
