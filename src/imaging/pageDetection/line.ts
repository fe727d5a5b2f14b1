import type { Point } from '@/domain/geometry';

/** The line through (x, y) with a unit direction. A position on it is the signed distance from (x, y). */
export interface Line extends Point {
  directionX: number;
  directionY: number;
}

export function createLine(start: Point, end: Point): Line {
  'worklet';
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return {
    x: start.x,
    y: start.y,
    directionX: (end.x - start.x) / length,
    directionY: (end.y - start.y) / length,
  };
}

/** Returns the total least squares line, with its origin at the centroid of `points`. */
export function fitLine(points: Point[]): Line {
  'worklet';
  const count = points.length;
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let squareDifference = 0;
  for (let index = 0; index < count; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    sumXY += x * y;
    squareDifference += x * x - y * y;
  }
  const angle =
    Math.atan2(2 * (count * sumXY - sumX * sumY), count * squareDifference - sumX * sumX + sumY * sumY) / 2;
  return { x: sumX / count, y: sumY / count, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

/** Returns the signed distance of `point` from `line`: positive to the right of its direction, with y down. */
export function getOffset(line: Line, point: Point): number {
  'worklet';
  return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** Returns the position of the projection of `point` on `line`. */
export function getPosition(line: Line, point: Point): number {
  'worklet';
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getPointAt(line: Line, position: number): Point {
  'worklet';
  return { x: line.x + position * line.directionX, y: line.y + position * line.directionY };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Returns the absolute cosine of the angle between two lines. */
export function getAlignment(first: Line, second: Line): number {
  'worklet';
  return Math.abs(first.directionX * second.directionX + first.directionY * second.directionY);
}

/** The result is not finite for parallel lines. */
export function intersectLines(first: Line, second: Line): Point {
  'worklet';
  const sine = first.directionX * second.directionY - first.directionY * second.directionX;
  return getPointAt(first, getOffset(second, first) / sine);
}
