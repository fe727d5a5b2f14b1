import type { SkiaApi } from '@/imaging/skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';

let skiaPromise: Promise<SkiaApi> | undefined;

export function loadNodeSkia(): Promise<SkiaApi> {
  // Each build of the package declares its own, nominally distinct enums.
  return (skiaPromise ??= initializeCanvasKit().then(
    (canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi,
  ));
}
