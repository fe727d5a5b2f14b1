import sharp from 'sharp';

import { createCodeImage } from './createCodeImage';

export const EAN_13_VALUE = '4006381333931';

export function createBlankImage(width, height, background = 'white') {
  return sharp({ create: { width, height, background, channels: 3 } });
}

/** Returns a sharp pipeline of a phone screenshot: lines of text, and `codeImage` on a card at `top`. */
export function createScreenshot(
  codeImage,
  { width = 540, height = 1170, top = 400, background = 'white' } = {},
) {
  const textSvg = `<svg width="${width}" height="${height}">
    <pattern id="line" width="${width}" height="36" patternUnits="userSpaceOnUse">
      <text x="16" y="24" font-size="20" font-family="sans-serif" fill="#777">${'Your order is ready to collect. '.repeat(4)}</text>
    </pattern>
    <rect width="100%" height="100%" fill="url(#line)"/>
    <rect y="${top - 40}" width="100%" height="${codeImage ? 320 : 0}" fill="${background}"/>
  </svg>`;
  const codeLayers = codeImage ? [{ input: codeImage, left: 120, top }] : [];
  return createBlankImage(width, height, background)
    .composite([{ input: Buffer.from(textSvg) }, ...codeLayers])
    .png();
}

/** Returns a PNG with one code under the other; `codes` holds `[value, format]` pairs. */
export async function createMultipleCodeImage(codes) {
  const layers = codes.map(async ([value, format], index) => ({
    input: await createCodeImage(value, format),
    left: 40,
    top: 20 + index * 260,
  }));
  return createBlankImage(400, codes.length * 260 + 20)
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
}

/** Returns a JPEG whose header declares 120 megapixels; only the header of such a file may be read. */
export async function createOversizedImage() {
  const jpeg = await createBlankImage(16, 16).jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(12_000, frameHeaderOffset + 7);
  return jpeg;
}
