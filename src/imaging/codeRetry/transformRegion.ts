import type { SkImage } from '@shopify/react-native-skia';

import { getScaleForPixelCount, scaleSize } from '@/domain/codes/imageLimits';
import {
  CLAMP_TILES,
  drawImage,
  getImageSize,
  LINEAR_FILTER,
  NEAREST_FILTER,
  NO_MIPMAP,
  type SkiaScope,
} from '@/imaging/skia';

import { createGreyPaint, createSkiaImage, drawRect, type GreyPixels } from './greyPixels';
import { getImageRect } from './orientedRect';

const MAX_ENLARGED_PIXEL_COUNT = 1_000_000;
/** Restores the quiet zone of a code that was cropped without one, as a fraction of the long side. */
const MARGIN_RATIO = 0.04;

/** Amplifies the difference between two blurs of an image. Sigmas are in pixels of the region. */
export interface DetailFilter {
  noiseSigma: number;
  baseSigma: number;
  gain: number;
  /** 1 adds the detail to the base, which sharpens; 0 adds it to mid-grey, which evens out the lighting. */
  baseWeight: number;
}

export interface TransformStep {
  scale?: number;
  /** In radians. */
  angle?: number;
  isInverted?: boolean;
  filter?: DetailFilter;
}

const DETAIL_SHADER = `
uniform shader smoothed;
uniform shader base;
uniform float gain;
uniform float baseWeight;

half4 main(float2 position) {
  half baseLevel = base.eval(position).r;
  return half4(half3(mix(0.5, baseLevel, baseWeight) + gain * (smoothed.eval(position).r - baseLevel)), 1);
}`;

function blurImage(scope: SkiaScope, image: SkImage, sigma: number): SkImage {
  if (sigma === 0) return image;
  return drawImage(scope, getImageSize(image), (canvas, { skia, own }) => {
    const paint = own(skia.Paint());
    paint.setImageFilter(own(skia.ImageFilter.MakeBlur(sigma, sigma, CLAMP_TILES)));
    canvas.drawImage(image, 0, 0, paint);
  });
}

export function amplifyDetail(scope: SkiaScope, image: SkImage, filter: DetailFilter): SkImage {
  return drawImage(scope, getImageSize(image), (canvas, drawingScope) => {
    const { skia, own } = drawingScope;
    const blurs = [filter.noiseSigma, filter.baseSigma].map((sigma) =>
      own(
        blurImage(drawingScope, image, sigma).makeShaderOptions(
          CLAMP_TILES,
          CLAMP_TILES,
          NEAREST_FILTER,
          NO_MIPMAP,
        ),
      ),
    );
    const effect = own(skia.RuntimeEffect.Make(DETAIL_SHADER));
    const paint = own(skia.Paint());
    paint.setShader(own(effect.makeShaderWithChildren([filter.gain, filter.baseWeight], blurs)));
    canvas.drawPaint(paint);
  });
}

/** Filters, scales, rotates and inverts a region, and surrounds it with a white margin. */
export function transformRegion(
  scope: SkiaScope,
  pixels: GreyPixels,
  { scale = 1, angle = 0, isInverted, filter }: TransformStep,
): SkImage {
  const original = createSkiaImage(scope, pixels);
  const image = filter ? amplifyDetail(scope, original, filter) : original;
  const bounds = getImageRect(pixels, angle);
  const margins = 2 * Math.ceil(MARGIN_RATIO * Math.max(pixels.width, pixels.height));
  const rect = { ...bounds, width: bounds.width + margins, height: bounds.height + margins };
  const maxScale = Math.max(1, getScaleForPixelCount(rect, MAX_ENLARGED_PIXEL_COUNT));
  const paint = isInverted ? createGreyPaint(scope, true) : null;
  return drawRect(scope, rect, scaleSize(rect, Math.min(scale, maxScale)), (canvas) =>
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NO_MIPMAP, paint),
  );
}
