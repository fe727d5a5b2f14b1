import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LockoutState } from '@/domain/vault';
import { advanceLockout, getRemainingLockoutMs } from '@/security/lockout';
import { refreshLockout } from '@/services/vault/unlockVault';
import { readClocks } from '@/services/vault/vaultConfig';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `lockout` ends, or 0. */
export function useLockoutSeconds(lockout: LockoutState): number {
  const services = useServices();
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () => {
    const clock = readClocks(services);
    return Math.ceil(getRemainingLockoutMs(advanceLockout(lockout, clock), clock) / 1000);
  });
  const isLockedOut = remainingSeconds > 0;
  // Each unlock attempt repeats this write and reports its failure.
  useEffect(() => void refreshLockout(services).catch(() => undefined), [services, isLockedOut]);
  return remainingSeconds;
}
