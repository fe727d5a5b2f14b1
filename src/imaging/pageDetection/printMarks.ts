import type { Point, Quad } from '@/domain/geometry';

import { getNearestPixel, type WorkingImage } from './createWorkingImage';
import { getPixelCentre, MAX_EDGE_STRENGTH, type EdgeMap } from './detectEdges';
import { createLine, getOffset } from './line';
import { saturateValue } from './statistics';

/** One edge pixel in this many is tested, which is enough to estimate an amount of print. */
const EDGE_PIXEL_STRIDE = 3;
const MAX_COUNTED_MARKS = 60;
const HALF_MARK_COUNT = 15;

const MIN_INK_STRENGTH = 0.75 * MAX_EDGE_STRENGTH;

// Luminance ratios to the paper.
const MAX_INK_RATIO = 0.85;
const MIN_PAPER_RATIO = 0.9;
const MAX_PAPER_DIFFERENCE = 0.03;

/** In pixels. A mark this close to a side is the page's own shadow. */
const MAX_STROKE_WIDTH = 4;

/** A point on a thin dark stroke with the same luminance on both sides. */
export interface PrintMark extends Point {
  paperLuminance: number;
}

export function findPrintMarks(
  image: WorkingImage,
  { indices, strength, normalX, normalY }: EdgeMap,
): PrintMark[] {
  'worklet';
  const marks: PrintMark[] = [];
  for (let index = 0; index < indices.length; index += EDGE_PIXEL_STRIDE) {
    const pixel = indices[index];
    if (strength[pixel] < MIN_INK_STRENGTH) continue;
    const { x, y } = getPixelCentre(pixel, image.width);
    const readLuminance = (distance: number) =>
      image.planes[0][getNearestPixel(image, x + distance * normalX[pixel], y + distance * normalY[pixel])];
    const paperLuminance = readLuminance(MAX_STROKE_WIDTH / 2);
    if (
      readLuminance(-1) < MAX_INK_RATIO * paperLuminance &&
      Math.abs(readLuminance(-MAX_STROKE_WIDTH) - paperLuminance) < MAX_PAPER_DIFFERENCE * paperLuminance
    ) {
      marks.push({ x, y, paperLuminance });
    }
  }
  return marks;
}

/**
 * Returns the amount of print, 0..1, that lies outside `corners` on paper as bright as the candidate's. A
 * table, a picture or part of a page leaves print outside; the whole page does not.
 */
export function measureExcludedPrint(corners: Quad, marks: PrintMark[], paperLuminance: number): number {
  'worklet';
  const lines = corners.map((corner, index) => createLine(corner, corners[(index + 1) % 4]));
  const stride = Math.ceil(marks.length / MAX_COUNTED_MARKS);
  let excludedCount = 0;
  for (let index = 0; index < marks.length; index += stride) {
    const mark = marks[index];
    if (mark.paperLuminance < MIN_PAPER_RATIO * paperLuminance) continue;
    if (lines.some((line) => getOffset(line, mark) < -MAX_STROKE_WIDTH)) excludedCount += stride;
  }
  return saturateValue(excludedCount, HALF_MARK_COUNT);
}
