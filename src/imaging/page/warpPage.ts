import type { SkImage } from '@shopify/react-native-skia';

import { limitLongSide, scaleQuad } from '@/domain/documents/pageGeometry';
import type { Quad } from '@/domain/geometry';

import {
  CLAMP_TILES,
  decodeImage,
  drawImage,
  getImageSize,
  LINEAR_FILTER,
  NO_MIPMAP,
  resizeImage,
  runInSkiaScope,
  type SkiaScope,
} from '../skia';
import { estimatePageSize } from './estimatePageSize';
import { getHomography, invertMatrix } from './homography';

/** Below this scale, bilinear sampling drops thin strokes unless the photo is halved first. */
const MIN_SAMPLING_SCALE = 0.5;

/** Returns the area within `corners` as an upright rectangle whose top-left corner is `corners[0]`. */
export function warpPage(
  scope: SkiaScope,
  originalBytes: Uint8Array,
  corners: Quad,
  longSide: number,
): SkImage {
  'worklet';
  return runInSkiaScope(scope.skia, (photoScope) => {
    const { skia, own } = photoScope;
    const original = decodeImage(photoScope, originalBytes);
    const { width, height } = getImageSize(original);
    const fullSize = estimatePageSize(corners, { width, height });
    const size = limitLongSide(fullSize, longSide);
    let reduction = 1;
    while ((reduction * longSide) / Math.max(fullSize.width, fullSize.height) < MIN_SAMPLING_SCALE)
      reduction *= 2;
    const photoSize = { width: Math.ceil(width / reduction), height: Math.ceil(height / reduction) };
    const photo = resizeImage(photoScope, original, photoSize);

    const rowScales = [size.width, size.height, 1];
    const photoToPage = invertMatrix(getHomography(scaleQuad(corners, photoSize))).map(
      (value, index) => value * rowScales[Math.floor(index / 3)],
    );
    const paint = own(skia.Paint());
    paint.setShader(
      own(
        photo.makeShaderOptions(
          CLAMP_TILES,
          CLAMP_TILES,
          LINEAR_FILTER,
          NO_MIPMAP,
          own(skia.Matrix(photoToPage)),
        ),
      ),
    );
    return drawImage(scope, size, (canvas) => canvas.drawPaint(paint));
  });
}
