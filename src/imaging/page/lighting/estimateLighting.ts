import type { Size } from '@/domain/geometry';

import { dilateGrid, erodeGrid, sampleCells, type Grid } from './cellGrid';
import { fillGaps } from './fillGaps';
import { findPaperCells } from './findPaperCells';
import { getQuantile } from './getQuantile';
import { getStrokeThresholds } from './getStrokeThresholds';

/** The size at which `estimateLighting` expects the page, so that every output size gets the same result. */
export const LIGHTING_LONG_SIDE = 720;

/** In cells. Marks up to about 6 mm wide on A4 count as strokes. */
const STROKE_RADIUS = 2;
/** Limits the brightening of a page without bare paper, whose light is taken as uniform. */
const MIN_UNIFORM_BRIGHTNESS = 170;
/** A filled area darker than this fraction of the paper turns black as a whole. */
const SOLID_BLACK_RATIO = 0.5;

export interface Lighting extends Size {
  /** RGBA per cell: the colour that bare paper has, or would have, there. */
  paperColors: Uint8Array;
  /** As `paperColors`, but any area behind a sharp edge counts as print, even if it is a fold or a hard shadow. */
  getConservativePaperColors(): Uint8Array;
  /** RGBA per cell, grey: the brightness that separates ink from its background. */
  getThresholds(): Uint8Array;
  /** The mean colour of the paper, scaled so that its largest channel is 1. */
  paperTint: number[];
  /** The brightness of the darker strokes as a fraction of the paper's. */
  inkLevel: number;
}

/** Returns RGBA per cell, with no channel at zero. Without `weights`, the light is taken as uniform. */
function estimatePaperColors(background: Grid, weights: Float32Array | undefined): Uint8Array {
  'worklet';
  const { width, height, values } = background;
  const colors = new Float32Array(values.length * 4);
  const pixels = new Uint8Array(colors.length);
  if (!weights?.includes(1)) {
    const maxBrightness = values.reduce(
      (maximum, color) => Math.max(maximum, color >>> 24),
      MIN_UNIFORM_BRIGHTNESS,
    );
    colors.fill(maxBrightness);
  } else {
    for (let cell = 0; cell < values.length; cell++) {
      const weight = weights[cell];
      colors[cell * 4] = ((values[cell] >> 16) & 255) * weight;
      colors[cell * 4 + 1] = ((values[cell] >> 8) & 255) * weight;
      colors[cell * 4 + 2] = (values[cell] & 255) * weight;
      colors[cell * 4 + 3] = weight;
    }
    fillGaps({ width, height, values: colors });
  }
  for (let offset = 0; offset < pixels.length; offset += 4) {
    pixels[offset] = colors[offset] | 0 || 1;
    pixels[offset + 1] = colors[offset + 1] | 0 || 1;
    pixels[offset + 2] = colors[offset + 2] | 0 || 1;
    pixels[offset + 3] = 255;
  }
  return pixels;
}

function createThresholds(strokeThresholds: Float32Array, colors: Uint8Array): Uint8Array {
  'worklet';
  const thresholds = new Uint8Array(colors.length).fill(255);
  const { max } = Math;
  for (let cell = 0, offset = 0; offset < colors.length; cell++, offset += 4) {
    const paperBrightness = (colors[offset] + colors[offset + 1] + colors[offset + 2]) / 3;
    const threshold = max(1, strokeThresholds[cell], paperBrightness * SOLID_BLACK_RATIO);
    thresholds[offset] = thresholds[offset + 1] = thresholds[offset + 2] = threshold;
  }
  return thresholds;
}

/** Measures the light on a cropped page from its RGBA pixels. */
export function estimateLighting(image: Size & { data: Uint8Array }): Lighting {
  'worklet';
  const cellGrids = sampleCells(image);
  const { brightest, darkest } = cellGrids;
  // A morphological closing removes strokes and, unlike a blur, keeps the edges of shadows in place.
  const background = erodeGrid(dilateGrid(brightest, STROKE_RADIUS), STROKE_RADIUS);
  const paper = findPaperCells(background);
  const colors = estimatePaperColors(background, paper?.weights);

  const channelSums = [1, 1, 1];
  const inkHistogram = new Uint32Array(85);
  for (let cell = 0, offset = 0; offset < colors.length; cell++, offset += 4) {
    const paperBrightness = (colors[offset] + colors[offset + 1] + colors[offset + 2]) / 3;
    const brightness = background.values[cell] >>> 24;
    for (let channel = 0; channel < 3; channel++) {
      channelSums[channel] += colors[offset + channel];
    }
    const inkPercentage = ((100 * darkest.values[cell]) / paperBrightness) | 0;
    const isOnPaper = brightness > paperBrightness * 0.9;
    if (isOnPaper && inkPercentage < inkHistogram.length) inkHistogram[inkPercentage]++;
  }
  return {
    width: background.width,
    height: background.height,
    paperColors: colors,
    getConservativePaperColors: () => estimatePaperColors(background, paper?.getConservativeWeights()),
    getThresholds: () => createThresholds(getStrokeThresholds(cellGrids, background), colors),
    paperTint: channelSums.map((sum) => sum / Math.max(...channelSums)),
    inkLevel: getQuantile(inkHistogram, 0.1) / 100,
  };
}
