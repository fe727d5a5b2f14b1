import { FakeAppState } from './FakeAppState';

/** Follows the real app state, and lets the dev panel simulate leaving and returning. */
export const devAppState = new FakeAppState();
