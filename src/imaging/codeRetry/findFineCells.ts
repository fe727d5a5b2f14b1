import type { SkImage } from '@shopify/react-native-skia';

import { RGBA_PIXELS } from '@/imaging/skia';

import type { EdgeCell } from './findClusters';

const CELL_SIZE = 32;
const BAND_HEIGHT = CELL_SIZE / 2;
const SAMPLE_STEP = 2;
/** Bounds the work of clustering; a 50 MP image has 100,000 cells. */
const MAX_CELL_COUNT = 3000;

/** Sums brightness differences along a V in each cell of one band, which crosses bars of any direction. */
function measureBand(source: SkImage, top: number, columnCount: number): Float32Array {
  const width = source.width();
  const rgba = source.readPixels(0, top, { width, height: BAND_HEIGHT, ...RGBA_PIXELS });
  if (!rgba) throw new Error(`readPixels failed at row ${top}`);
  return new Float32Array(columnCount).map((_, column) => {
    let magnitude = 0;
    let previousLevel = 0;
    for (let x = 0; x < CELL_SIZE; x += SAMPLE_STEP) {
      const y = x < BAND_HEIGHT ? x : CELL_SIZE - 1 - x;
      const offset = (y * width + column * CELL_SIZE + x) * 4;
      // Up to a constant, this is the premultiplied green channel over mid-grey.
      const level = rgba[offset + 1] - rgba[offset + 3] / 2;
      if (x > 0) magnitude += Math.abs(level - previousLevel);
      previousLevel = level;
    }
    return magnitude;
  });
}

/** Returns the cells of `source` that have the densest edges at full resolution. */
export function findFineCells(source: SkImage): EdgeCell[] {
  const columnCount = Math.floor(source.width() / CELL_SIZE);
  const bands = Array.from({ length: Math.floor(source.height() / BAND_HEIGHT) }, (_, row) =>
    measureBand(source, row * BAND_HEIGHT, columnCount),
  );
  // An empty last column keeps the end of a row from being adjacent to the start of the next.
  const rowStride = columnCount + 1;
  const magnitudes = new Float32Array(bands.length * rowStride);
  for (let row = 1; row < bands.length - 1; row++) {
    // The minimum of three bands is low in text, which has gaps between its lines.
    const minima = bands[row].map((magnitude, column) =>
      Math.min(bands[row - 1][column], magnitude, bands[row + 1][column]),
    );
    magnitudes.set(minima, row * rowStride);
  }
  const threshold = magnitudes.slice().sort().at(-MAX_CELL_COUNT) ?? 0;
  const cells = new Map<number, EdgeCell>();
  magnitudes.forEach((magnitude, index) => {
    if (magnitude <= threshold) return;
    const [x, y] = [
      ((index % rowStride) + 0.5) * CELL_SIZE,
      (Math.floor(index / rowStride) + 0.5) * BAND_HEIGHT,
    ];
    cells.set(index, { x, y, size: CELL_SIZE, magnitude, neighbours: [] });
  });
  for (const [index, cell] of cells) {
    cell.neighbours = [-rowStride, -1, 1, rowStride].flatMap((offset) => cells.get(index + offset) ?? []);
  }
  return [...cells.values()];
}
