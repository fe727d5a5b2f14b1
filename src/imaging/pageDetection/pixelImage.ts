/** Row-major pixels without row padding: luminance (1 channel) or RGBA (4 channels). */
export interface PixelImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channelCount: 1 | 4;
}

/** Long side, in pixels, of the luminance frame that `sampleLuminancePlane` returns. */
export const LIVE_FRAME_LONG_SIDE = 200;

/** Long side, in pixels, to which callers reduce a photo before `detectPageQuad`. */
export const PHOTO_LONG_SIDE = 960;
