import type { Quad } from '@/domain/geometry';
import type { PixelImage } from '@/imaging/pageDetection/detectPageQuad';

const CELLS_PER_SIDE = 12;
const SAMPLES_PER_SIDE = CELLS_PER_SIDE * 5;
/** The fraction of each side that is skipped, so that corner jitter never samples the background. */
const MARGIN = 0.05;
/** Differences are relative to the mean luminance of the page. */
const MAX_MEAN_DIFFERENCE = 0.035;
const MAX_CELL_DIFFERENCE = 0.3;
const ROW_NOISE = 0.01;
const ROW_DIFFERENCE_PER_CONTRAST = 0.55;
const MAX_BRIGHTNESS_RATIO = 1.6;

export interface PageSignature {
  /** The luminance of a grid of cells, divided by `mean` and so independent of exposure. */
  cells: Float32Array;
  mean: number;
}

export function createPageSignature(
  { data, width, height }: PixelImage,
  [topLeft, topRight, bottomRight, bottomLeft]: Quad,
): PageSignature {
  const cells = new Float32Array(CELLS_PER_SIDE ** 2);
  const getFraction = (index: number) => MARGIN + ((1 - 2 * MARGIN) * (index + 0.5)) / SAMPLES_PER_SIDE;
  const getCellIndex = (index: number) => Math.floor((index * CELLS_PER_SIDE) / SAMPLES_PER_SIDE);
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    const v = getFraction(row);
    const leftX = topLeft.x + (bottomLeft.x - topLeft.x) * v;
    const leftY = topLeft.y + (bottomLeft.y - topLeft.y) * v;
    const spanX = topRight.x + (bottomRight.x - topRight.x) * v - leftX;
    const spanY = topRight.y + (bottomRight.y - topRight.y) * v - leftY;
    const rowOffset = getCellIndex(row) * CELLS_PER_SIDE;
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      const u = getFraction(column);
      const pixelIndex =
        Math.floor((leftY + spanY * u) * height) * width + Math.floor((leftX + spanX * u) * width);
      // A 2×2 sum keeps text lines from aliasing. A corner outside the frame gives NaN.
      const sum =
        data[pixelIndex] + data[pixelIndex + 1] + data[pixelIndex + width] + data[pixelIndex + width + 1];
      cells[rowOffset + getCellIndex(column)] += sum || 0;
    }
  }
  const mean = cells.reduce((sum, cell) => sum + cell, 1) / cells.length;
  return { cells: cells.map((cell) => cell / mean), mean };
}

function getMean(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Returns the mean difference between vertically adjacent cells, which bounds the effect of corner jitter. */
function getVerticalContrast({ cells }: PageSignature): number {
  return getMean(cells.subarray(CELLS_PER_SIDE).map((cell, index) => Math.abs(cell - cells[index])));
}

export function isSamePage(left: PageSignature, right: PageSignature): boolean {
  // A blank page and a plain desk differ only in brightness.
  if (Math.max(left.mean / right.mean, right.mean / left.mean) > MAX_BRIGHTNESS_RATIO) return false;
  const differences = left.cells.map((cell, index) => cell - right.cells[index]);
  // Two pages of light text differ little overall, but a paragraph break changes a whole row of cells.
  const maxRowDifference = ROW_NOISE + ROW_DIFFERENCE_PER_CONTRAST * getVerticalContrast(left);
  for (let offset = 0; offset < differences.length; offset += CELLS_PER_SIDE) {
    if (Math.abs(getMean(differences.subarray(offset, offset + CELLS_PER_SIDE))) > maxRowDifference)
      return false;
  }
  const distances = differences.map(Math.abs);
  return (
    getMean(distances) < MAX_MEAN_DIFFERENCE && distances.every((distance) => distance < MAX_CELL_DIFFERENCE)
  );
}
