import type { Point, Size } from '@/domain/geometry';

import type { QuadCandidate } from './findQuadCandidates';
import { createLine, fitLine, getOffset, interpolatePoints, intersectLines, type Line } from './line';
import { getEdgePoint } from './lineSupport';
import type { PixelImage } from './pixelImage';

const EDGE_SAMPLE_COUNT = 40;

/** A corner is placed from the samples nearest to it, which follows a curled or folded side. */
const CORNER_SAMPLE_COUNT = 16;

/** Largest distance of an inlier from its line, in pixels of the working image. */
const INLIER_DISTANCE = 0.5;
const MIN_INLIER_FRACTION = 0.65;

/** Largest move of a corner, as a fraction of the image's long side. */
const MAX_CORNER_SHIFT = 0.05;

/** Moves `point` to the steepest colour change within `radius` pixels of it, along its column or its row. */
function snapToEdge(
  { data, width, height, channelCount }: PixelImage,
  point: Point,
  alongColumn: boolean,
  radius: number,
): Point {
  'worklet';
  const column = Math.floor(point.x);
  const row = Math.floor(point.y);
  const stride = (alongColumn ? width : 1) * channelCount;
  const origin = (alongColumn ? column : row * width) * channelCount;
  const first = Math.max(1, (alongColumn ? row : column) - radius);
  const last = Math.min((alongColumn ? height : width) - 2, (alongColumn ? row : column) + radius);
  const slopes: number[] = [];
  for (let position = first; position <= last; position++) {
    let slope = 0;
    for (let index = origin + position * stride, end = index + channelCount; index < end; index++) {
      slope += Math.abs(data[index + stride] - data[index - stride]);
    }
    slopes.push(slope);
  }
  const peak = slopes.indexOf(Math.max(...slopes));
  if (peak <= 0 || peak === slopes.length - 1) return point;
  const rise = slopes[peak] - slopes[peak - 1];
  // The vertex of the parabola through the peak and its neighbours.
  const position = first + peak + rise / (rise + slopes[peak] - slopes[peak + 1]);
  return alongColumn ? { x: column + 0.5, y: position } : { x: position, y: row + 0.5 };
}

/** Fits a line to the largest collinear subset of `samples`, or returns null if that subset is too small. */
function fitInlierLine(samples: (Point | null)[], tolerance: number): Line | null {
  'worklet';
  const points = samples.filter((sample) => sample !== null);
  const pairDistance = Math.ceil(points.length / 2);
  let bestInliers: Point[] = [];
  for (let index = 0; index + pairDistance < points.length; index++) {
    const line = createLine(points[index], points[index + pairDistance]);
    const inliers = points.filter((point) => Math.abs(getOffset(line, point)) < tolerance);
    if (inliers.length > bestInliers.length) bestInliers = inliers;
  }
  return bestInliers.length >= MIN_INLIER_FRACTION * samples.length ? fitLine(bestInliers) : null;
}

/** Returns the corners of a candidate found at `workingSize`, with subpixel accuracy in pixels of `image`. */
export function refineCorners(
  { corners, sides }: QuadCandidate,
  workingSize: Size,
  image: PixelImage,
): Point[] {
  'worklet';
  const scaleX = image.width / workingSize.width;
  const scaleY = image.height / workingSize.height;
  const scalePoint = ({ x, y }: Point) => ({ x: x * scaleX, y: y * scaleY });
  const tolerance = INLIER_DISTANCE * scaleX;

  const tangents = sides.map(({ line }, index) => {
    const start = corners[index];
    const end = corners[(index + 1) % 4];
    const isHorizontal = Math.abs(line.directionX) > Math.abs(line.directionY);
    const samples = Array.from({ length: EDGE_SAMPLE_COUNT }, (_, sample) => {
      const pointOnSide = interpolatePoints(start, end, (sample + 0.5) / EDGE_SAMPLE_COUNT);
      const point = getEdgePoint(line, pointOnSide, workingSize.width);
      return point && snapToEdge(image, scalePoint(point), isHorizontal, Math.ceil(scaleX) + 1);
    });
    const sideLine = fitInlierLine(samples, tolerance) ?? createLine(scalePoint(start), scalePoint(end));
    return {
      atStart: fitInlierLine(samples.slice(0, CORNER_SAMPLE_COUNT), tolerance) ?? sideLine,
      atEnd: fitInlierLine(samples.slice(-CORNER_SAMPLE_COUNT), tolerance) ?? sideLine,
    };
  });

  const maxShift = MAX_CORNER_SHIFT * Math.max(image.width, image.height);
  return corners.map(scalePoint).map((corner, index) => {
    const refined = intersectLines(tangents[(index + 3) % 4].atEnd, tangents[index].atStart);
    return Math.hypot(refined.x - corner.x, refined.y - corner.y) <= maxShift ? refined : corner;
  });
}
