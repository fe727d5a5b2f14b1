import fc from 'fast-check';
import sharp from 'sharp';

import { isTruncatedImage, supportsTransparency } from '../photoBytes';

const encodeImage = (format, options) =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .toFormat(format, options)
    .toBuffer();

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
])(
  'a %s file with options %j is truncated when cut anywhere, and whole with any trailer',
  async (format, options) => {
    const bytes = await encodeImage(format, options);
    fc.assert(
      fc.property(fc.integer({ min: 8, max: bytes.length - 1 }), fc.uint8Array(), (length, trailer) => {
        expect(isTruncatedImage(bytes.subarray(0, length))).toBe(true);
        expect(isTruncatedImage(Buffer.concat([bytes, trailer]))).toBe(false);
      }),
      { seed: 1 },
    );
  },
);

test('the end marker of an EXIF thumbnail does not hide a truncation', async () => {
  const bytes = await encodeImage('jpeg');
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xda, 0xff, 0xd9]);
  expect(isTruncatedImage(Buffer.concat([header, bytes.subarray(2, -4)]))).toBe(true);
});

test.each([
  ['png', true],
  ['webp', true],
  ['gif', true],
  ['jpeg', false],
])('supportsTransparency of %s is %s', async (format, expected) => {
  expect(supportsTransparency((await encodeImage(format)).subarray(0, 8))).toBe(expected);
});
