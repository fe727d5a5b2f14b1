import type { InterstitialBlocker } from '@/domain/ads/adPlacements';
import { useAdConditionStore } from '@/store/adStore';

const reasonsByHandle = new Map<symbol, InterstitialBlocker>();

function publishBlockers(): void {
  useAdConditionStore.setState({ blockers: [...reasonsByHandle.values()] });
}

/** Blocks the interstitial until the returned function is called. `vault` also stops every provider call. */
export function blockInterstitial(reason: InterstitialBlocker): () => void {
  const handle = Symbol(reason);
  reasonsByHandle.set(handle, reason);
  publishBlockers();
  return () => {
    if (reasonsByHandle.delete(handle)) publishBlockers();
  };
}
