import { create } from 'zustand';

import type { BannerSlot, InterstitialBlocker } from '@/domain/ads/adPlacements';
import type { BannerAd } from '@/platform/ads/types';

interface AdConditions {
  pathname: string;
  isOnline: boolean;
  /** One entry per holder, so a reason can occur more than once. */
  blockers: InterstitialBlocker[];
}

/** The state of the app that decides which ads may load and show. */
export const useAdConditionStore = create<AdConditions>(() => ({
  pathname: '/',
  isOnline: false,
  blockers: [],
}));

export interface LoadedBanner extends BannerAd {
  /** Discards the banner and schedules another load. */
  reportFailure(): void;
}

/** The loaded banner of each slot that may show one now. */
export const useAdBannerStore = create<Partial<Record<BannerSlot, LoadedBanner | null>>>(() => ({}));
