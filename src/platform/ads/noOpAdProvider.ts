import type { AdProvider } from './types';

export const noOpAdProvider: AdProvider = {
  showBanner: () => Promise.resolve(null),
  loadInterstitial: () => Promise.resolve(false),
  showInterstitial: () => Promise.reject(new Error('No interstitial is loaded')),
};
