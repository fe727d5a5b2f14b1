import { getInterstitialDecision } from '../getInterstitialDecision';

const ELIGIBLE_CONTEXT = {
  activationCause: 'background',
  pathname: '/scan',
  blockers: [],
  hasOverlay: false,
  isOnline: true,
  isLoaded: true,
  now: Date.parse('2027-03-01T12:00:00Z'),
  lastInterstitialAt: null,
  monotonicElapsedMs: 0,
};

it.each([
  ['show', {}],
  ['show', { lastInterstitialAt: '2027-03-01T11:57:00.000Z' }],
  ['rateLimited', { lastInterstitialAt: '2027-03-01T11:57:00.001Z' }],
  ['rateLimited', { lastInterstitialAt: '2030-01-01T00:00:00Z', monotonicElapsedMs: 179_999 }],
  ['show', { lastInterstitialAt: '2030-01-01T00:00:00Z', monotonicElapsedMs: 180_000 }],
  ['coldStart', { activationCause: 'coldStart' }],
  ['systemUi', { activationCause: 'systemUi' }],
  ['externalLaunch', { activationCause: 'externalLaunch' }],
  ['batch', { blockers: ['batch'] }],
  ['vault', { blockers: ['vault'] }],
  ['adFreeRoute', { pathname: '/document' }],
  ['adFreeRoute', { pathname: '/vault/backup' }],
  ['adFreeRoute', { pathname: '/history/unlisted' }],
  ['overlay', { hasOverlay: true }],
  ['offline', { isOnline: false }],
  ['notLoaded', { isLoaded: false }],
])('returns %s for %j', (expectedDecision, overrides) => {
  expect(getInterstitialDecision({ ...ELIGIBLE_CONTEXT, ...overrides })).toBe(expectedDecision);
});
