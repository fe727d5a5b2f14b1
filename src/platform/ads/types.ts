import type { ComponentType } from 'react';

import type { BannerSlot } from '@/domain/ads/adPlacements';

export interface BannerAd {
  /** Draws the loaded ad. It is mounted only while its slot is on screen, and can be mounted again. */
  Content: ComponentType;
}

/** The adapter of an ad vendor. No method receives a scanned value or any other user data. */
export interface AdProvider {
  /** Resolves when a banner for `slot` has loaded, or to null when there is none. */
  showBanner(slot: BannerSlot): Promise<BannerAd | null>;
  /** Resolves to whether an interstitial has loaded. */
  loadInterstitial(): Promise<boolean>;
  /**
   * Presents the loaded interstitial at once, or rejects; it never waits for a load. Resolves when the ad is on
   * screen, and `closed` settles when it is gone.
   */
  showInterstitial(): Promise<{ closed: Promise<void> }>;
}

export interface AdServices {
  adProvider: AdProvider;
  /** Calls `listener` with the current state and each change. Returns the function that removes it. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
