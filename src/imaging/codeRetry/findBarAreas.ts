import { findClusters } from './findClusters';
import { computeGradientCells, type GradientCell } from './gradientCells';
import type { GreyPixels } from './greyPixels';
import { getBoundingRect, type OrientedRect } from './orientedRect';

const MAX_CELL_COUNT = 2500;
const MIN_MEMBER_RATIO = 0.15;
/** Includes the quiet zones, and ends of the symbol that glare or shadow kept out of the cluster. */
const WIDTH_FACTOR = 1.6;
const MIN_SIDE = 12;

/** Positive where most gradients are parallel to those of `reference`, as in bars and unlike in text. */
function getBarScore(cell: GradientCell, reference = cell): number {
  const dotProduct = cell.directionX * reference.directionX + cell.directionY * reference.directionY;
  return dotProduct / (Math.hypot(reference.directionX, reference.directionY) || 1) - 0.6 * cell.magnitude;
}

/** Finds areas of parallel edges, best first. The width axis of each rectangle crosses the bars. */
export function findBarAreas(pixels: GreyPixels): OrientedRect[] {
  const clusters = findClusters(computeGradientCells(pixels, MAX_CELL_COUNT), {
    maxCount: 2,
    minPeakRatio: 0.1,
    // The minimum over the neighbours is low beside a single strong edge, such as the border of a label.
    getScore: (cell) => Math.min(...cell.neighbours.map((neighbour) => getBarScore(neighbour, cell))),
    isMember: (cell, peak) => getBarScore(cell, peak) > MIN_MEMBER_RATIO * getBarScore(peak),
  });
  return clusters.map((cells) => {
    const directionX = cells.reduce((sum, cell) => sum + cell.directionX, 0);
    const directionY = cells.reduce((sum, cell) => sum + cell.directionY, 0);
    const rect = getBoundingRect(cells, Math.atan2(directionY, directionX) / 2);
    return { ...rect, width: (rect.width + MIN_SIDE) * WIDTH_FACTOR, height: rect.height + MIN_SIDE };
  });
}
