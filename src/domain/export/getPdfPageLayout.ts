import type { Size } from '../geometry';
import type { PaperSize } from './exportOptions';
import { fitSize } from '../documents/pageGeometry';

/** In points of 1/72 inch. */
const PAPER_SIDES = {
  a4: { shortSide: 595.28, longSide: 841.89 },
  letter: { shortSide: 612, longSide: 792 },
};

/**
 * Returns the PDF page and the position of an image of `imageSize` on it, in points. The page turns to the
 * image's orientation, and the image is centred, uncropped and undistorted.
 */
export function getPdfPageLayout(imageSize: Size, paperSize: PaperSize) {
  const sideRatio = Math.min(imageSize.width, imageSize.height) / Math.max(imageSize.width, imageSize.height);
  const { shortSide, longSide } =
    paperSize === 'fit'
      ? { shortSide: PAPER_SIDES.a4.longSide * sideRatio, longSide: PAPER_SIDES.a4.longSide }
      : PAPER_SIDES[paperSize];
  const page: Size =
    imageSize.width > imageSize.height
      ? { width: longSide, height: shortSide }
      : { width: shortSide, height: longSide };
  const { width, height } = fitSize(imageSize, page);
  return { page, image: { x: (page.width - width) / 2, y: (page.height - height) / 2, width, height } };
}
