import { useLayoutEffect } from 'react';

import type { InterstitialBlocker } from '@/domain/ads/adPlacements';
import { blockInterstitial } from '@/services/ads/interstitialBlockers';

export function useInterstitialBlocker(reason: InterstitialBlocker, isActive: boolean): void {
  // A layout effect applies the block before the first frame of the blocking UI.
  useLayoutEffect(() => (isActive ? blockInterstitial(reason) : undefined), [reason, isActive]);
}
