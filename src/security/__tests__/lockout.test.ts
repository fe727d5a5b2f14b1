import fc from 'fast-check';

import { addFailedAttempt, advanceLockout, getRemainingLockoutMs, NO_LOCKOUT } from '../lockout';

const LOCKOUT_MS = 300_000;
const START = { epochMs: Date.UTC(2027, 0, 5), realtimeMs: 900_000 };
const lockout = addFailedAttempt({ ...NO_LOCKOUT, failedAttempts: 4 }, START);
const wallClock = fc.integer().map((offsetMs) => START.epochMs + offsetMs);

test('neither the wall clock nor a reboot shortens a lockout', () => {
  const property = fc.property(
    fc.nat(LOCKOUT_MS - 1),
    wallClock,
    fc.boolean(),
    (elapsedMs, epochMs, hasRebooted) => {
      const clock = { epochMs, realtimeMs: (hasRebooted ? 0 : START.realtimeMs) + elapsedMs };
      const remainingMs = getRemainingLockoutMs(advanceLockout(lockout, clock), clock);
      expect(remainingMs).toBeGreaterThanOrEqual(hasRebooted ? LOCKOUT_MS : LOCKOUT_MS - elapsedMs);
      expect(remainingMs).toBeLessThanOrEqual(LOCKOUT_MS);
    },
  );
  fc.assert(property, { seed: 8 });
});

test.each([
  ['is correct', LOCKOUT_MS],
  ['was set back by a day', -86_400_000],
])('a lockout ends after five minutes when the wall clock %s', (_, offsetMs) => {
  const clock = { epochMs: START.epochMs + offsetMs, realtimeMs: START.realtimeMs + LOCKOUT_MS };
  expect(advanceLockout(lockout, clock)).toEqual(NO_LOCKOUT);
});
