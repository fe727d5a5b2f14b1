import type { Point, Quad } from '../geometry';

/** The least distance of a corner from the line through its neighbours, in normalised units. */
const MIN_CORNER_DEPTH = 0.03;
const BISECTION_STEP_COUNT = 16;

/** Positive when `quad` is convex and clockwise. */
function getMinCornerDepth(quad: Quad): number {
  const depths = quad.map((corner, index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    const chord = { x: next.x - previous.x, y: next.y - previous.y };
    return (
      ((corner.x - previous.x) * chord.y - (corner.y - previous.y) * chord.x) / Math.hypot(chord.x, chord.y)
    );
  });
  return Math.min(...depths);
}

/** Moves one corner as far towards `target` as it can go while the quad stays convex and inside the photo. */
export function moveCorner(quad: Quad, cornerIndex: number, target: Point): Quad {
  const start = quad[cornerIndex];
  const interpolateAxis = (axis: keyof Point, fraction: number) =>
    start[axis] * (1 - fraction) + Math.min(1, Math.max(0, target[axis])) * fraction;
  const getQuadAt = (fraction: number) =>
    quad.map((corner, index) =>
      index === cornerIndex
        ? { x: interpolateAxis('x', fraction), y: interpolateAxis('y', fraction) }
        : corner,
    ) as Quad;
  // A detected quad may start below the minimum, and must still be adjustable.
  const minDepth = Math.min(MIN_CORNER_DEPTH, getMinCornerDepth(quad));
  let fraction = 0;
  for (let step = 0; step < BISECTION_STEP_COUNT && fraction < 1; step++) {
    if (getMinCornerDepth(getQuadAt(fraction + 2 ** -step)) >= minDepth) fraction += 2 ** -step;
  }
  return getQuadAt(fraction);
}
