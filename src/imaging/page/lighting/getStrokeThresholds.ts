import { type CellGrids, dilateGrid, erodeGrid, type Grid, sampleCurvature } from './cellGrid';
import { getQuantile } from './getQuantile';

/** Where the threshold lies between the darkest nearby ink (0) and its background (1). */
const THRESHOLD_POSITION = 0.45;
/** A mark must be this much darker than its background to turn black: a fraction plus a noise margin. */
const MIN_INK_CONTRAST = 0.085;
const NOISE_MARGIN = 5;
/** Sharpness is a mark's curvature as a percentage of its contrast. Print in focus reaches this value. */
const MAX_SHARPNESS = 120;
/** A fraction of the page's median sharpness, so that a blurred photo keeps its text. */
const MIN_RELATIVE_SHARPNESS = 0.4;
/** A shadow's penumbra dims the paper beside it to less than this fraction of the paper further out. */
const MAX_PENUMBRA_BRIGHTNESS = 0.93;
/** In cells. */
const PENUMBRA_RADIUS = 3;

/** Returns per cell the brightness below which a pixel belongs to a stroke. */
export function getStrokeThresholds(cellGrids: CellGrids, background: Grid): Float32Array {
  'worklet';
  const darkestInk = erodeGrid(cellGrids.darkest, 1).values;
  const edgeCurvature = dilateGrid(sampleCurvature(cellGrids), 2).values;
  const thresholds = new Float32Array(darkestInk.length);
  const sharpness = new Uint8Array(darkestInk.length).fill(MAX_SHARPNESS);
  const sharpnessHistogram = new Uint32Array(MAX_SHARPNESS + 1);
  const { max, min } = Math;
  for (let cell = 0; cell < thresholds.length; cell++) {
    const brightness = background.values[cell] >>> 24;
    const contrast = brightness - darkestInk[cell];
    thresholds[cell] = min(
      darkestInk[cell] + contrast * THRESHOLD_POSITION,
      brightness * (1 - MIN_INK_CONTRAST) - NOISE_MARGIN,
    );
    if (thresholds[cell] + NOISE_MARGIN <= darkestInk[cell]) continue;
    sharpness[cell] = min(MAX_SHARPNESS, (100 * max(0, edgeCurvature[cell] - NOISE_MARGIN)) / contrast);
    if (thresholds[cell] > darkestInk[cell]) sharpnessHistogram[sharpness[cell]]++;
  }
  // A mark that is much more blurred than the print and has a penumbra is a narrow shadow.
  const minSharpness = getQuantile(sharpnessHistogram, 0.5) * MIN_RELATIVE_SHARPNESS;
  const surroundings = dilateGrid(background, PENUMBRA_RADIUS).values;
  for (let cell = 0; cell < thresholds.length; cell++) {
    if (
      sharpness[cell] < minSharpness &&
      background.values[cell] < surroundings[cell] * MAX_PENUMBRA_BRIGHTNESS
    )
      thresholds[cell] = darkestInk[cell] * (1 - MIN_INK_CONTRAST / 2);
  }
  return thresholds;
}
