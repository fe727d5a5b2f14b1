import type { ActivationCause } from '@/domain/ads/getInterstitialDecision';
import type { AppStateSource } from '@/platform/appState';
import { hasExternalLaunch, hasOpenedSystemUi } from '@/services/systemUi';

/** The link that opened the app can arrive this long after the app becomes active. */
const SETTLE_DELAY_MS = 200;

interface Departure {
  /** `performance.now()` when the app stopped being active; null if it has never been active. */
  time: number | null;
  hasReachedBackground: boolean;
}

function getActivationCause({ time, hasReachedBackground }: Departure): ActivationCause {
  if (time === null) return 'coldStart';
  if (hasExternalLaunch(time)) return 'externalLaunch';
  if (hasOpenedSystemUi(time)) return 'systemUi';
  return hasReachedBackground ? 'background' : 'focusChange';
}

/**
 * Calls `onEligible` for each activation of the app that satisfies `isEligible` both immediately and after
 * `SETTLE_DELAY_MS`. Returns the function that unsubscribes.
 */
export function subscribeToActivations(
  appState: AppStateSource,
  isEligible: (cause: ActivationCause) => boolean,
  onEligible: () => void,
): () => void {
  let departure: Departure | null =
    appState.getStatus() === 'active' ? null : { time: null, hasReachedBackground: false };
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = appState.subscribe((status) => {
    clearTimeout(settleTimer);
    if (status !== 'active') {
      departure ??= { time: performance.now(), hasReachedBackground: false };
      departure.hasReachedBackground ||= status === 'background';
      return;
    }
    const endedDeparture = departure;
    if (!endedDeparture) return;
    // Android can resume the app for a moment between a chooser and its target, so `time` is kept until it settles.
    departure = { time: endedDeparture.time, hasReachedBackground: false };
    const wasEligible = isEligible(getActivationCause(endedDeparture));
    settleTimer = setTimeout(() => {
      departure = null;
      if (wasEligible && isEligible(getActivationCause(endedDeparture))) onEligible();
    }, SETTLE_DELAY_MS);
  });

  return () => {
    clearTimeout(settleTimer);
    unsubscribe();
  };
}
