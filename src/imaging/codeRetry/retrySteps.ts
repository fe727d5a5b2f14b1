import type { BarStep } from './redrawBars';
import type { TransformStep } from './transformRegion';

export type RetryStep = { transform: TransformStep } | { bars: BarStep; areaIndex?: number };

const FINE_BARS = {
  bandHeight: 4,
  sharpenSigma: 0.0017,
  sharpenAmount: 4,
  lightingSigma: 0.09,
  clipLevel: 0.7,
};
const SOFT_BARS = { ...FINE_BARS, sharpenSigma: 0.0026, sharpenAmount: 1.5 };

export const RETRY_STEPS: RetryStep[] = [
  { bars: FINE_BARS },
  { bars: SOFT_BARS },
  { bars: { ...FINE_BARS, isInverted: true } },
  { bars: { ...SOFT_BARS, isInverted: true } },
];
