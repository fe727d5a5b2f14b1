import sharp from 'sharp';

import { moveCorner } from '@/domain/documents/moveCorner';
import { FULL_FRAME } from '@/domain/documents/pageGeometry';

import { loadNodeSkia } from '../../../../dev/node/loadNodeSkia';
import {
  createColorReader,
  createPagePhoto,
  getPageCorners,
  readPageNumber,
} from '../../../../e2e/support/documentScenes';
import { executePageTask } from '../pageTasks';

const [WIDTH, HEIGHT] = [240, 300];

/** Yellowish paper whose lower part lies in a shadow with an edge blurred by `shadowBlur` pixels. */
const createSceneSvg = (
  shadowBlur,
) => `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <filter id="blur"><feGaussianBlur stdDeviation="${shadowBlur}"/></filter>
  <linearGradient id="fade"><stop stop-color="#504c44"/><stop offset="1" stop-color="#ddd4bc"/></linearGradient>
  <rect width="240" height="300" fill="#ddd4bc"/>
  <rect width="240" height="40" fill="#48453e"/><rect x="100" y="15" width="40" height="6" fill="#ddd4bc"/>
  <rect x="30" y="64" width="170" height="50" fill="url(#fade)"/>
  <rect x="30" y="200" width="180" height="1" fill="#9a9484"/>
  <rect x="30" y="230" width="80" height="30" fill="#ddd440"/>
  <circle cx="170" cy="245" r="16" fill="#2840a0"/>
  <rect x="-60" y="160" width="360" height="200" opacity="0.6" filter="url(#blur)"/>
</svg>`;

async function renderPage(bytes, edits, output) {
  const [image] = executePageTask(await loadNodeSkia(), 'renderPage', {
    originalBytes: new Uint8Array(bytes),
    edits: { corners: FULL_FRAME, rotation: 0, filter: 'original', ...edits },
    outputs: [{ format: 'png', longSide: 3000, quality: 90, ...output }],
  });
  return image;
}

/** Returns a function that reads one pixel of the filtered `svg`. */
async function filterSvg(filter, svg) {
  const { bytes } = await renderPage(await sharp(Buffer.from(svg)).png().toBuffer(), { filter });
  const readColor = await createColorReader(bytes);
  return (x, y) => readColor({ x: (x + 0.5) / WIDTH, y: (y + 0.5) / HEIGHT });
}

/** Ruled paper with `content` on top, which can use a blur of four pixels. */
const createRuledSvg = (
  content,
) => `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="4"/></filter>
  <rect width="240" height="300" fill="#ddd8cc"/>
  <path d="M70 90V280" stroke="#444" stroke-width="100" stroke-dasharray="2 14"/>
  ${content}
</svg>`;

async function filterScene(filter, shadowBlur = 8) {
  const readPixel = await filterSvg(filter, createSceneSvg(shadowBlur));
  return {
    darkestPaper: Math.min(...[50, 130, 150, 172, 215, 285].flatMap((y) => readPixel(222, y))),
    banner: readPixel(40, 20),
    bannerText: readPixel(120, 18),
    picture: readPixel(50, 90),
    pencil: readPixel(120, 200),
    highlighter: readPixel(70, 245),
    stamp: readPixel(170, 245),
  };
}

describe.each([
  ['soft', 8],
  ['hard', 0.5],
])('under a %s shadow', (_, shadowBlur) => {
  test('Document whitens the paper and keeps colours, pictures and light text on a dark banner', async () => {
    const scene = await filterScene('document', shadowBlur);
    expect(scene.darkestPaper).toBe(255);
    expect(scene.highlighter[0] - scene.highlighter[2]).toBeGreaterThan(150);
    expect(scene.stamp[2] - scene.stamp[0]).toBeGreaterThan(120);
    expect(scene.picture[1]).toBeLessThan(130);
    expect(scene.bannerText[1] - scene.banner[1]).toBeGreaterThan(180);
  });

  test('B&W keeps a faint one-pixel stroke and leaves the shadow white', async () => {
    expect(await filterScene('bw', shadowBlur)).toMatchObject({
      darkestPaper: 255,
      pencil: [0, 0, 0],
      highlighter: [255, 255, 255],
      banner: [0, 0, 0],
      bannerText: [255, 255, 255],
    });
  });
});

test('Auto and Grayscale even out the light, and only Auto keeps colour', async () => {
  const [auto, grayscale] = [await filterScene('auto'), await filterScene('grayscale')];
  expect(Math.min(auto.darkestPaper, grayscale.darkestPaper)).toBeGreaterThan(228);
  expect(auto.stamp[2] - auto.stamp[0]).toBeGreaterThan(100);
  expect(new Set(grayscale.stamp).size).toBe(1);
});

test.each(['#b4b0a8', '#808080', '#7a5c40'])(
  'Auto keeps a band of colour %s along the edge',
  async (color) => {
    const readPixel = await filterSvg(
      'auto',
      createRuledSvg(`<path d="M0 0H240V52L0 48Z" fill="${color}"/>`),
    );
    expect(Math.max(...[10, 120, 230].map((x) => readPixel(x, 20)[1]))).toBeLessThan(215);
    expect(readPixel(200, 80)[1]).toBeGreaterThan(240);
  },
);

test('B&W leaves a narrow shadow white and a stroke of the same width black', async () => {
  const readPixel = await filterSvg(
    'bw',
    createRuledSvg(`<rect x="160" width="8" height="200" opacity="0.5" filter="url(#blur)"/>
      <rect x="205" y="40" width="8" height="160" opacity="0.35"/>`),
  );
  expect([164, 209].map((x) => readPixel(x, 100)[0])).toEqual([255, 0]);
});

test.each([0, 90, 180, 270])(
  'a tilted A4 page is straightened and rotated clockwise by %i degrees',
  async (rotation) => {
    const photo = await createPagePhoto({ pageNumber: 77, width: 300, height: 400 });
    const { bytes } = await renderPage(photo, { corners: getPageCorners(), rotation }, { longSide: 99 });
    const { data, info } = await sharp(bytes).rotate(-rotation).toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 70, height: 99 });
    expect(await readPageNumber(data)).toBe(77);
  },
);

test.each([
  [1, 1, 'white', 255],
  [900, 2, 'white', 255],
  [40, 40, 'black', 0],
  [40, 40, '#0000', 255],
])(
  'a uniform %ix%i image of colour %s renders with grey level %i',
  async (width, height, background, expected) => {
    const photo = await sharp({ create: { width, height, channels: 4, background } })
      .png()
      .toBuffer();
    for (const filter of ['document', 'bw']) {
      const image = await renderPage(photo, { filter });
      expect(image).toMatchObject({ width, height });
      expect((await createColorReader(image.bytes))({ x: 0.5, y: 0.5 })).toEqual([
        expected,
        expected,
        expected,
      ]);
    }
  },
);

test('a nearly triangular crop renders at a bounded size', async () => {
  const corners = moveCorner(FULL_FRAME, 0, { x: 1, y: 1 });
  const { width, height } = await renderPage(await createPagePhoto({ width: 90, height: 120 }), { corners });
  expect(width * height).toBeLessThan(4 * 90 * 120);
});
