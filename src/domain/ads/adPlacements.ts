export const BANNER_SLOTS = ['result', 'history', 'documents'] as const;
export type BannerSlot = (typeof BANNER_SLOTS)[number];

export type AdPlacement = BannerSlot | 'interstitial';

/** `vault` is the vault's lock shown above another route. */
export type InterstitialBlocker = 'resultSheet' | 'batch' | 'export' | 'vault';

/** A route that is not listed has no ads, and the provider is not called while it is on screen. */
const PLACEMENTS_BY_PATHNAME: Record<string, readonly AdPlacement[] | undefined> = {
  '/scan': ['result', 'interstitial'],
  '/history': ['history', 'result', 'interstitial'],
  '/documents': ['documents', 'interstitial'],
  '/generate': ['interstitial'],
};

export function getAdPlacements(
  pathname: string,
  blockers: readonly InterstitialBlocker[],
): readonly AdPlacement[] {
  return blockers.includes('vault') ? [] : (PLACEMENTS_BY_PATHNAME[pathname] ?? []);
}
