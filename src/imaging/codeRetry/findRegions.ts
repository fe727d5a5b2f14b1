import type { FilterMode, SkImage } from '@shopify/react-native-skia';

import { getScaleForPixelCount, reduceToPixelCount } from '@/domain/codes/imageLimits';
import type { Size } from '@/domain/geometry';
import { getImageSize, LINEAR_FILTER, NO_MIPMAP, readRgbaPixels, type SkiaScope } from '@/imaging/skia';

import { computeGradientCells, findClusters, type GradientCell } from './gradientCells';
import { createGreyPaint, drawRect, type GreyPixels, NEAREST_FILTER } from './greyPixels';
import { getBoundingRect, getImageRect, type OrientedRect } from './orientedRect';

/** A smaller image is its own only region. */
const MIN_SEARCHED_PIXEL_COUNT = 250_000;
const OVERVIEW_PIXEL_COUNT = 400_000;
const MAX_REGION_PIXEL_COUNT = 1_000_000;
const MAX_DETAIL_REGION_COUNT = 3;
const MAX_TILE_COUNT = 8;
/** With its margins, a tile of this radius stays within `MAX_REGION_PIXEL_COUNT` and is not reduced. */
const TILE_RADIUS = 300;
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

/** Returns the pixel-aligned rectangle of the source around `cells`, with a margin for the quiet zone. */
function getClusterRect(cells: GradientCell[], sourceScale: number, sourceSize: Size): OrientedRect {
  const { center, width, height } = getBoundingRect(cells, 0);
  const margin = 12 + 0.15 * Math.max(width, height);
  const toSource = (offset: number, limit: number) =>
    Math.max(0, Math.min(limit, Math.round(offset * sourceScale)));
  const corners = [-1, 1].map((sign) => ({
    x: toSource(center.x + sign * (width / 2 + margin), sourceSize.width),
    y: toSource(center.y + sign * (height / 2 + margin), sourceSize.height),
  }));
  return getBoundingRect(corners, 0);
}

/**
 * Lists where to look for a code, most likely first: areas of dense edges, the whole image, and for an image
 * that has to be reduced, full-resolution tiles.
 */
export function findRegions(scope: SkiaScope, source: SkImage): OrientedRect[] {
  const imageRect = getImageRect(getImageSize(source));
  const pixelCount = imageRect.width * imageRect.height;
  if (pixelCount < MIN_SEARCHED_PIXEL_COUNT) return [imageRect];
  // Nearest-neighbour sampling keeps the contrast of small modules, which averaging would turn grey.
  const overview = renderRegion(scope, source, imageRect, OVERVIEW_PIXEL_COUNT, NEAREST_FILTER);
  const sourceScale = Math.max(1, 1 / getScaleForPixelCount(imageRect, OVERVIEW_PIXEL_COUNT));
  const cells = computeGradientCells(overview, Infinity);
  const findRects = (maxCount: number, isMember: (cell: GradientCell, peak: GradientCell) => boolean) =>
    findClusters(cells, { maxCount, isMember, minPeakRatio: 0.25, getScore: (cell) => cell.magnitude })
      .map((cluster) => getClusterRect(cluster, sourceScale, imageRect))
      .filter(({ width, height }) => width * height < 0.7 * pixelCount);
  return [
    ...findRects(MAX_DETAIL_REGION_COUNT, (cell, peak) => cell.magnitude > 0.35 * peak.magnitude),
    imageRect,
    ...findRects(
      pixelCount > MAX_REGION_PIXEL_COUNT ? MAX_TILE_COUNT : 0,
      (cell, peak) =>
        Math.max(Math.abs(cell.x - peak.x), Math.abs(cell.y - peak.y)) * sourceScale < TILE_RADIUS,
    ),
  ];
}
