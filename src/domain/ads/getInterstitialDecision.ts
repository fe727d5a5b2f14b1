import { getAdPlacements, type InterstitialBlocker } from './adPlacements';

const INTERSTITIAL_INTERVAL_MS = 3 * 60 * 1000;

/** Why the app became active. Only `background` means that the user left and came back unprompted. */
export type ActivationCause = 'background' | 'coldStart' | 'focusChange' | 'systemUi' | 'externalLaunch';

interface InterstitialContext {
  activationCause: ActivationCause;
  pathname: string;
  blockers: readonly InterstitialBlocker[];
  hasOverlay: boolean;
  isOnline: boolean;
  isLoaded: boolean;
  /** Wall-clock milliseconds since the epoch. */
  now: number;
  lastInterstitialAt: string | null;
  /** Monotonic time since the last interstitial of this process, or else since its launch. */
  monotonicElapsedMs: number;
}

type InterstitialDecision =
  | 'show'
  | Exclude<ActivationCause, 'background'>
  | InterstitialBlocker
  | 'adFreeRoute'
  | 'overlay'
  | 'rateLimited'
  | 'offline'
  | 'notLoaded';

/** After a clock is set back both intervals are lower bounds of the real one, so the greater one applies. */
function isRateLimited({ now, lastInterstitialAt, monotonicElapsedMs }: InterstitialContext): boolean {
  if (lastInterstitialAt === null) return false;
  return Math.max(now - Date.parse(lastInterstitialAt), monotonicElapsedMs) < INTERSTITIAL_INTERVAL_MS;
}

/** Returns `show`, or the first reason not to. */
export function getInterstitialDecision(context: InterstitialContext): InterstitialDecision {
  const { activationCause, pathname, blockers } = context;
  if (activationCause !== 'background') return activationCause;
  if (blockers.length > 0) return blockers[0];
  if (!getAdPlacements(pathname, blockers).includes('interstitial')) return 'adFreeRoute';
  if (context.hasOverlay) return 'overlay';
  if (isRateLimited(context)) return 'rateLimited';
  if (!context.isOnline) return 'offline';
  return context.isLoaded ? 'show' : 'notLoaded';
}
