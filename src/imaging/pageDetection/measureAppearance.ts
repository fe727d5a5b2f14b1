import type { Point, Quad } from '@/domain/geometry';

import { getNearestPixel, type WorkingImage } from './createWorkingImage';
import type { QuadCandidate } from './findQuadCandidates';
import { createLine, interpolatePoints } from './line';
import { measureExcludedPrint, type PrintMark } from './printMarks';
import { getMean, saturateValue } from './statistics';

const SAMPLES_PER_SIDE = 16;

/** Pixels are read at once and twice this distance on both sides of an edge, clear of its blur. */
const SAMPLE_DISTANCE = 2;

const PAPER_GRID_POSITIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** Print only darkens a page, so an upper quantile of its luminance is the paper. */
const PAPER_QUANTILE = 0.75;

// Differences are relative to the luminance, which makes them independent of exposure and shadows.
const HALF_COLOUR_DIFFERENCE = 0.06;
const HALF_BRIGHTNESS_DIFFERENCE = 0.25;
/** Added to the luminance so that noise in black areas is not a large relative difference. */
const NOISE_FLOOR = 8;

function getColourDifference({ planes }: WorkingImage, firstPixel: number, secondPixel: number): number {
  'worklet';
  let difference = 0;
  for (let index = 0; index < planes.length; index++) {
    difference = Math.max(difference, Math.abs(planes[index][firstPixel] - planes[index][secondPixel]));
  }
  const luminance = Math.max(planes[0][firstPixel], planes[0][secondPixel]);
  return saturateValue(difference, HALF_COLOUR_DIFFERENCE * (luminance + NOISE_FLOOR));
}

function estimatePaperLuminance(corners: Quad, image: WorkingImage): number {
  'worklet';
  const samples: number[] = [];
  for (const row of PAPER_GRID_POSITIONS) {
    const start = interpolatePoints(corners[0], corners[3], row);
    const end = interpolatePoints(corners[1], corners[2], row);
    for (const column of PAPER_GRID_POSITIONS) {
      const { x, y } = interpolatePoints(start, end, column);
      samples.push(image.planes[0][getNearestPixel(image, x, y)]);
    }
  }
  return new Uint8Array(samples).sort()[Math.floor(PAPER_QUANTILE * samples.length)];
}

function sampleSide(start: Point, end: Point, image: WorkingImage, paperLuminance: number) {
  'worklet';
  const luminance = image.planes[0];
  const { directionX, directionY } = createLine(start, end);
  const inwardX = -directionY * SAMPLE_DISTANCE;
  const inwardY = directionX * SAMPLE_DISTANCE;
  let contrast = 0;
  let outerBrightness = 0;
  let innerVariation = 0;
  let outerVariation = 0;
  let previousInner = 0;
  let previousOuter = 0;
  for (let sample = 0; sample < SAMPLES_PER_SIDE; sample++) {
    const { x, y } = interpolatePoints(start, end, (sample + 1) / (SAMPLES_PER_SIDE + 1));
    const nearInner = getNearestPixel(image, x + inwardX, y + inwardY);
    const farInner = getNearestPixel(image, x + 2 * inwardX, y + 2 * inwardY);
    const nearOuter = getNearestPixel(image, x - inwardX, y - inwardY);
    const farOuter = getNearestPixel(image, x - 2 * inwardX, y - 2 * inwardY);
    // The brighter of two pixels skips thin print and the page's own shadow.
    const inner = luminance[nearInner] > luminance[farInner] ? nearInner : farInner;
    const outer = luminance[nearOuter] > luminance[farOuter] ? nearOuter : farOuter;
    contrast += getColourDifference(image, inner, outer);
    outerBrightness += saturateValue(
      luminance[outer] - paperLuminance,
      HALF_BRIGHTNESS_DIFFERENCE * (paperLuminance + NOISE_FLOOR),
    );
    if (sample > 0) {
      innerVariation += getColourDifference(image, nearInner, previousInner);
      outerVariation += getColourDifference(image, farOuter, previousOuter);
    }
    previousInner = nearInner;
    previousOuter = farOuter;
  }
  return { contrast, outerBrightness, innerVariation, outerVariation };
}

/** Compares the pixels just inside and just outside the visible sides of a candidate. */
export function measureAppearance(
  { corners, sides }: QuadCandidate,
  image: WorkingImage,
  marks: PrintMark[],
) {
  'worklet';
  const paperLuminance = estimatePaperLuminance(corners, image);
  const totals = corners.flatMap((corner, index) =>
    sides[index].line.isBorder ? [] : [sampleSide(corner, corners[(index + 1) % 4], image, paperLuminance)],
  );
  const getSideMeans = (name: keyof (typeof totals)[number]) =>
    totals.map((total) => total[name] / SAMPLES_PER_SIDE);
  const contrasts = getSideMeans('contrast');
  const innerVariations = getSideMeans('innerVariation');
  const outerVariations = getSideMeans('outerVariation');
  // One wrong side spoils the crop, so the worst side counts as much as the mean.
  return {
    contrast: (getMean(contrasts) + Math.min(...contrasts)) / 2,
    marginVariation: (getMean(innerVariations) + Math.max(...innerVariations)) / 2,
    backgroundMismatch: Math.max(...outerVariations) - Math.min(...outerVariations),
    backgroundBrightness: Math.max(...getSideMeans('outerBrightness')),
    excludedPrint: measureExcludedPrint(corners, marks, paperLuminance),
  };
}
