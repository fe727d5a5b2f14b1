import type { Size } from '@/domain/geometry';

import { dilateGrid, erodeGrid, sampleCells, type Grid } from './cellGrid';
import { fillGaps } from './fillGaps';
import { findPaperCells } from './findPaperCells';

/** The size at which `estimateLighting` expects the page, so that every output size gets the same result. */
export const LIGHTING_LONG_SIDE = 720;

/** In cells. Marks up to about 6 mm wide on A4 count as strokes. */
const STROKE_RADIUS = 2;
/** Limits the brightening of a page without bare paper, whose light is taken as uniform. */
const MIN_UNIFORM_BRIGHTNESS = 170;
/** Where the B&W threshold lies between the darkest nearby ink (0) and its background (1). */
const THRESHOLD_POSITION = 0.45;
/** A mark must be this much darker than its background to turn black: a fraction plus a noise margin. */
const MIN_INK_CONTRAST = 0.085;
const NOISE_MARGIN = 5;
/** A filled area darker than this fraction of the paper turns black as a whole. */
const SOLID_BLACK_RATIO = 0.5;

export interface Lighting extends Size {
  /** RGBA per cell: the colour that bare paper has, or would have, there. */
  paperColors: Uint8Array;
  /** RGBA per cell, grey: the brightness that separates ink from its background. */
  thresholds: Uint8Array;
  /** The mean colour of the paper, scaled so that its largest channel is 1. */
  paperTint: number[];
  /** The brightness of the darker strokes as a fraction of the paper's. */
  inkLevel: number;
}

function getQuantile(histogram: Uint32Array, fraction: number): number {
  'worklet';
  let remainingCount = histogram.reduce((sum, count) => sum + count, 0) * fraction;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

function estimatePaperColors(background: Grid): Float32Array {
  'worklet';
  const { width, height, values } = background;
  const colors = new Float32Array(values.length * 4);
  const weights = findPaperCells(background);
  if (!weights) {
    const maxBrightness = values.reduce(
      (maximum, color) => Math.max(maximum, color >>> 24),
      MIN_UNIFORM_BRIGHTNESS,
    );
    return colors.fill(maxBrightness);
  }
  for (let cell = 0; cell < values.length; cell++) {
    const weight = weights[cell];
    colors[cell * 4] = ((values[cell] >> 16) & 255) * weight;
    colors[cell * 4 + 1] = ((values[cell] >> 8) & 255) * weight;
    colors[cell * 4 + 2] = (values[cell] & 255) * weight;
    colors[cell * 4 + 3] = weight;
  }
  fillGaps({ width, height, values: colors });
  return colors;
}

/** Measures the light on a cropped page from its RGBA pixels. */
export function estimateLighting(image: Size & { data: Uint8Array }): Lighting {
  'worklet';
  const { brightest, darkest } = sampleCells(image);
  // A morphological closing removes strokes and, unlike a blur, keeps the edges of shadows in place.
  const background = erodeGrid(dilateGrid(brightest, STROKE_RADIUS), STROKE_RADIUS);
  const colors = estimatePaperColors(background);
  const darkestInk = erodeGrid(darkest, 1).values;

  const paperColors = new Uint8Array(colors.length).fill(255);
  const thresholds = new Uint8Array(colors.length).fill(255);
  const channelSums = [1, 1, 1];
  const inkHistogram = new Uint32Array(85);
  const { max, min } = Math;
  for (let cell = 0, offset = 0; offset < colors.length; cell++, offset += 4) {
    const paperBrightness = (colors[offset] + colors[offset + 1] + colors[offset + 2]) / 3;
    const brightness = background.values[cell] >>> 24;
    const strokeThreshold = min(
      darkestInk[cell] + (brightness - darkestInk[cell]) * THRESHOLD_POSITION,
      brightness * (1 - MIN_INK_CONTRAST) - NOISE_MARGIN,
    );
    const threshold = max(1, strokeThreshold, paperBrightness * SOLID_BLACK_RATIO);
    for (let channel = 0; channel < 3; channel++) {
      paperColors[offset + channel] = max(1, colors[offset + channel]);
      thresholds[offset + channel] = threshold;
      channelSums[channel] += colors[offset + channel];
    }
    const inkPercentage = ((100 * darkest.values[cell]) / paperBrightness) | 0;
    const isOnPaper = brightness > paperBrightness * 0.9;
    if (isOnPaper && inkPercentage < inkHistogram.length) inkHistogram[inkPercentage]++;
  }
  return {
    width: background.width,
    height: background.height,
    paperColors,
    thresholds,
    paperTint: channelSums.map((sum) => sum / max(...channelSums)),
    inkLevel: getQuantile(inkHistogram, 0.1) / 100,
  };
}
