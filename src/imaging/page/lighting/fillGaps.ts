import type { Size } from '@/domain/geometry';

/** Four values per cell: red, green and blue, each multiplied by the fourth, a weight in 0..1. */
interface WeightedColors extends Size {
  values: Float32Array;
}

function halveResolution(source: WeightedColors): WeightedColors {
  'worklet';
  const width = (source.width + 1) >> 1;
  const height = (source.height + 1) >> 1;
  const values = new Float32Array(width * height * 4);
  for (let y = 0, offset = 0; y < source.height; y++) {
    for (let x = 0; x < source.width; x++) {
      const target = ((y >> 1) * width + (x >> 1)) * 4;
      for (let channel = 0; channel < 4; channel++) values[target + channel] += source.values[offset++];
    }
  }
  for (let offset = 0; offset < values.length; offset += 4) {
    const weight = values[offset + 3];
    for (let channel = 0; weight > 1 && channel < 4; channel++) values[offset + channel] /= weight;
  }
  return { width, height, values };
}

/** Raises every weight to 1 in place, by interpolating from coarser copies. The weights must sum to at least 1. */
export function fillGaps(colors: WeightedColors): void {
  'worklet';
  const levels = [colors];
  while (levels[0].values.length > 4) levels.unshift(halveResolution(levels[0]));
  for (let level = 1; level < levels.length; level++) {
    const coarse = levels[level - 1];
    const { width, height, values } = levels[level];
    const getFarIndex = (index: number, count: number) =>
      Math.max(0, Math.min(count - 1, (index >> 1) + (index % 2 ? 1 : -1)));
    const farColumns = Array.from({ length: width }, (_, x) => getFarIndex(x, coarse.width) * 4);
    for (let y = 0, offset = 0; y < height; y++) {
      const nearRow = (y >> 1) * coarse.width * 4;
      const farRow = getFarIndex(y, coarse.height) * coarse.width * 4;
      for (let x = 0; x < width; x++, offset += 4) {
        const missingWeight = 1 - values[offset + 3];
        if (missingWeight === 0) continue;
        for (let channel = 0; channel < 4; channel++) {
          const near = (x >> 1) * 4 + channel;
          const far = farColumns[x] + channel;
          values[offset + channel] +=
            (missingWeight *
              (9 * coarse.values[nearRow + near] +
                3 * (coarse.values[nearRow + far] + coarse.values[farRow + near]) +
                coarse.values[farRow + far])) /
            16;
        }
      }
    }
  }
}
