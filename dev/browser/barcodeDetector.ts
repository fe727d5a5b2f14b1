import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

export const ZXING_MODULE_OVERRIDES = { locateFile: () => Asset.fromModule(zxingWasm).uri };

/** Gives expo-camera a bundled decoder; by default it downloads one from a CDN. */
export function installBarcodeDetector(): void {
  void prepareZXingModule({ overrides: ZXING_MODULE_OVERRIDES, fireImmediately: true });
  Object.assign(globalThis, { BarcodeDetector });
}
