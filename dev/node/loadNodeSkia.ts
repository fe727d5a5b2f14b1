import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';

import type { SkiaApi } from '@/imaging/skia';

let skiaPromise: Promise<SkiaApi> | undefined;

export function loadNodeSkia(): Promise<SkiaApi> {
  return (skiaPromise ??= initializeCanvasKit().then(JsiSkApi));
}
