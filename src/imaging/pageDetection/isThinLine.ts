import type { EdgeMap } from './detectEdges';

const MAX_THIN_LINE_WIDTH = 3;
const MIN_OPPOSITE_STRENGTH_RATIO = 0.93;

/** Tests for an opposite edge of similar strength just past the dark side of the edge at `pixel`. */
export function isThinLine({ strength, normalX, normalY, width }: EdgeMap, pixel: number): boolean {
  'worklet';
  const isVertical = normalX[pixel] * normalX[pixel] > 0.5;
  const normal = isVertical ? normalX : normalY;
  const darkStep = (isVertical ? 1 : width) * (normal[pixel] > 0 ? -1 : 1);
  for (let distance = 1; distance <= MAX_THIN_LINE_WIDTH; distance++) {
    const other = pixel + distance * darkStep;
    if (normal[other] * normal[pixel] < 0)
      return strength[other] > MIN_OPPOSITE_STRENGTH_RATIO * strength[pixel];
  }
  return false;
}
