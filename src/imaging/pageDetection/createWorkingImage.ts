import { limitLongSide } from '@/domain/documents/pageGeometry';
import type { Size } from '@/domain/geometry';

import { downsampleChannel } from './downsampleChannel';
import type { PixelImage } from './pixelImage';

/** At this size the outline of a page is distinct, and most print and fine texture are averaged out. */
const WORKING_LONG_SIDE = 240;

/** The reduced image on which the search runs. */
export interface WorkingImage extends Size {
  /** Luminance, then two chroma planes if the source has colour. */
  planes: (Uint8Array | Uint8ClampedArray | Int16Array)[];
}

export function createWorkingImage(image: PixelImage): WorkingImage {
  'worklet';
  const { width, height } = limitLongSide(image, WORKING_LONG_SIDE);
  const readChannel = (channel: number) =>
    downsampleChannel(
      {
        data: image.data.subarray(channel),
        width: image.width,
        height: image.height,
        pixelStride: image.channelCount,
        rowStride: image.width * image.channelCount,
      },
      { width, height },
    );
  if (image.channelCount === 1) {
    const isReduced = width < image.width || height < image.height;
    return { width, height, planes: [isReduced ? readChannel(0) : image.data] };
  }

  const [reds, greens, blues] = [0, 1, 2].map(readChannel);
  const pixelCount = width * height;
  const luminance = new Uint8Array(pixelCount);
  const blueYellow = new Int16Array(pixelCount);
  const greenRed = new Int16Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = reds[index];
    const green = greens[index];
    const blue = blues[index];
    luminance[index] = (red + 2 * green + blue + 2) >> 2;
    blueYellow[index] = blue - ((red + green) >> 1);
    greenRed[index] = green - red;
  }
  return { width, height, planes: [luminance, blueYellow, greenRed] };
}

/** Returns the index of the pixel at (x, y), clamped to the image. */
export function getNearestPixel({ width, height }: WorkingImage, x: number, y: number): number {
  'worklet';
  const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
  const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
  return row * width + column;
}
