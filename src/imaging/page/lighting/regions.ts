import type { Grid } from './cellGrid';

/** Added to brightness before any division, because sensor noise dominates ratios of dark values. */
const NOISE_FLOOR = 16;
// Light changes by less than this between neighbouring cells; print changes abruptly.
const MAX_BRIGHTNESS_STEP = 0.055;
const MAX_TINT_STEP = 0.06;
/** A fraction of the page's area. */
const MIN_REGION_AREA = 0.01;

/** A connected area without an abrupt change. */
export interface Region {
  cells: number[];
  medianColor: number;
  borderCellCount: number;
  /** Cells of much brighter marks that the region encloses, such as white text on a dark box. */
  lightPrintCellCount: number;
}

export function getTintDistance(first: number, second: number): number {
  'worklet';
  const firstScale = 1 / ((first >>> 24) + NOISE_FLOOR);
  const secondScale = 1 / ((second >>> 24) + NOISE_FLOOR);
  const firstGreen = (first >> 8) & 255;
  const secondGreen = (second >> 8) & 255;
  const red =
    (((first >> 16) & 255) - firstGreen) * firstScale - (((second >> 16) & 255) - secondGreen) * secondScale;
  const blue = ((first & 255) - firstGreen) * firstScale - ((second & 255) - secondGreen) * secondScale;
  return (red * red + blue * blue) ** 0.5;
}

/** Appends to `cells` each unmarked cell that steps allowed by `canStep` reach, and marks it in `mask`. */
export function floodFill(
  { width }: Grid,
  cells: number[],
  mask: Uint8Array,
  canStep: (from: number, to: number) => boolean,
): void {
  'worklet';
  const visitCell = (from: number, to: number) => {
    if (!canStep(from, to)) return;
    mask[to] = 1;
    cells.push(to);
  };
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (cell % width > 0 && !mask[cell - 1]) visitCell(cell, cell - 1);
    if (cell % width < width - 1 && !mask[cell + 1]) visitCell(cell, cell + 1);
    if (cell >= width && !mask[cell - width]) visitCell(cell, cell - width);
    if (cell + width < mask.length && !mask[cell + width]) visitCell(cell, cell + width);
  }
}

function countLightPrint({ width, values }: Grid, regions: Region[]): void {
  'worklet';
  const regionIndexes = new Int8Array(values.length).fill(-1);
  regions.forEach(({ cells }, regionIndex) => cells.forEach((cell) => (regionIndexes[cell] = regionIndex)));
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    let previousCell = rowStart;
    let gapMaximum = 0;
    for (let cell = rowStart; cell < rowStart + width; cell++) {
      const regionIndex = regionIndexes[cell];
      if (values[cell] > gapMaximum) gapMaximum = values[cell];
      if (regionIndex < 0) continue;
      if (
        regionIndex === regionIndexes[previousCell] &&
        gapMaximum > 1.5 * values[cell] &&
        gapMaximum > 1.5 * values[previousCell]
      ) {
        regions[regionIndex].lightPrintCellCount += cell - previousCell;
      }
      previousCell = cell;
      gapMaximum = 0;
    }
  }
}

export function findLargeRegions(grid: Grid): Region[] {
  'worklet';
  const { width, values } = grid;
  const isSmoothStep = (from: number, to: number) => {
    const brightness = values[from] >>> 24;
    const squaredLimit = ((brightness + NOISE_FLOOR) * MAX_BRIGHTNESS_STEP) ** 2;
    const step = (values[to] >>> 24) - brightness;
    // The edge of a shadow can be steep, but it steepens gradually.
    const stepChange = step - (brightness - (values[2 * from - to] >>> 24));
    const isGradual = step * step < squaredLimit || stepChange * stepChange < squaredLimit;
    return isGradual && getTintDistance(values[from], values[to]) < MAX_TINT_STEP;
  };
  // The outermost cells can show the desk, so the border is measured a little inside them.
  const inset = 5;
  const isOnBorder = (cell: number) => {
    const x = cell % width;
    const y = (cell - x) / width;
    return x === inset || y === inset || x === width - 1 - inset || y === grid.height - 1 - inset;
  };
  const visited = new Uint8Array(values.length);
  const regions: Region[] = [];
  for (let seed = 0; seed < values.length; seed++) {
    if (visited[seed]) continue;
    visited[seed] = 1;
    const cells = [seed];
    floodFill(grid, cells, visited, isSmoothStep);
    if (cells.length < values.length * MIN_REGION_AREA) continue;
    const samples = Array.from(
      { length: 255 },
      (_, index) => values[cells[((index * cells.length) / 255) | 0]],
    );
    const medianColor = samples.sort((first, second) => first - second)[127];
    regions.push({
      cells,
      medianColor,
      borderCellCount: cells.filter(isOnBorder).length,
      lightPrintCellCount: 0,
    });
  }
  // A region away from the border can itself be light print, such as a large headline.
  countLightPrint(
    grid,
    regions.filter((region) => region.borderCellCount > 0),
  );
  return regions;
}
