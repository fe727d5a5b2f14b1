import type { Point } from '@/domain/geometry';

import { getPixelCentre, type EdgeMap } from './detectEdges';
import { isThinLine } from './isThinLine';
import { fitLine, type Line } from './line';

/** Cosine of the largest angle between an edge pixel's gradient and the mean gradient of its segment. */
const MIN_GROWTH_ALIGNMENT = 0.9;

/** Noise and texture rarely align this many pixels. */
const MIN_SEGMENT_PIXEL_COUNT = 5;

/** Keeps lines of text from outranking the fragments of a side. */
const THIN_LINE_WEIGHT = 0.4;

/** Edge pixels that follow one straight or gently bent edge. */
export interface Segment {
  line: Line;
  points: Point[];
  /** Length weighted by edge strength. */
  weight: number;
}

function createSegment(pixels: Int32Array, edges: EdgeMap): Segment {
  'worklet';
  const { strength, width } = edges;
  const count = pixels.length;
  const points: Point[] = [];
  let totalStrength = 0;
  for (let index = 0; index < count; index++) {
    points.push(getPixelCentre(pixels[index], width));
    totalStrength += strength[pixels[index]];
  }
  const line = fitLine(points);
  const length = count / Math.max(Math.abs(line.directionX), Math.abs(line.directionY));
  // The deduction ranks one long edge above fragments of the same total length.
  const weight = ((length - MIN_SEGMENT_PIXEL_COUNT / 2) * totalStrength) / count;
  return { line, points, weight: isThinLine(edges, pixels[count >> 1]) ? THIN_LINE_WEIGHT * weight : weight };
}

/** Groups connected edge pixels that share a gradient direction, by breadth-first search. */
export function growSegments(edges: EdgeMap): Segment[] {
  'worklet';
  const { indices, normalX, normalY, width } = edges;
  const neighbourOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const unvisited = edges.strength.slice();
  const queue = new Int32Array(indices.length);
  const segments: Segment[] = [];
  for (let seedIndex = 0; seedIndex < indices.length; seedIndex++) {
    const seed = indices[seedIndex];
    if (!unvisited[seed]) continue;
    unvisited[seed] = 0;
    queue[0] = seed;
    let count = 1;
    let sumX = normalX[seed];
    let sumY = normalY[seed];
    for (let head = 0; head < count; head++) {
      const pixel = queue[head];
      for (let direction = 0; direction < 8; direction++) {
        const neighbour = pixel + neighbourOffsets[direction];
        if (!unvisited[neighbour]) continue;
        if (normalX[neighbour] * sumX + normalY[neighbour] * sumY < MIN_GROWTH_ALIGNMENT * count) continue;
        unvisited[neighbour] = 0;
        queue[count++] = neighbour;
        sumX += normalX[neighbour];
        sumY += normalY[neighbour];
      }
    }
    if (count >= MIN_SEGMENT_PIXEL_COUNT) segments.push(createSegment(queue.subarray(0, count), edges));
  }
  return segments;
}
