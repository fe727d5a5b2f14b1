import { drawImage, IMAGE_FORMATS, runInSkiaScope, type SkiaApi } from '../skia';
import { createQrSymbol, QR_COLORS } from './createQrSymbol';

const MIN_IMAGE_SIZE = 1024;

/** Returns a square PNG of at least 1024 px in which every module covers whole pixels. */
export function renderQrPng(skia: SkiaApi, value: string): Uint8Array {
  const { moduleCount, path } = createQrSymbol(value);
  const moduleSize = Math.ceil(MIN_IMAGE_SIZE / moduleCount);
  const imageSize = moduleSize * moduleCount;
  return runInSkiaScope(skia, (scope) =>
    drawImage(scope, { width: imageSize, height: imageSize }, (canvas, { own }) => {
      const paint = own(skia.Paint());
      paint.setAntiAlias(false);
      paint.setColor(skia.Color(QR_COLORS.dark));
      canvas.scale(moduleSize, moduleSize);
      canvas.drawPath(own(skia.Path.MakeFromSVGString(path)), paint);
    }).encodeToBytes(IMAGE_FORMATS.png),
  );
}
