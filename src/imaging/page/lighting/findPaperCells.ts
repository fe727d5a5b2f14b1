import type { Grid } from './cellGrid';

/** Added to brightness before any division, because sensor noise dominates ratios of dark values. */
const NOISE_FLOOR = 16;
// Light changes by less than this between neighbouring cells; print changes abruptly.
const MAX_BRIGHTNESS_STEP = 0.055;
const MAX_TINT_STEP = 0.06;
/** A shadow is lit by other sources than the rest of the page, so its tint differs more as it deepens. */
const MAX_LIT_TINT_DISTANCE = 0.15;
const MAX_SHADOW_TINT_DISTANCE = 1.1;
const MIN_SHADOW_BRIGHTNESS = 0.16;
// Fractions of the page's area.
const MIN_REGION_AREA = 0.01;
const MIN_PAPER_AREA = 0.15;
/** A fraction of the page's perimeter. */
const MIN_SHADOW_BORDER = 0.04;
/** A fraction of a region's area. */
const MAX_LIGHT_PRINT_AREA = 0.015;
const MAX_DARK_PAGE_BRIGHTNESS = 110;

/** A connected area without an abrupt change. */
interface Region {
  cells: number[];
  medianColor: number;
  borderCellCount: number;
  /** Cells of much brighter marks that the region encloses, such as white text on a dark box. */
  lightPrintCellCount: number;
}

function getTintDistance(first: number, second: number): number {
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
function floodFill(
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

function findLargeRegions(grid: Grid): Region[] {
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
  countLightPrint(grid, regions);
  return regions;
}

/**
 * Separates bare paper, lit or shaded, from pictures and filled boxes. `background` holds packed colours with
 * the strokes removed. Returns a weight in 0..1 per cell, or null for a picture or card with too little paper
 * to measure the light on.
 */
export function findPaperCells(background: Grid): Float32Array | null {
  'worklet';
  const { values } = background;
  const getScore = ({ cells, medianColor }: Region) => cells.length * medianColor ** 2;
  const hasLightPrint = (region: Region) =>
    region.lightPrintCellCount > region.cells.length * MAX_LIGHT_PRINT_AREA;
  const [mainRegion, ...otherRegions] = findLargeRegions(background).sort(
    (first, second) => getScore(second) - getScore(first),
  );
  if (!mainRegion) return null;
  const paperBrightness = mainRegion.medianColor >>> 24;
  if (paperBrightness < MAX_DARK_PAGE_BRIGHTNESS && hasLightPrint(mainRegion)) return null;

  const getPaperWeight = (color: number) => {
    const ratio = (color >>> 24) / paperBrightness;
    const depth = 1 - (ratio < 1 ? ratio : 1 / ratio);
    const maxDistance =
      MAX_LIT_TINT_DISTANCE + (MAX_SHADOW_TINT_DISTANCE - MAX_LIT_TINT_DISTANCE) * depth * depth;
    // The weight fades over the second half of the range, so that a printed gradient gets no contour.
    const weight = 2 - (2 * getTintDistance(color, mainRegion.medianColor)) / maxDistance;
    return ratio < MIN_SHADOW_BRIGHTNESS || weight < 0 ? 0 : weight > 1 ? 1 : weight;
  };
  const weights = Float32Array.from(values, getPaperWeight);
  // A hard shadow is a region of its own, but unlike most print it enters from outside the page.
  const minBorderCellCount = 2 * (background.width + background.height) * MIN_SHADOW_BORDER;
  const shadows = otherRegions.filter(
    (region) =>
      region.borderCellCount > minBorderCellCount &&
      getPaperWeight(region.medianColor) > 0.5 &&
      !hasLightPrint(region),
  );
  const cells = [mainRegion, ...shadows].flatMap((region) =>
    region.cells.filter((cell) => weights[cell] > 0),
  );
  const mask = new Uint8Array(values.length);
  for (const cell of cells) mask[cell] = 1;
  // Print only darkens, so a cell brighter than adjacent paper is paper too, such as a shadow's steep edge.
  floodFill(
    background,
    cells,
    mask,
    (from, to) => values[to] >>> 24 >= values[from] >>> 24 && weights[to] > 0,
  );
  return cells.length < values.length * MIN_PAPER_AREA
    ? null
    : weights.map((weight, cell) => weight * mask[cell]);
}
