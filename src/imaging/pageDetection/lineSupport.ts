import type { Point, Size } from '@/domain/geometry';

import { getPixelCentre, MAX_EDGE_STRENGTH, type EdgeMap } from './detectEdges';
import type { Segment } from './growSegments';
import { isThinLine } from './isThinLine';
import { getOffset, getPosition, type Line } from './line';

/** Cosine of the largest angle between a line and an edge pixel that supports it. */
const MIN_SUPPORT_ALIGNMENT = 0.92;

/** Rules, lines of text and tile joints support a side less than a step between two surfaces does. */
const THIN_LINE_SUPPORT = 0.8;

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

/**
 * The segment's own pixels support the line at any distance, so that they follow a curled or folded side.
 * Where the segment branches into a background edge, the pixel nearest to the line is kept.
 */
function assignSegmentPixels(line: SupportedLine, { points }: Segment, imageWidth: number): void {
  'worklet';
  const distances = new Float32Array(line.edgePixels.length).fill(Infinity);
  for (const point of points) {
    const position = getPosition(line, point);
    const distance = Math.abs(getOffset(line, point));
    // A diagonal edge has fewer pixels than samples, so a pixel can support two.
    for (let sample = (position - 0.25) | 0; sample <= position + 0.25; sample++) {
      if (distance < distances[sample]) {
        distances[sample] = distance;
        line.edgePixels[sample] = (point.y | 0) * imageWidth + (point.x | 0);
      }
    }
  }
}

export function measureLineSupport(segment: Segment, edges: EdgeMap): SupportedLine {
  'worklet';
  const { width, strength, normalX, normalY } = edges;
  const line = clipLine(segment.line, edges, false);
  const { x, y, directionX, directionY, cumulativeSupport, edgePixels } = line;
  const sampleCount = edgePixels.length;
  assignSegmentPixels(line, segment, width);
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
    if (best !== 0) totalStrength += strength[best] * (isThinLine(edges, best) ? THIN_LINE_SUPPORT : 1);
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

/** Returns the centre of the edge pixel that supports `line` beside `point`, or null in a gap. */
export function getEdgePoint(line: SupportedLine, point: Point, imageWidth: number): Point | null {
  'worklet';
  const pixel = line.edgePixels[Math.floor(getPosition(line, point))];
  return pixel ? getPixelCentre(pixel, imageWidth) : null;
}
