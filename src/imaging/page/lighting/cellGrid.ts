import type { Size } from '@/domain/geometry';

/** The side of a cell in pixels of the analysed image: about 1.2 mm of an A4 page. */
const CELL_SIDE = 3;
/** In pixels, between the three samples of a second difference. */
const CURVATURE_SPACING = 2;

export interface Grid extends Size {
  values: Uint32Array;
}

export interface CellGrids {
  /** The brightest pixel of each cell as bytes brightness, red, green, blue, so that colours sort by brightness. */
  brightest: Grid;
  /** The lowest brightness in each cell, 0..255. */
  darkest: Grid;
  /** The brightness of every pixel. */
  greyImage: Size & { data: Uint8Array };
}

export function sampleCells(image: Size & { data: Uint8Array }): CellGrids {
  'worklet';
  const { data } = image;
  const width = Math.ceil(image.width / CELL_SIDE);
  const height = Math.ceil(image.height / CELL_SIDE);
  const brightest = new Uint32Array(width * height);
  const darkest = new Uint32Array(width * height).fill(255);
  const grey = new Uint8Array(image.width * image.height);
  const columns = Uint32Array.from({ length: image.width }, (_, x) => (x * width) / image.width);
  for (let y = 0, offset = 0; y < image.height; y++) {
    const rowStart = Math.floor((y * height) / image.height) * width;
    for (let x = 0; x < columns.length; x++, offset += 4) {
      const cell = rowStart + columns[x];
      const brightness = ((data[offset] + data[offset + 1] + data[offset + 2]) / 3) | 0;
      grey[offset >> 2] = brightness;
      if (brightness < darkest[cell]) darkest[cell] = brightness;
      if (brightness > brightest[cell] >>> 24) {
        brightest[cell] =
          (brightness << 24) | (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
      }
    }
  }
  return {
    brightest: { width, height, values: brightest },
    darkest: { width, height, values: darkest },
    greyImage: { ...image, data: grey },
  };
}

/** Returns the highest second difference of brightness in each cell: large at ink, small at a blurred shadow. */
export function sampleCurvature({ greyImage, darkest: { width, height } }: CellGrids): Grid {
  'worklet';
  const { data } = greyImage;
  const values = new Uint32Array(width * height);
  const rowSpacing = CURVATURE_SPACING * greyImage.width;
  const columnScale = width / greyImage.width;
  const endX = greyImage.width - CURVATURE_SPACING;
  for (let y = CURVATURE_SPACING; y < greyImage.height - CURVATURE_SPACING; y++) {
    const rowStart = Math.floor((y * height) / greyImage.height) * width;
    for (let x = CURVATURE_SPACING, index = y * greyImage.width + x; x < endX; x++, index++) {
      const rowSum = data[index - CURVATURE_SPACING] + data[index + CURVATURE_SPACING];
      const columnSum = data[index - rowSpacing] + data[index + rowSpacing];
      const curvature = (rowSum > columnSum ? rowSum : columnSum) - 2 * data[index];
      const cell = rowStart + ((x * columnScale) | 0);
      if (curvature > values[cell]) values[cell] = curvature;
    }
  }
  return { width, height, values };
}

/** Filters along rows and transposes, so that two calls cover a square. */
function filterRows({ width, height, values }: Grid, radius: number, isMaximum: boolean): Grid {
  'worklet';
  const result = new Uint32Array(values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const end = y * width + (x + radius < width ? x + radius : width - 1);
      let extreme = values[end];
      for (let index = y * width + (x > radius ? x - radius : 0); index < end; index++) {
        if (values[index] > extreme === isMaximum) extreme = values[index];
      }
      result[x * height + y] = extreme;
    }
  }
  return { width: height, height: width, values: result };
}

/** Replaces each cell with the maximum within `radius` cells. */
export function dilateGrid(grid: Grid, radius: number): Grid {
  'worklet';
  return filterRows(filterRows(grid, radius, true), radius, true);
}

/** Replaces each cell with the minimum within `radius` cells. */
export function erodeGrid(grid: Grid, radius: number): Grid {
  'worklet';
  return filterRows(filterRows(grid, radius, false), radius, false);
}
