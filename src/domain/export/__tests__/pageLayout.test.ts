import fc from 'fast-check';

import { MAX_PAGE_COUNT } from '../../documents/limits';
import { MAX_PDF_BYTE_COUNT } from '../exportOptions';
import { getPdfPageLayout } from '../getPdfPageLayout';
import { getNextQuality, getReducedLongSide, REDUCED_SIZES } from '../reducedSizes';

const sideArbitrary = fc.integer({ min: 50, max: 3000 });
const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });

test('an image is centred on its PDF page, undistorted, and touches two opposite edges', () => {
  fc.assert(
    fc.property(sizeArbitrary, fc.constantFrom('a4', 'letter', 'fit'), (size, paperSize) => {
      const { page, image } = getPdfPageLayout(size, paperSize);
      expect(image.width / image.height).toBeCloseTo(size.width / size.height);
      expect(2 * image.x + image.width).toBeCloseTo(page.width);
      expect(2 * image.y + image.height).toBeCloseTo(page.height);
      expect((paperSize === 'fit' ? Math.max : Math.min)(image.x, image.y)).toBeCloseTo(0);
      expect(page.width > page.height).toBe(size.width > size.height);
    }),
    { seed: 1 },
  );
});

test.each([
  ['an A4 page to 144 dots per inch', { width: 2121, height: 3000 }, 1681],
  ['neither a long receipt', { width: 500, height: 3000 }, 3000],
  ['nor a small page', { width: 600, height: 400 }, 600],
])('Small reduces %s', (_, size, expectedLongSide) => {
  expect(getReducedLongSide(size, REDUCED_SIZES.small.maxPixelCount)).toBe(expectedLongSide);
});

test('the quality falls until the size fits or the minimum quality is reached', () => {
  expect(getNextQuality(70, 300_000, 300_000)).toBeNull();
  expect(getNextQuality(70, 300_001, 300_000)).toBeLessThan(70);
  expect(getNextQuality(getNextQuality(70, 9e6, 300_000), 9e6, 300_000)).toBeNull();
});

test('the longest document fits in a PDF at each reduced size', () => {
  for (const { maxJpegByteCount } of Object.values(REDUCED_SIZES)) {
    expect(MAX_PAGE_COUNT * maxJpegByteCount).toBeLessThanOrEqual(MAX_PDF_BYTE_COUNT);
  }
});
