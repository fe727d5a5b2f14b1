import { devAppState } from '../devAppState';

const BACKGROUND_DURATION_MS = 400;

export function simulateLeaveAndReturn(): void {
  devAppState.setStatus('background');
  setTimeout(() => devAppState.setStatus('active'), BACKGROUND_DURATION_MS);
}
