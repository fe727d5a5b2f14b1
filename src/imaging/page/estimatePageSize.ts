import { scaleQuad } from '@/domain/documents/pageGeometry';
import type { Quad, Size } from '@/domain/geometry';

import { getHomography } from './homography';

// Focal lengths are in image diagonals. 0.62 is a phone's main camera (27 mm equivalent).
const TYPICAL_FOCAL_LENGTH = 0.62;
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 2;
/** The product of the two depth slopes at which the measured and the typical focal length weigh the same. */
const EQUAL_WEIGHT_SLOPE_PRODUCT = 0.02;

/**
 * Returns the unrounded pixel size of the rectangle that `corners` shows in perspective: its true aspect ratio,
 * at the resolution of its longest edges.
 */
export function estimatePageSize(corners: Quad, photoSize: Size): Size {
  'worklet';
  const quad = scaleQuad(corners, photoSize);
  const diagonal = Math.hypot(photoSize.width, photoSize.height);
  const centeredQuad = quad.map(({ x, y }) => ({
    x: (x - photoSize.width / 2) / diagonal,
    y: (y - photoSize.height / 2) / diagonal,
  })) as Quad;
  // With focal length f, the page's edges in camera space are (widthX, widthY, f * widthZ) and likewise for height.
  const [widthX, heightX, , widthY, heightY, , widthZ, heightZ] = getHomography(centeredQuad);

  // Perpendicular edges give cosine + f² * slopeProduct = 0. That leaves f undetermined when two sides are
  // parallel in the photo, so the least-squares solution is regularised towards the typical value.
  const lengthProduct = Math.hypot(widthX, widthY) * Math.hypot(heightX, heightY);
  const cosine = (widthX * heightX + widthY * heightY) / lengthProduct;
  const slopeProduct = (widthZ * heightZ) / lengthProduct;
  const priorWeight = EQUAL_WEIGHT_SLOPE_PRODUCT ** 2;
  const squaredFocalLength =
    (priorWeight * TYPICAL_FOCAL_LENGTH ** 2 - cosine * slopeProduct) / (priorWeight + slopeProduct ** 2);
  const isPlausible =
    squaredFocalLength > MIN_FOCAL_LENGTH ** 2 && squaredFocalLength < MAX_FOCAL_LENGTH ** 2;
  const focalLength = isPlausible ? Math.sqrt(squaredFocalLength) : TYPICAL_FOCAL_LENGTH;
  const aspectRatio =
    Math.hypot(widthX, widthY, focalLength * widthZ) / Math.hypot(heightX, heightY, focalLength * heightZ);

  const [top, right, bottom, left] = quad.map(({ x, y }, index) =>
    Math.hypot(quad[(index + 1) % 4].x - x, quad[(index + 1) % 4].y - y),
  );
  const height = Math.max(left, right, Math.max(top, bottom) / aspectRatio);
  return { width: height * aspectRatio, height };
}
