import type { Quad } from '@/domain/geometry';

import type { PixelImage } from './pixelImage';

export { LIVE_FRAME_LONG_SIDE, PHOTO_LONG_SIDE, type PixelImage } from './pixelImage';

/** Returns the page's corners, normalised to 0..1, or null when `image` shows no page. */
export function detectPageQuad({ data, width, height, channelCount }: PixelImage): Quad | null {
  'worklet';
  const step = Math.ceil(Math.max(width, height) / 240);
  let sum = 0;
  let count = 0;
  for (let index = 0; index < width * height; index += step, count++) sum += data[index * channelCount];
  const threshold = sum / count + 20;
  const quad: Quad = [
    { x: 1, y: 1 },
    { x: 0, y: 1 },
    { x: 0, y: 0 },
    { x: 1, y: 0 },
  ];
  for (let row = 0; row < height; row += step) {
    for (let column = 0; column < width; column += step) {
      if (data[(row * width + column) * channelCount] < threshold) continue;
      const x = (column + 0.5) / width;
      const y = (row + 0.5) / height;
      if (x + y < quad[0].x + quad[0].y) quad[0] = { x, y };
      if (x - y > quad[1].x - quad[1].y) quad[1] = { x, y };
      if (x + y > quad[2].x + quad[2].y) quad[2] = { x, y };
      if (x - y < quad[3].x - quad[3].y) quad[3] = { x, y };
    }
  }
  return quad[2].x - quad[0].x > 0.1 && quad[2].y - quad[0].y > 0.1 ? quad : null;
}
