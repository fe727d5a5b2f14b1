// Only types are imported: the package's entry point needs React Native, and in a browser a loaded CanvasKit.
import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  TileMode,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

export type SkiaApi = typeof Skia;

export const IMAGE_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };
export const RGBA_PIXELS: { colorType: ColorType.RGBA_8888; alphaType: AlphaType.Premul } = {
  colorType: 4,
  alphaType: 2,
};
export const NEAREST_FILTER: FilterMode.Nearest = 0;
export const LINEAR_FILTER: FilterMode.Linear = 1;
export const NO_MIPMAP: MipmapMode.None = 0;
export const CLAMP_TILES: TileMode.Clamp = 0;

/** Owns Skia objects, whose memory the garbage collector frees late on a phone and never in a browser. */
export interface SkiaScope {
  skia: SkiaApi;
  /** Registers `resource` for disposal, and throws when Skia returned null in its place. */
  own<Resource extends { dispose(): void }>(resource: Resource | null): Resource;
}

export function runInSkiaScope<Result>(skia: SkiaApi, work: (scope: SkiaScope) => Result): Result {
  'worklet';
  const resources: { dispose(): void }[] = [];
  try {
    return work({
      skia,
      own(resource) {
        if (!resource) throw new Error('Skia returned null: the input is invalid or memory is exhausted');
        resources.push(resource);
        return resource;
      },
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

/** Returns what `draw` paints on a white CPU surface. The surface and the objects of `draw` are freed at once. */
export function drawImage(
  { skia, own }: SkiaScope,
  { width, height }: Size,
  draw: (canvas: SkCanvas, scope: SkiaScope) => void,
): SkImage {
  'worklet';
  return runInSkiaScope(skia, (drawingScope) => {
    const surface = drawingScope.own(skia.Surface.Make(width, height));
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    draw(canvas, drawingScope);
    return own(surface.makeImageSnapshot());
  });
}

export function decodeImage({ skia, own }: SkiaScope, bytes: Uint8Array): SkImage {
  'worklet';
  return own(skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(bytes))));
}

export function getImageSize(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

export function readRgbaPixels(image: SkImage): Size & { data: Uint8Array } {
  'worklet';
  const size = getImageSize(image);
  const data = image.readPixels(0, 0, { ...size, ...RGBA_PIXELS });
  if (!data) throw new Error(`readPixels failed for an image of ${size.width}x${size.height}`);
  return { ...size, data: data as Uint8Array };
}

/** Shrinks by at most half per step, because bilinear sampling skips pixels at smaller scales. */
export function resizeImage(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  'worklet';
  let result = image;
  while (result.width() !== size.width || result.height() !== size.height) {
    const source = result;
    const width = Math.max(size.width, Math.ceil(source.width() / 2));
    const height = Math.max(size.height, Math.ceil(source.height() / 2));
    result = drawImage(scope, { width, height }, (canvas) => {
      canvas.scale(width / source.width(), height / source.height());
      canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, NO_MIPMAP);
    });
  }
  return result;
}
