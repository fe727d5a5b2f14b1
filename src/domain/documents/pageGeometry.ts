import type { Quad, Size } from '../geometry';

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Converts normalised `corners` to coordinates within `size`. */
export function scaleQuad(corners: Quad, size: Size): Quad {
  'worklet';
  return corners.map(({ x, y }) => ({ x: x * size.width, y: y * size.height })) as Quad;
}

/** Scales `size` down, never up, to whole pixels with at most `longSide` on either side. */
export function limitLongSide({ width, height }: Size, longSide: number): Size {
  'worklet';
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** `degrees` is a multiple of 90. */
export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Reorders `corners` to start with the one that is top-left after a clockwise rotation by `degrees` (0..360). */
export function reorderCorners(corners: Quad, degrees: number): Quad {
  'worklet';
  return corners.map((_, index) => corners[(index + 4 - degrees / 90) % 4]) as Quad;
}

/** Returns normalised `corners` as they lie in the photo after a clockwise rotation by `degrees` (0..360). */
export function rotateQuad(corners: Quad, degrees: number): Quad {
  let quad = reorderCorners(corners, degrees);
  for (let angle = 0; angle < degrees; angle += 90)
    quad = quad.map(({ x, y }) => ({ x: 1 - y, y: x })) as Quad;
  return quad;
}
