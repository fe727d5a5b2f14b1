import type { AdProvider } from '@/platform/ads/types';
import { runWithSystemUi } from '@/services/systemUi';
import { registerOverlay } from '@/store/overlayStore';

const PRESENTATION_TIMEOUT_MS = 2000;
const OVERLAY_ID = 'interstitial';

/**
 * Shows the loaded interstitial, and settles when it is gone. It counts as an overlay meanwhile, which pauses
 * scanning and input, and as system UI, so that its own trip through the background shows no other ad.
 */
export function presentInterstitial(adProvider: AdProvider, onShown: () => void): Promise<void> {
  return runWithSystemUi(async () => {
    const unregisterOverlay = registerOverlay(OVERLAY_ID);
    // A provider that never answers must not leave the app paused.
    const timer = setTimeout(unregisterOverlay, PRESENTATION_TIMEOUT_MS);
    try {
      const { closed } = await adProvider.showInterstitial();
      clearTimeout(timer);
      // The timeout may have ended the pause already.
      unregisterOverlay();
      registerOverlay(OVERLAY_ID);
      onShown();
      await closed;
    } finally {
      clearTimeout(timer);
      unregisterOverlay();
    }
  });
}
