import type { EdgeCell } from './findClusters';
import type { GreyPixels } from './greyPixels';

const SAMPLES_PER_CELL_SIDE = 4;

/** Luminance gradients summed over a cell and its neighbours. */
export interface GradientCell extends EdgeCell {
  /** Gradient vectors with doubled angles, so that the two edges of a bar add up instead of cancelling. */
  directionX: number;
  directionY: number;
}

/** Sums Scharr gradients, whose direction is accurate at any angle, over samples of one cell. */
function sumGradients(rgba: Uint8Array, width: number, left: number, top: number, cellSize: number) {
  const rowStride = width * 4;
  const sampleStep = cellSize / SAMPLES_PER_CELL_SIDE;
  const sum = { magnitude: 0, directionX: 0, directionY: 0 };
  for (let y = top + 1; y <= top + cellSize; y += sampleStep) {
    for (let x = left + 1; x <= left + cellSize; x += sampleStep) {
      const center = y * rowStride + x * 4;
      const falling = rgba[center + rowStride + 4] - rgba[center - rowStride - 4];
      const rising = rgba[center - rowStride + 4] - rgba[center + rowStride - 4];
      const gradientX = 3 * (falling + rising) + 10 * (rgba[center + 4] - rgba[center - 4]);
      const gradientY = 3 * (falling - rising) + 10 * (rgba[center + rowStride] - rgba[center - rowStride]);
      const magnitude = Math.sqrt(gradientX * gradientX + gradientY * gradientY);
      if (magnitude === 0) continue;
      sum.magnitude += magnitude;
      sum.directionX += (gradientX * gradientX - gradientY * gradientY) / magnitude;
      sum.directionY += (2 * gradientX * gradientY) / magnitude;
    }
  }
  return sum;
}

/** Divides a greyscale image into at most `maxCellCount` square cells of at least 8 pixels. */
export function computeGradientCells(
  { data, width, height }: GreyPixels,
  maxCellCount: number,
): GradientCell[] {
  const sampleStep = Math.max(
    2,
    Math.ceil(Math.sqrt((width * height) / maxCellCount) / SAMPLES_PER_CELL_SIDE),
  );
  const cellSize = sampleStep * SAMPLES_PER_CELL_SIDE;
  const rows = Array.from({ length: Math.floor((height - 1) / cellSize) }, (_, row) =>
    Array.from({ length: Math.floor((width - 1) / cellSize) }, (_, column): GradientCell => ({
      x: (column + 0.5) * cellSize,
      y: (row + 0.5) * cellSize,
      size: cellSize,
      magnitude: 0,
      directionX: 0,
      directionY: 0,
      neighbours: [],
    })),
  );
  rows.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      const sum = sumGradients(data, width, column * cellSize, row * cellSize, cellSize);
      cell.neighbours = rows
        .slice(Math.max(0, row - 1), row + 2)
        .flatMap((adjacentRow) => adjacentRow.slice(Math.max(0, column - 1), column + 2));
      for (const neighbour of cell.neighbours) {
        neighbour.magnitude += sum.magnitude;
        neighbour.directionX += sum.directionX;
        neighbour.directionY += sum.directionY;
      }
    }),
  );
  return rows.flat();
}
