import type { Size } from '@/domain/geometry';

import { MAX_EDGE_STRENGTH, type EdgeMap } from './detectEdges';
import type { Segment } from './growSegments';
import { getPosition, type Line } from './line';

/** Cosine of the largest angle between a line and an edge pixel that supports it. */
const MIN_SUPPORT_ALIGNMENT = 0.92;

/** Rules, lines of text and tile joints support a side less than a step between two surfaces does. */
const THIN_LINE_SUPPORT = 0.8;
const MAX_THIN_LINE_WIDTH = 3;
const MIN_OPPOSITE_STRENGTH_RATIO = 0.93;

/** An image border stands in for a side that is out of view, with less support than a visible edge. */
const BORDER_SUPPORT = 0.5;

/** A line from the image border, at position 0, across the image, sampled once per pixel of length. */
export interface SupportedLine extends Line {
  /** Prefix sums of the edge strength, 0..1 per sample. */
  cumulativeSupport: Float32Array;
  /** Index of the edge pixel that supports each sample, or 0. */
  edgePixels: Int32Array;
  isBorder: boolean;
}

function clipLine(
  { x, y, directionX, directionY }: Line,
  { width, height }: Size,
  isBorder: boolean,
): SupportedLine {
  'worklet';
  const getRange = (origin: number, direction: number, extent: number) =>
    direction === 0 ? [-Infinity, Infinity] : [-origin / direction, (extent - origin) / direction];
  const rangeX = getRange(x, directionX, width);
  const rangeY = getRange(y, directionY, height);
  const start = Math.max(Math.min(...rangeX), Math.min(...rangeY));
  const sampleCount = Math.floor(Math.min(Math.max(...rangeX), Math.max(...rangeY)) - start);
  return {
    x: x + start * directionX,
    y: y + start * directionY,
    directionX,
    directionY,
    cumulativeSupport: new Float32Array(sampleCount + 1),
    edgePixels: new Int32Array(sampleCount),
    isBorder,
  };
}

/** Tests for an opposite edge of similar strength on the dark side of `pixel`. `step` is 1 or the row length. */
function isThinLine({ strength, normalX, normalY }: EdgeMap, pixel: number, step: number): boolean {
  'worklet';
  const normal = step === 1 ? normalX : normalY;
  const darkStep = normal[pixel] > 0 ? -step : step;
  for (let distance = 1; distance <= MAX_THIN_LINE_WIDTH; distance++) {
    const other = pixel + distance * darkStep;
    if (normal[other] * normal[pixel] < 0)
      return strength[other] > MIN_OPPOSITE_STRENGTH_RATIO * strength[pixel];
  }
  return false;
}

export function measureLineSupport(segment: Segment, edges: EdgeMap): SupportedLine {
  'worklet';
  const { width, strength, normalX, normalY } = edges;
  const line = clipLine(segment.line, edges, false);
  const { x, y, directionX, directionY, cumulativeSupport, edgePixels } = line;
  const sampleCount = edgePixels.length;
  // The segment's own pixels count at any distance from the line: they follow a curled or folded side.
  for (const point of segment.points) {
    const position = getPosition(line, point);
    const pixel = (point.y | 0) * width + (point.x | 0);
    // A diagonal edge has fewer pixels than samples, so a pixel can support two.
    edgePixels[(position - 0.25) | 0] = pixel;
    edgePixels[(position + 0.25) | 0] = pixel;
  }
  const step = Math.abs(directionX) > Math.abs(directionY) ? width : 1;
  let totalStrength = 0;
  for (let sample = 0; sample < sampleCount; sample++) {
    let best = edgePixels[sample];
    if (best === 0) {
      const centre =
        ((y + (sample + 0.5) * directionY) | 0) * width + ((x + (sample + 0.5) * directionX) | 0);
      for (let pixel = centre - step; pixel <= centre + step; pixel += step) {
        if (
          strength[pixel] > strength[best] &&
          Math.abs(normalY[pixel] * directionX - normalX[pixel] * directionY) > MIN_SUPPORT_ALIGNMENT
        ) {
          best = pixel;
        }
      }
      edgePixels[sample] = best;
    }
    if (best !== 0) totalStrength += strength[best] * (isThinLine(edges, best, step) ? THIN_LINE_SUPPORT : 1);
    cumulativeSupport[sample + 1] = totalStrength / MAX_EDGE_STRENGTH;
  }
  return line;
}

export function createBorderLines(size: Size): SupportedLine[] {
  'worklet';
  return [
    { x: 0, y: 0, directionX: 1, directionY: 0 },
    { x: 0, y: size.height, directionX: 1, directionY: 0 },
    { x: 0, y: 0, directionX: 0, directionY: 1 },
    { x: size.width, y: 0, directionX: 0, directionY: 1 },
  ].map((border) => {
    const line = clipLine(border, size, true);
    line.cumulativeSupport = line.cumulativeSupport.map((_, sample) => sample * BORDER_SUPPORT);
    return line;
  });
}

/** Returns the support of `line` up to `position`. Positions outside the image add none. */
export function getCumulativeSupport({ cumulativeSupport }: SupportedLine, position: number): number {
  'worklet';
  return position <= 0 ? 0 : cumulativeSupport[Math.min(cumulativeSupport.length - 1, (position + 0.5) | 0)];
}
