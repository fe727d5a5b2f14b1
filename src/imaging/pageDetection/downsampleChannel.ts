import type { Size } from '@/domain/geometry';

import type { PixelImage } from './pixelImage';

/** One channel of an image: pixel (x, y) is `data[y * rowStride + x * pixelStride]`. */
interface StridedChannel extends Size {
  data: PixelImage['data'];
  pixelStride: number;
  rowStride: number;
}

/**
 * Averages four samples per output pixel on a rotated grid. Each sample has its own row and column, so
 * horizontal and vertical edges are smoothed as by a 4x4 box filter at a quarter of the reads.
 */
export function downsampleChannel(source: StridedChannel, { width, height }: Size): Uint8Array {
  'worklet';
  const { data, pixelStride, rowStride } = source;
  const getOffsets = (count: number, sourceCount: number, stride: number) =>
    [0.125, 0.375, 0.625, 0.875].map((phase) =>
      new Int32Array(count).map((_, index) => Math.floor(((index + phase) * sourceCount) / count) * stride),
    );
  const [columns0, columns1, columns2, columns3] = getOffsets(width, source.width, pixelStride);
  const rowOffsets = getOffsets(height, source.height, rowStride);
  const output = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const row0 = rowOffsets[0][y];
    const row1 = rowOffsets[1][y];
    const row2 = rowOffsets[2][y];
    const row3 = rowOffsets[3][y];
    for (let x = 0; x < width; x++, index++) {
      const sum =
        data[row0 + columns1[x]] +
        data[row1 + columns3[x]] +
        data[row2 + columns0[x]] +
        data[row3 + columns2[x]];
      output[index] = (sum + 2) >> 2;
    }
  }
  return output;
}
