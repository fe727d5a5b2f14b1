import type { FilterMode, SkImage } from '@shopify/react-native-skia';

import { getScaleForPixelCount, reduceToPixelCount } from '@/domain/codes/imageLimits';
import type { Size } from '@/domain/geometry';
import {
  getImageSize,
  LINEAR_FILTER,
  NEAREST_FILTER,
  NO_MIPMAP,
  readRgbaPixels,
  type SkiaScope,
} from '@/imaging/skia';

import { type EdgeCell, findClusters } from './findClusters';
import { findFineCells } from './findFineCells';
import { computeGradientCells } from './gradientCells';
import { createGreyPaint, drawRect, type GreyPixels } from './greyPixels';
import { getBoundingRect, getImageRect, type OrientedRect } from './orientedRect';

/** A smaller image is its own only region. */
const MIN_SEARCHED_PIXEL_COUNT = 250_000;
const OVERVIEW_PIXEL_COUNT = 400_000;
export const MAX_REGION_PIXEL_COUNT = 1_000_000;
/** In the overview of a larger image, a small code covers too few pixels to be found. */
const MIN_FINE_SEARCH_PIXEL_COUNT = 2_500_000;
const MAX_COARSE_REGION_COUNT = 3;
const MAX_FINE_REGION_COUNT = 8;
/** Both black and white codes on a transparent background contrast with this grey. */
const BACKGROUND_COLOR = Float32Array.of(0.7, 0.7, 0.7, 1);

/** Returns the part `rect` of `source` in opaque greyscale, reduced to at most `maxPixelCount` pixels. */
export function renderRegion(
  scope: SkiaScope,
  source: SkImage,
  rect: OrientedRect,
  maxPixelCount = MAX_REGION_PIXEL_COUNT,
  filterMode: FilterMode = LINEAR_FILTER,
): GreyPixels {
  const size = reduceToPixelCount(rect, maxPixelCount);
  return readRgbaPixels(
    drawRect(scope, rect, size, (canvas) => {
      canvas.clear(BACKGROUND_COLOR);
      canvas.drawImageOptions(source, 0, 0, filterMode, NO_MIPMAP, createGreyPaint(scope));
    }),
  );
}

/** Returns pixel-aligned rectangles around the areas of densest edges, with a margin for the quiet zone. */
function findDenseRects(
  cells: EdgeCell[],
  maxCount: number,
  sourceScale: number,
  sourceSize: Size,
): OrientedRect[] {
  const toSource = (offset: number, limit: number) =>
    Math.max(0, Math.min(limit, Math.round(offset * sourceScale)));
  const clusters = findClusters(cells, {
    maxCount,
    minPeakRatio: 0.25,
    getScore: (cell) => cell.magnitude,
    isMember: (cell, peak) => cell.magnitude > 0.35 * peak.magnitude,
  });
  return clusters.map((cluster) => {
    const { center, width, height } = getBoundingRect(cluster, 0);
    const margin = 1.5 * cluster[0].size + 0.15 * Math.max(width, height);
    const corners = [-1, 1].map((sign) => ({
      x: toSource(center.x + sign * (width / 2 + margin), sourceSize.width),
      y: toSource(center.y + sign * (height / 2 + margin), sourceSize.height),
    }));
    return getBoundingRect(corners, 0);
  });
}

/** Returns one list of regions for each search, at full resolution and in an overview, most likely first. */
export function findRegions(scope: SkiaScope, source: SkImage): OrientedRect[][] {
  const imageRect = getImageRect(getImageSize(source));
  const pixelCount = imageRect.width * imageRect.height;
  if (pixelCount < MIN_SEARCHED_PIXEL_COUNT) return [[imageRect]];
  // Nearest-neighbour sampling keeps the contrast of small modules, which averaging would turn grey.
  const overview = renderRegion(scope, source, imageRect, OVERVIEW_PIXEL_COUNT, NEAREST_FILTER);
  const sourceScale = Math.max(1, 1 / getScaleForPixelCount(imageRect, OVERVIEW_PIXEL_COUNT));
  const coarseRects = findDenseRects(
    computeGradientCells(overview, Infinity),
    MAX_COARSE_REGION_COUNT,
    sourceScale,
    imageRect,
  );
  const fineCells = pixelCount < MIN_FINE_SEARCH_PIXEL_COUNT ? [] : findFineCells(source);
  return [
    findDenseRects(fineCells, MAX_FINE_REGION_COUNT, 1, imageRect),
    [...coarseRects.filter(({ width, height }) => width * height < 0.7 * pixelCount), imageRect],
  ];
}
