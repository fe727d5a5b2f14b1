import fc from 'fast-check';

import { MAX_PAGE_COUNT } from '../../documents/limits';
import { MAX_PDF_BYTE_COUNT } from '../exportOptions';
import { getPdfPageLayout } from '../getPdfPageLayout';
import { getExportScale, getNextQuality, SIZE_LIMITS } from '../imageSizes';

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

test('Small reduces an A4 page to 144 dots per inch, and keeps the resolution of a long receipt', () => {
  const a4HeightInches = 11.69;
  expect((3000 * getExportScale({ width: 2121, height: 3000 }, 'small')) / a4HeightInches).toBeCloseTo(
    144,
    0,
  );
  expect(getExportScale({ width: 500, height: 3000 }, 'small')).toBe(1);
});

test('the quality falls until the size fits or the minimum quality is reached', () => {
  expect(getNextQuality(70, 300_000, 'small')).toBeNull();
  expect(getNextQuality(70, 300_001, 'small')).toBeLessThan(70);
  expect(getNextQuality(getNextQuality(70, 9e6, 'small'), 9e6, 'small')).toBeNull();
});

test('the longest document fits in a Medium PDF', () => {
  expect(MAX_PAGE_COUNT * SIZE_LIMITS.medium.maxJpegByteCount).toBeLessThanOrEqual(MAX_PDF_BYTE_COUNT);
});
