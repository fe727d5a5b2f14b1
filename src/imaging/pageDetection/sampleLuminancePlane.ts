import { LIVE_FRAME_LONG_SIDE, type PixelImage } from './pixelImage';

/** Reduces a camera luminance plane to the live frame that `detectPageQuad` takes. */
export function sampleLuminancePlane(
  plane: Uint8Array,
  width: number,
  height: number,
  bytesPerRow: number,
): PixelImage {
  'worklet';
  const step = Math.max(1, Math.max(width, height) / LIVE_FRAME_LONG_SIDE);
  const frameWidth = Math.floor(width / step);
  const frameHeight = Math.floor(height / step);
  const data = new Uint8Array(frameWidth * frameHeight);
  for (let y = 0; y < frameHeight; y++) {
    const rowOffset = Math.floor((y + 0.5) * step) * bytesPerRow;
    for (let x = 0; x < frameWidth; x++)
      data[y * frameWidth + x] = plane[rowOffset + Math.floor((x + 0.5) * step)];
  }
  return { data, width: frameWidth, height: frameHeight, channelCount: 1 };
}
