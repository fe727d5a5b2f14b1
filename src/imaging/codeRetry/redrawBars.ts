import { readRgbaPixels, type SkiaScope } from '@/imaging/skia';

import { type BarFilter, findBars } from './findBars';
import { createSkiaImage, drawRect, type GreyPixels } from './greyPixels';
import type { OrientedRect } from './orientedRect';

const MIN_STRIP_WIDTH = 800;
const STRIP_HEIGHT = 64;
/** Decoders expect bars that are several rows high. */
const OUTPUT_ROWS_PER_STRIP_ROW = 3;
const [WHITE, BLACK] = new Uint32Array(Uint8Array.of(255, 255, 255, 255, 0, 0, 0, 255).buffer);

export interface BarStep extends BarFilter {
  /** Rows of the strip that are averaged: more remove noise, fewer follow bent or converging bars. */
  bandHeight: number;
  isInverted?: boolean;
}

/** Resamples `area` enlarged and with vertical bars. The strip is transparent outside the image. */
export function renderStrip(scope: SkiaScope, pixels: GreyPixels, area: OrientedRect): GreyPixels {
  const size = { width: Math.max(MIN_STRIP_WIDTH, Math.round(area.width * 2)), height: STRIP_HEIGHT };
  return readRgbaPixels(
    drawRect(scope, area, size, (canvas) => {
      canvas.clear(Float32Array.of(0, 0, 0, 0));
      canvas.drawImageCubic(createSkiaImage(scope, pixels), 0, 0, 0, 0.75);
    }),
  );
}

/** Sums the rows of a band, over the columns that are inside the image. */
function getBandProfile({ data, width }: GreyPixels, top: number, { bandHeight, isInverted }: BarStep) {
  const isInside = (x: number) =>
    data[(top * width + x) * 4 + 3] === 255 && data[((top + bandHeight - 1) * width + x) * 4 + 3] === 255;
  let [left, right] = [0, width];
  while (left < right && !isInside(left)) left++;
  while (left < right && !isInside(right - 1)) right--;
  const profile = new Float32Array(right - left);
  const sign = isInverted ? -1 : 1;
  for (let y = top; y < top + bandHeight; y++) {
    const rowOffset = (y * width + left) * 4;
    for (let x = 0; x < profile.length; x++) profile[x] += sign * data[rowOffset + x * 4];
  }
  return { left, profile };
}

/** Redraws each horizontal band of `strip` as black bars on white. */
export function redrawBars(strip: GreyPixels, step: BarStep): GreyPixels {
  const { width } = strip;
  const height = strip.height * OUTPUT_ROWS_PER_STRIP_ROW;
  const output = new Uint32Array(width * height);
  for (let top = 0; top < strip.height; top += step.bandHeight) {
    const { left, profile } = getBandProfile(strip, top, step);
    const row = new Uint32Array(width).fill(WHITE);
    for (const [start, end] of findBars(profile, width, step)) {
      row.fill(BLACK, Math.max(0, Math.round(left + start)), Math.max(0, Math.round(left + end)));
    }
    for (let y = 0; y < step.bandHeight * OUTPUT_ROWS_PER_STRIP_ROW; y++) {
      output.set(row, (top * OUTPUT_ROWS_PER_STRIP_ROW + y) * width);
    }
  }
  return { data: new Uint8Array(output.buffer), width, height };
}
