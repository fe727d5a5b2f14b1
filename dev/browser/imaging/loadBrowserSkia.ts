import type { SkiaApi } from '@/imaging/skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';

let skiaPromise: Promise<SkiaApi> | undefined;

/** Loads only the drawing API, because the package's entry point needs a DOM, which a worker lacks. */
export function loadBrowserSkia(wasmUrl: string): Promise<SkiaApi> {
  // Each build of the package declares its own, nominally distinct enums.
  return (skiaPromise ??= initializeCanvasKit({ locateFile: () => wasmUrl }).then(
    (canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi,
  ));
}
