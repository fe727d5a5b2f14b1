import sharp from 'sharp';

import { getHomography, invertMatrix } from '../../src/imaging/page/homography';

/** An A4 page, in millimetres. */
const PAGE = { width: 210, height: 297 };
const DESK_COLOR = [92, 66, 46];
const WORDS = (
  'the tenant agrees to pay the monthly rent on the first working day and to keep all rooms in good ' +
  'condition while either party may end this agreement with three months of written notice'
).split(' ');

/** The centres of eight printed boxes that hold the page number in binary, lowest bit first. */
const NUMBER_BOXES = Array.from({ length: 8 }, (_, bit) => ({ x: 28 + bit * 12, y: 262 }));

/** A point within the blue stamp's solid centre, normalised to the upright page. */
export const STAMP_CENTER = { x: 168 / PAGE.width, y: 256 / PAGE.height };

function createPageSvg(pageNumber) {
  const lines = Array.from({ length: 22 }, (_, row) => {
    if ((row + pageNumber * 2) % 6 === 5) return '';
    const words = Array.from(
      { length: 14 },
      (__, index) => WORDS[(row * 11 + index + pageNumber) % WORDS.length],
    );
    const text = words
      .join(' ')
      .slice(0, (row + pageNumber * 2) % 6 === 4 ? 30 : 62)
      .replace(/ \w*$/, '');
    return `<text x="24" y="${52 + row * 8}" font-size="5">${text}</text>`;
  });
  const boxes = NUMBER_BOXES.map(
    ({ x, y }, bit) =>
      `<rect x="${x - 4}" y="${y - 4}" width="8" height="8" stroke="#222" stroke-width="0.4" fill="${(pageNumber >> bit) & 1 ? '#222' : 'none'}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 210 297" font-family="sans-serif" fill="#222">
    <rect width="210" height="297" fill="#e9e4d8"/>
    <text x="24" y="34" font-size="9" font-weight="bold">Rental agreement ${pageNumber}</text>
    ${lines.join('')}${boxes.join('')}
    <circle cx="168" cy="256" r="16" fill="none" stroke="#2848b8" stroke-width="1.2"/>
    <circle cx="168" cy="256" r="6" fill="#2848b8"/>
  </svg>`;
}

/** Returns the page's normalised corners in a photo, as a tilted pinhole camera sees them. */
export function getPageCorners({ width = 960, height = 1280 } = {}) {
  const [tilt, roll] = [0.3, -0.05];
  const focalLength = 0.62 * Math.hypot(width, height);
  const distance = (focalLength * Math.max(PAGE.width / width, PAGE.height / height)) / 0.68;
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => {
    const [pageX, pageY] = [(signX * PAGE.width) / 2, (signY * PAGE.height) / 2];
    const x = pageX * Math.cos(roll) - pageY * Math.sin(roll);
    const y = pageX * Math.sin(roll) + pageY * Math.cos(roll);
    const scale = focalLength / (distance - y * Math.sin(tilt));
    return { x: 0.5 + (x * scale) / width, y: 0.5 + (y * Math.cos(tilt) * scale) / height };
  });
}

/** Returns a JPEG of a numbered A4 page on a desk. `pageNumber` is 1..255. */
export async function createPagePhoto({
  pageNumber = 1,
  width = 960,
  height = 1280,
  hasShadow = false,
} = {}) {
  const { data: pagePixels, info } = await sharp(Buffer.from(createPageSvg(pageNumber)))
    .resize(Math.round(Math.min(width, height) * 1.2))
    .blur(0.9)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const matrix = invertMatrix(getHomography(getPageCorners({ width, height })));
  const pixels = Buffer.alloc(width * height * 3);
  // Jest resolves globals through a slow proxy.
  const { floor, max, min } = Math;
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = floor(index / width) / height;
    const depth = matrix[6] * x + matrix[7] * y + matrix[8];
    const column = floor(((matrix[0] * x + matrix[1] * y + matrix[2]) / depth) * info.width);
    const row = floor(((matrix[3] * x + matrix[4] * y + matrix[5]) / depth) * info.height);
    const isOnPage = column >= 0 && column < info.width && row >= 0 && row < info.height;
    const light = 1 - 0.12 * y - (hasShadow ? 0.52 * max(0, min(1, (x + y - 1) * 14)) : 0);
    for (let channel = 0; channel < 3; channel++) {
      const reflectance = isOnPage
        ? pagePixels[(row * info.width + column) * 3 + channel]
        : DESK_COLOR[channel];
      pixels[index * 3 + channel] = reflectance * light;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Returns a function that gives the `[red, green, blue]` of an encoded image at a normalised point. */
export async function createColorReader(imageBytes) {
  const { data, info } = await sharp(Buffer.from(imageBytes))
    .toColorspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return ({ x, y }) => {
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
    return [...data.subarray(offset, offset + 3)];
  };
}

/** Reads the number of a cropped, upright page. */
export async function readPageNumber(imageBytes) {
  const readColor = await createColorReader(imageBytes);
  return NUMBER_BOXES.reduce(
    (sum, { x, y }, bit) =>
      sum + (readColor({ x: x / PAGE.width, y: y / PAGE.height })[1] < 128 ? 2 ** bit : 0),
    0,
  );
}
