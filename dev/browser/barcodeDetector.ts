import { BarcodeDetector, type BarcodeDetectorOptions, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

export const ZXING_MODULE_OVERRIDES = { locateFile: () => Asset.fromModule(zxingWasm).uri };

/** With `code_39`, ZXing rewrites values that are also valid in Code 32 or full ASCII mode. */
class StandardCode39Detector extends BarcodeDetector {
  constructor({ formats }: BarcodeDetectorOptions = {}) {
    super({ formats: formats?.map((format) => (format === 'code_39' ? 'code_39_standard' : format)) });
  }
}

/** Gives expo-camera a bundled decoder; by default it downloads one from a CDN. */
export function installBarcodeDetector(): void {
  void prepareZXingModule({ overrides: ZXING_MODULE_OVERRIDES, fireImmediately: true });
  Object.assign(globalThis, { BarcodeDetector: StandardCode39Detector });
}
