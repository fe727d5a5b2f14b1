import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { drawImage, RGBA_PIXELS, type SkiaScope } from '@/imaging/skia';

import type { OrientedRect } from './orientedRect';

/** RGBA pixels whose three colour channels are equal. */
export interface GreyPixels extends Size {
  data: Uint8Array;
}

const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114];

export function createSkiaImage({ skia, own }: SkiaScope, { data, width, height }: GreyPixels): SkImage {
  return own(
    skia.Image.MakeImage({ width, height, ...RGBA_PIXELS }, own(skia.Data.fromBytes(data)), width * 4),
  );
}

export function createGreyPaint({ skia, own }: SkiaScope, isInverted = false): SkPaint {
  const row = [...LUMINANCE_WEIGHTS.map((weight) => (isInverted ? -weight : weight)), 0, Number(isInverted)];
  const paint = own(skia.Paint());
  paint.setColorFilter(own(skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0])));
  return paint;
}

/** Returns the part `rect` of what `draw` paints, upright and stretched to `size`. */
export function drawRect(
  scope: SkiaScope,
  rect: OrientedRect,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return drawImage(scope, size, (canvas) => {
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(size.width / rect.width, size.height / rect.height);
    canvas.rotate((-rect.angle * 180) / Math.PI, 0, 0);
    canvas.translate(-rect.center.x, -rect.center.y);
    draw(canvas);
  });
}
