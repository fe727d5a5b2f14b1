import type { Point, Size } from '@/domain/geometry';

import type { WorkingImage } from './createWorkingImage';
import { saturateValue } from './statistics';

/** Sobel magnitude of a step of two grey levels. Direction, not contrast, separates edges from noise. */
const MIN_MAGNITUDE = 8;

/** Strength saturates early, so a faint paper edge counts almost as much as black print. */
const HALF_STRENGTH_MAGNITUDE = 16;

export const MAX_EDGE_STRENGTH = 255;

export interface EdgeMap extends Size {
  /** Pixel index of every edge pixel. */
  indices: number[];
  /** Up to `MAX_EDGE_STRENGTH` at an edge pixel; 0 elsewhere, including the outermost rows and columns. */
  strength: Uint8Array;
  /** Unit gradient at an edge pixel. */
  normalX: Float32Array;
  normalY: Float32Array;
}

export function getPixelCentre(index: number, width: number): Point {
  'worklet';
  return { x: (index % width) + 0.5, y: ((index / width) | 0) + 0.5 };
}

/** Returns the Sobel gradient of the plane that changes most at each pixel. */
function computeGradient({ planes, width, height }: WorkingImage) {
  'worklet';
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const squaredMagnitude = new Int32Array(width * height);
  const threshold = MIN_MAGNITUDE * MIN_MAGNITUDE;
  for (const plane of planes) {
    for (let y = 1; y < height - 1; y++) {
      // The kernel is separable: each column's sum and difference serve three pixels.
      let leftSum = 0;
      let leftDifference = 0;
      let centreSum = 0;
      let centreDifference = 0;
      for (let x = 0, index = y * width; x < width; x++, index++) {
        const above = plane[index - width];
        const below = plane[index + width];
        const rightSum = above + 2 * plane[index] + below;
        const rightDifference = below - above;
        const deltaX = rightSum - leftSum;
        const deltaY = leftDifference + 2 * centreDifference + rightDifference;
        const squared = deltaX * deltaX + deltaY * deltaY;
        if (squared >= threshold && x > 1 && squared > squaredMagnitude[index - 1]) {
          squaredMagnitude[index - 1] = squared;
          gradientX[index - 1] = deltaX;
          gradientY[index - 1] = deltaY;
        }
        leftSum = centreSum;
        leftDifference = centreDifference;
        centreSum = rightSum;
        centreDifference = rightDifference;
      }
    }
  }
  return { gradientX, gradientY, squaredMagnitude };
}

/** Finds the pixels at which the gradient magnitude is a maximum across the edge. */
export function detectEdges(image: WorkingImage): EdgeMap {
  'worklet';
  const { width, height } = image;
  const { gradientX, gradientY, squaredMagnitude } = computeGradient(image);
  const indices: number[] = [];
  const strength = new Uint8Array(width * height);
  const normalX = new Float32Array(width * height);
  const normalY = new Float32Array(width * height);
  for (let index = width, end = width * (height - 1); index < end; index++) {
    const squared = squaredMagnitude[index];
    if (squared === 0) continue;
    const deltaX = gradientX[index];
    const deltaY = gradientY[index];
    const isHorizontal = deltaX * deltaX > deltaY * deltaY;
    const step = isHorizontal ? 1 : width;
    const component = isHorizontal ? gradientX : gradientY;
    const delta = isHorizontal ? deltaX : deltaY;
    // A stronger neighbour of opposite sign belongs to another edge, such as print beside a narrow margin.
    if (squaredMagnitude[index - step] > squared && component[index - step] * delta > 0) continue;
    if (squaredMagnitude[index + step] >= squared && component[index + step] * delta > 0) continue;
    const magnitude = Math.sqrt(squared);
    indices.push(index);
    strength[index] = (MAX_EDGE_STRENGTH * saturateValue(magnitude, HALF_STRENGTH_MAGNITUDE)) | 0;
    normalX[index] = deltaX / magnitude;
    normalY[index] = deltaY / magnitude;
  }
  return { width, height, indices, strength, normalX, normalY };
}
