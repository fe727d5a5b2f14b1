import type { BarStep } from './redrawBars';
import type { DetailFilter, TransformStep } from './transformRegion';

/** `faint` is the best area of parallel edges once noise and uneven lighting are removed. */
export type BarAreaName = 'best' | 'second' | 'faint';

/** A transform with an `area` rotates the region so that the bars of that area are vertical. */
export type RetryStep =
  { transform: TransformStep; area?: BarAreaName } | { bars: BarStep; area: BarAreaName };

const SMALL_BARS: BarStep = {
  bandHeight: 4,
  sharpenSigma: 0.0017,
  sharpenAmount: 4,
  lightingSigma: 0.09,
  clipLevel: 0.7,
};
const SOFT_BARS: BarStep = { ...SMALL_BARS, sharpenSigma: 0.0026, sharpenAmount: 1.5 };
const SHADED_BARS: BarStep = { ...SOFT_BARS, lightingSigma: 0.045 };
const BENT_BARS: BarStep = { ...SMALL_BARS, bandHeight: 2, lightingSigma: 0.15, clipLevel: 1 };
const BLURRED_BARS: BarStep = { ...SMALL_BARS, sharpenAmount: 12 };
const NOISY_BARS: BarStep = { ...SMALL_BARS, bandHeight: 16, clipLevel: 0.3 };

const SHARPEN: DetailFilter = { noiseSigma: 0, baseSigma: 1.5, gain: 2, baseWeight: 1 };
export const EVEN_CONTRAST: DetailFilter = { noiseSigma: 1, baseSigma: 16, gain: 5, baseWeight: 0 };

/** In descending order of additional images read per millisecond. */
export const RETRY_STEPS: RetryStep[] = [
  { area: 'best', bars: SMALL_BARS },
  { area: 'best', bars: SOFT_BARS },
  { area: 'best', bars: { ...SHADED_BARS, isInverted: true } },
  { area: 'best', bars: { ...BENT_BARS, isInverted: true } },
  { transform: { scale: 1.5, angle: Math.PI / 4 } },
  { area: 'best', bars: SHADED_BARS },
  { area: 'best', bars: BLURRED_BARS },
  { transform: { isInverted: true } },
  { area: 'best', bars: BENT_BARS },
  { area: 'best', transform: { scale: 2, filter: SHARPEN } },
  { area: 'best', bars: { ...BLURRED_BARS, lightingSigma: 0.045 } },
  { area: 'faint', bars: { ...SHADED_BARS, bandHeight: 8 } },
  { area: 'faint', bars: NOISY_BARS },
  { area: 'faint', bars: SOFT_BARS },
  { transform: { filter: EVEN_CONTRAST } },
  { area: 'best', bars: { ...NOISY_BARS, sharpenAmount: 12 } },
  { area: 'best', bars: { ...NOISY_BARS, sharpenSigma: 0.0026, sharpenAmount: 16 } },
  { area: 'best', bars: { ...SOFT_BARS, bandHeight: 2, sharpenAmount: 6, clipLevel: 0.5 } },
  { area: 'faint', bars: { ...NOISY_BARS, isInverted: true } },
  { area: 'faint', bars: { ...SHADED_BARS, bandHeight: 8, isInverted: true } },
  { area: 'second', bars: SHADED_BARS },
  { area: 'second', bars: SMALL_BARS },
  { transform: { scale: 1.5, filter: { ...SHARPEN, baseSigma: 2.5, gain: 4 } } },
  { transform: { scale: 3, filter: { ...SHARPEN, baseSigma: 1, gain: 3 } } },
  { transform: { scale: 1.5, angle: Math.PI / 8 } },
  { transform: { scale: 1.5, filter: { ...EVEN_CONTRAST, noiseSigma: 0 } } },
  { transform: { scale: 2, filter: SHARPEN, isInverted: true } },
  { transform: { scale: 0.5, filter: { ...EVEN_CONTRAST, noiseSigma: 2.5, baseSigma: 32 } } },
];
