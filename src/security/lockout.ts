import type { LockoutState } from '@/domain/vault';

export const MAX_PIN_ATTEMPTS = 5;
export const LOCKOUT_MS = 5 * 60_000;

export const NO_LOCKOUT: LockoutState = { failedAttempts: 0, lockedUntil: null, lockedUntilRealtime: null };

export interface ClockReading {
  epochMs: number;
  /** Milliseconds since boot. */
  realtimeMs: number;
}

function startLockout({ epochMs, realtimeMs }: ClockReading): LockoutState {
  return {
    failedAttempts: MAX_PIN_ATTEMPTS,
    lockedUntil: new Date(epochMs + LOCKOUT_MS).toISOString(),
    lockedUntilRealtime: Math.floor(realtimeMs) + LOCKOUT_MS,
  };
}

/** Counts one more failed attempt; the last allowed one starts the lockout. */
export function addFailedAttempt(state: LockoutState, clock: ClockReading): LockoutState {
  const failedAttempts = state.failedAttempts + 1;
  return failedAttempts < MAX_PIN_ATTEMPTS ? { ...NO_LOCKOUT, failedAttempts } : startLockout(clock);
}

/** A lockout lasts until both clocks pass its end. A wall clock set to before its start is ignored. */
export function getRemainingLockoutMs(state: LockoutState, clock: ClockReading): number {
  if (state.lockedUntil === null || state.lockedUntilRealtime === null) return 0;
  const wallClockMs = Date.parse(state.lockedUntil) - clock.epochMs;
  return Math.max(
    0,
    state.lockedUntilRealtime - clock.realtimeMs,
    wallClockMs <= LOCKOUT_MS ? wallClockMs : 0,
  );
}

/** Clears an expired lockout and restarts one that a reboot interrupted. Otherwise returns `state` itself. */
export function advanceLockout(state: LockoutState, clock: ClockReading): LockoutState {
  if (state.lockedUntil === null) return state;
  const remainingMs = getRemainingLockoutMs(state, clock);
  if (remainingMs > LOCKOUT_MS) return startLockout(clock);
  return remainingMs === 0 ? NO_LOCKOUT : state;
}
