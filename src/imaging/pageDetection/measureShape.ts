import type { Quad, Size } from '@/domain/geometry';

import type { QuadCandidate } from './findQuadCandidates';
import { getMean } from './statistics';

/** Focal length of a typical phone camera, in units of the image's long side. */
const FOCAL_LENGTH = 0.85;

type Vector3 = [number, number, number];

function getUnitCrossProduct([ax, ay, az]: Vector3, [bx, by, bz]: Vector3): Vector3 {
  'worklet';
  const x = ay * bz - az * by;
  const y = az * bx - ax * bz;
  const z = ax * by - ay * bx;
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

/** Returns the cosine of the angle between the quad's two vanishing directions: 0 for any view of a rectangle. */
function measureSkew(corners: Quad, { width, height }: Size): number {
  'worklet';
  const depth = FOCAL_LENGTH * Math.max(width, height);
  const rays = corners.map(({ x, y }): Vector3 => [x - width / 2, y - height / 2, depth]);
  const sidePlanes = rays.map((ray, index) => getUnitCrossProduct(ray, rays[(index + 1) % 4]));
  const first = getUnitCrossProduct(sidePlanes[0], sidePlanes[2]);
  const second = getUnitCrossProduct(sidePlanes[1], sidePlanes[3]);
  return Math.abs(first[0] * second[0] + first[1] * second[1] + first[2] * second[2]);
}

/** Measures how far a candidate is from a whole rectangle of ordinary proportions at the image centre. */
export function measureShape({ corners, sides }: QuadCandidate, size: Size) {
  'worklet';
  const { width, height } = size;
  const firstLength = (sides[0].length + sides[2].length) / 2;
  const secondLength = (sides[1].length + sides[3].length) / 2;
  const centreDistance = Math.hypot(
    getMean(corners.map(({ x }) => x)) - width / 2,
    getMean(corners.map(({ y }) => y)) - height / 2,
  );
  return {
    skew: measureSkew(corners, size),
    elongation: Math.log(firstLength / secondLength) ** 2,
    // Relative to the quad's size: a small quad away from the centre is usually a picture or another object.
    centreOffset: centreDistance / Math.max(width, height) / Math.sqrt(firstLength * secondLength),
    hiddenCornerCount: corners.filter(({ x, y }) => Math.min(x, y, width - x, height - y) < 0.5).length,
  };
}
