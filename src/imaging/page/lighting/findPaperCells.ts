import { dilateGrid, erodeGrid, type Grid } from './cellGrid';
import { countEnclosingEdges } from './countEnclosingEdges';
import { findLargeRegions, floodFill, getTintDistance, type Region } from './regions';

/** A shadow is lit by other sources than the rest of the page, so its tint differs more as it deepens. */
const MAX_LIT_TINT_DISTANCE = 0.15;
const MAX_SHADOW_TINT_DISTANCE = 1.1;
const MIN_SHADOW_BRIGHTNESS = 0.16;
/** A fraction of the page's area. */
const MIN_PAPER_AREA = 0.15;
/** A fraction of the page's perimeter. */
const MIN_SHADOW_BORDER = 0.04;
/** A fraction of a region's area. */
const MAX_LIGHT_PRINT_AREA = 0.015;
const MAX_DARK_PAGE_BRIGHTNESS = 110;
/** One side of a picture or box may fade into the paper, where a flood fill leaks in. */
const MIN_ENCLOSED_SIDE_COUNT = 3;
/** In cells. */
const MASK_SMOOTHING_RADIUS = 3;

interface PaperCells {
  /** 0..1 per cell. */
  weights: Float32Array;
  /** As `weights`, but zero behind a sharp edge, which can be that of a printed band or of a very hard shadow. */
  getConservativeWeights(): Float32Array;
}

/** An opening and then a closing, because a stroke can imitate or hide an edge on a few lines of cells. */
function smoothMask(mask: Grid): Uint32Array {
  'worklet';
  const radius = MASK_SMOOTHING_RADIUS;
  return erodeGrid(dilateGrid(erodeGrid(mask, radius), 2 * radius), radius).values;
}

/**
 * Separates bare paper, lit or shaded, from pictures and filled boxes. `background` holds packed colours with
 * the strokes removed. Returns null for a picture or card with too little paper to measure the light on.
 */
export function findPaperCells(background: Grid): PaperCells | null {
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
  const sideCounts = countEnclosingEdges(background);
  for (const cell of mainRegion.cells) if (sideCounts[cell] >= MIN_ENCLOSED_SIDE_COUNT) weights[cell] = 0;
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
  if (cells.length < values.length * MIN_PAPER_AREA) return null;
  const paperWeights = weights.map((weight, cell) => weight * mask[cell]);
  return {
    weights: paperWeights,
    getConservativeWeights: () => {
      const ambiguityMask = smoothMask({ ...background, values: new Uint32Array(sideCounts) });
      return paperWeights.map((weight, cell) => (ambiguityMask[cell] ? 0 : weight));
    },
  };
}
