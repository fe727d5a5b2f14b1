import type { Grid } from './cellGrid';

/** Print reflects at most this fraction of the light that the paper beside it does. */
const MAX_PRINT_REFLECTANCE = 0.88;
/** An edge is sharp when this fraction of its change over seven cells falls within three. */
const MIN_EDGE_SHARPNESS = 0.8;

/** Walks one line of cells and increments `sideCounts` wherever a sharp drop has not been reversed. */
function countEnclosedCells(
  brightness: Uint8Array,
  sideCounts: Uint8Array,
  start: number,
  stride: number,
  length: number,
): void {
  'worklet';
  let reflectance = 1;
  let paperBrightness = 0;
  for (let index = 4, cell = start + 4 * stride; index < length; index++, cell += stride) {
    if (reflectance >= 1) {
      reflectance = 1;
      paperBrightness = brightness[cell - stride];
    }
    const before = brightness[cell - 2 * stride];
    const change = index < length - 3 ? brightness[cell + stride] - before : 0;
    const minChange = before * (1 - MAX_PRINT_REFLECTANCE);
    if (change > minChange || -change > minChange) {
      const wideChange = brightness[cell + 3 * stride] - brightness[cell - 4 * stride];
      if (wideChange / change < 1 / MIN_EDGE_SHARPNESS)
        reflectance *= (brightness[cell] + 1) / (brightness[cell - stride] + 1);
    }
    if (reflectance < MAX_PRINT_REFLECTANCE && brightness[cell] < paperBrightness * MAX_PRINT_REFLECTANCE)
      sideCounts[cell]++;
  }
}

/** Returns for each cell the number of sides, 0..4, on which a sharp edge separates it from brighter paper. */
export function countEnclosingEdges({ width, height, values }: Grid): Uint8Array {
  'worklet';
  const brightness = new Uint8Array(values.map((color) => color >>> 24));
  const sideCounts = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    countEnclosedCells(brightness, sideCounts, y * width, 1, width);
    countEnclosedCells(brightness, sideCounts, (y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    countEnclosedCells(brightness, sideCounts, x, width, height);
    countEnclosedCells(brightness, sideCounts, (height - 1) * width + x, -width, height);
  }
  return sideCounts;
}
