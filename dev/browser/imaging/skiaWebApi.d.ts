// The package's compiled builds have no declarations beside them.
declare module '@shopify/react-native-skia/lib/*/skia/web' {
  export function JsiSkApi(canvasKit: import('canvaskit-wasm').CanvasKit): import('@/imaging/skia').SkiaApi;
}
