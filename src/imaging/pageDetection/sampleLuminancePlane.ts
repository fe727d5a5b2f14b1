import { limitLongSide } from '@/domain/documents/pageGeometry';

import { downsampleChannel } from './downsampleChannel';
import { LIVE_FRAME_LONG_SIDE, type PixelImage } from './pixelImage';

/** Reduces a camera luminance plane to the live frame that `detectPageQuad` takes. */
export function sampleLuminancePlane(
  plane: Uint8Array,
  width: number,
  height: number,
  bytesPerRow: number,
): PixelImage {
  'worklet';
  const size = limitLongSide({ width, height }, LIVE_FRAME_LONG_SIDE);
  const data = downsampleChannel(
    { data: plane, width, height, pixelStride: 1, rowStride: bytesPerRow },
    size,
  );
  return { data, width: size.width, height: size.height, channelCount: 1 };
}
