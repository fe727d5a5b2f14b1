import type { SkImage } from '@shopify/react-native-skia';

import { limitLongSide } from '@/domain/documents/pageGeometry';
import type { PageFilter } from '@/domain/documents/types';

import {
  CLAMP_TILES,
  drawImage,
  getImageSize,
  LINEAR_FILTER,
  NEAREST_FILTER,
  NO_MIPMAP,
  readRgbaPixels,
  resizeImage,
  RGBA_PIXELS,
  type SkiaScope,
} from '../skia';
import { estimateLighting, LIGHTING_LONG_SIDE, type Lighting } from './lighting/estimateLighting';

/** Dividing by the paper's colour removes shadows and colour casts; a tone curve follows. */
const TONE_SHADER = `
  uniform shader page;
  uniform shader paperColors;
  uniform float saturation;
  uniform float blackPoint;
  uniform float gain;
  uniform float midtoneDarkening;
  uniform float3 outputPaper;
  half4 main(float2 position) {
    float3 color = page.eval(position).rgb / paperColors.eval(position).rgb;
    color = mix(float3(dot(color, float3(0.3, 0.59, 0.11))), color, saturation);
    color = saturate((color - blackPoint) * gain);
    return half4(mix(color, color * color, midtoneDarkening) * outputPaper, 1);
  }`;

/** The narrow ramp antialiases the edges of strokes. */
const THRESHOLD_SHADER = `
  uniform shader page;
  uniform shader thresholds;
  half4 main(float2 position) {
    float ratio = dot(page.eval(position).rgb, float3(0.3333)) / thresholds.eval(position).r;
    return half4(half3(saturate(ratio * 12 - 11.5)), 1);
  }`;

/** `inkStretch` is the part of the ink's brightness that is mapped to black. */
const TONES = {
  auto: { saturation: 1, inkStretch: 0.4, whitePoint: 0.96, midtoneDarkening: 0.2 },
  grayscale: { saturation: 0, inkStretch: 0.5, whitePoint: 0.93, midtoneDarkening: 0.3 },
  document: { saturation: 1.1, inkStretch: 0.75, whitePoint: 0.89, midtoneDarkening: 0.6 },
};

/** A weak tint comes from the light and is mostly removed; a strong one is the paper's own and stays. */
function getNaturalPaperColor({ paperTint }: Lighting): number[] {
  'worklet';
  const tintStrength = 1 - Math.min(...paperTint);
  const retainedFraction = Math.min(1, 0.15 + 2.5 * tintStrength ** 2);
  return paperTint.map((channel) => 0.98 * (1 - (1 - channel) * retainedFraction));
}

function getToneUniforms(filter: keyof typeof TONES, lighting: Lighting): number[] {
  'worklet';
  const { saturation, inkStretch, whitePoint, midtoneDarkening } = TONES[filter];
  const blackPoint = Math.min(lighting.inkLevel, 0.55) * inkStretch;
  const outputPaper = filter === 'auto' ? getNaturalPaperColor(lighting) : [1, 1, 1];
  return [saturation, blackPoint, 1 / (whitePoint - blackPoint), midtoneDarkening, ...outputPaper];
}

function drawFiltered(
  scope: SkiaScope,
  page: SkImage,
  filter: Exclude<PageFilter, 'original'>,
  lighting: Lighting,
): SkImage {
  'worklet';
  const { width, height } = lighting;
  const { source, cellPixels, uniforms } =
    filter === 'bw'
      ? { source: THRESHOLD_SHADER, cellPixels: lighting.getThresholds(), uniforms: [] }
      : {
          source: TONE_SHADER,
          cellPixels: filter === 'document' ? lighting.paperColors : lighting.getConservativePaperColors(),
          uniforms: getToneUniforms(filter, lighting),
        };
  return drawImage(scope, getImageSize(page), (canvas, { skia, own }) => {
    const cells = own(
      skia.Image.MakeImage(
        { width, height, ...RGBA_PIXELS },
        own(skia.Data.fromBytes(cellPixels)),
        width * 4,
      ),
    );
    const cellsToPage = own(skia.Matrix([page.width() / width, 0, 0, 0, page.height() / height, 0, 0, 0, 1]));
    const children = [
      own(page.makeShaderOptions(CLAMP_TILES, CLAMP_TILES, NEAREST_FILTER, NO_MIPMAP)),
      own(cells.makeShaderOptions(CLAMP_TILES, CLAMP_TILES, LINEAR_FILTER, NO_MIPMAP, cellsToPage)),
    ];
    const paint = own(skia.Paint());
    paint.setShader(own(own(skia.RuntimeEffect.Make(source)).makeShaderWithChildren(uniforms, children)));
    canvas.drawPaint(paint);
  });
}

/** Returns one image of the cropped `page` for each of `filters`. */
export function applyFilters(scope: SkiaScope, page: SkImage, filters: readonly PageFilter[]): SkImage[] {
  'worklet';
  let lighting: Lighting | undefined;
  return filters.map((filter) => {
    if (filter === 'original') return page;
    lighting ??= estimateLighting(
      readRgbaPixels(resizeImage(scope, page, limitLongSide(getImageSize(page), LIGHTING_LONG_SIDE))),
    );
    return drawFiltered(scope, page, filter, lighting);
  });
}
