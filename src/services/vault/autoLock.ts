import type { AppServices } from '@/platform/services';
import { lockVault, useVaultStore } from '@/store/vaultStore';

/** Android's biometric prompt can succeed before the app is reported as active again. */
const UNLOCK_GRACE_MS = 1000;

/**
 * Locks the vault `autoLockSeconds` after the user leaves it or the app. Timers stop in the background, so the
 * elapsed time is also checked on every change. The returned function stops monitoring and locks.
 */
export function startAutoLock({
  appState,
  getElapsedRealtime,
}: Pick<AppServices, 'appState' | 'getElapsedRealtime'>): () => void {
  let departureMs: number | null = null;
  let wasUnlocked = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDeadline(): void {
    clearTimeout(timer);
    const { session, config, visibleScreenCount } = useVaultStore.getState();
    if (!session || !config) {
      departureMs = null;
      wasUnlocked = false;
      return;
    }
    const isAway = visibleScreenCount === 0 || appState.getStatus() === 'background';
    if (isAway) departureMs ??= getElapsedRealtime() + (wasUnlocked ? 0 : UNLOCK_GRACE_MS);
    wasUnlocked = true;
    if (departureMs === null) return;
    const remainingMs = departureMs + config.autoLockSeconds * 1000 - getElapsedRealtime();
    if (remainingMs <= 0) lockVault('automatic');
    else if (isAway) timer = setTimeout(checkDeadline, remainingMs);
    else departureMs = null;
  }

  const unsubscribeFromStore = useVaultStore.subscribe(checkDeadline);
  const unsubscribeFromAppState = appState.subscribe(checkDeadline);
  return () => {
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromAppState();
    lockVault('automatic');
  };
}
