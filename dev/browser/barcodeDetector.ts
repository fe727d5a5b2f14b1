import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera a bundled decoder; by default it downloads one from a CDN. */
export function installBarcodeDetector(): void {
  void prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri },
    fireImmediately: true,
  });
  Object.assign(globalThis, { BarcodeDetector });
}
