import fc from 'fast-check';

import { detectPageQuad } from '../detectPageQuad';
import { sampleLuminancePlane } from '../sampleLuminancePlane';
import {
  addFinger,
  addPage,
  addShadow,
  BACKGROUNDS,
  createQuad,
  darkenScene,
  drawText,
  drawTextAndPicture,
  drawTextAndTable,
  renderScene,
  TILTED_PAGE,
} from './pageScenes';

const WIDTH = 360;
const HEIGHT = 480;
const DESK = BACKGROUNDS['wooden planks'];

// A background line that leaves a side at a shallow angle looks like a curl, and moves the corner.
const MAX_ERROR_BY_BACKGROUND = { tiles: 3, stripes: 8 };

function detectInPhoto(scene) {
  return detectPageQuad(renderScene(scene, WIDTH, HEIGHT, 4));
}

function detectInLiveFrame(scene) {
  return detectPageQuad(
    sampleLuminancePlane(renderScene(scene, WIDTH, HEIGHT, 1).data, WIDTH, HEIGHT, WIDTH),
  );
}

/** Returns the largest distance in pixels between corresponding corners. */
function getCornerError(quad, expectedQuad) {
  if (!quad) return Infinity;
  return Math.max(
    ...expectedQuad.map(({ x, y }, index) =>
      Math.hypot((quad[index].x - x) * WIDTH, (quad[index].y - y) * HEIGHT),
    ),
  );
}

describe.each([
  ['photo', detectInPhoto, 1.5],
  ['live frame', detectInLiveFrame, 3],
])('in a %s', (_mode, detect, maxError) => {
  test.each(Object.entries(BACKGROUNDS))('finds a page on %s, and none without it', (name, background) => {
    const cornerError = getCornerError(detect(addPage(background, TILTED_PAGE)), TILTED_PAGE);
    expect(cornerError).toBeLessThan(MAX_ERROR_BY_BACKGROUND[name] ?? maxError);
    expect(detect(background)).toBeNull();
  });

  const clipboard = createQuad([0.17, 0.08], [0.87, 0.13], [0.96, 0.93], [0.03, 0.88]);
  test.each([
    ['under a hard shadow', addShadow(addPage(DESK, TILTED_PAGE))],
    ['under a finger', addFinger(addPage(DESK, TILTED_PAGE))],
    ['in low light', darkenScene(addPage(DESK, TILTED_PAGE))],
    ['without print', addPage(DESK, TILTED_PAGE, () => [230, 230, 230])],
    ['darker than the desk', addPage(BACKGROUNDS['light desk'], TILTED_PAGE, () => [40, 60, 110])],
    [
      'with a picture whose edges are stronger',
      addPage(BACKGROUNDS['light desk'], TILTED_PAGE, drawTextAndPicture),
    ],
    [
      'on a clipboard',
      addPage(
        addPage(DESK, clipboard, () => [30, 40, 70]),
        TILTED_PAGE,
      ),
    ],
  ])('finds a page %s', (_name, scene) => {
    expect(getCornerError(detect(scene), TILTED_PAGE)).toBeLessThan(maxError);
  });

  test('orders the corners from the top left at any rotation and size', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -40, max: 40 }),
        fc.integer({ min: 50, max: 100 }),
        (degrees, halfWidth) => {
          const cosine = halfWidth * Math.cos((degrees * Math.PI) / 180);
          const sine = halfWidth * Math.sin((degrees * Math.PI) / 180);
          const corners = createQuad([-1, -1.4], [1, -1.4], [1, 1.4], [-1, 1.4]).map(({ x, y }) => ({
            x: 0.5 + (x * cosine - y * sine) / WIDTH,
            y: 0.5 + (x * sine + y * cosine) / HEIGHT,
          }));
          expect(getCornerError(detect(addPage(DESK, corners)), corners)).toBeLessThan(maxError);
        },
      ),
      { seed: 1, numRuns: 6 },
    );
  });

  test('follows curled sides to the corners', () => {
    const drawCurledPage = (x, y) => (Math.abs(x - 0.5) > 0.5 - 0.12 * y * (1 - y) ? null : drawText(x, y));
    expect(getCornerError(detect(addPage(DESK, TILTED_PAGE, drawCurledPage)), TILTED_PAGE)).toBeLessThan(4);
  });

  test('uses the image border for a side that is out of view', () => {
    const scene = addPage(BACKGROUNDS.carpet, createQuad([0.15, 0.2], [0.85, 0.2], [0.9, 1.2], [0.1, 1.2]));
    const visiblePart = createQuad([0.15, 0.2], [0.85, 0.2], [0.89, 1], [0.11, 1]);
    expect(getCornerError(detect(scene), visiblePart)).toBeLessThan(maxError);
  });

  test('clamps a corner that is out of view', () => {
    const corners = createQuad([0.2, 0.1], [0.92, 0.2], [0.75, 0.92], [-0.04, 0.8]);
    const clampedCorners = corners.map(({ x, y }) => ({ x: Math.max(0, x), y }));
    expect(getCornerError(detect(addPage(DESK, corners)), clampedCorners)).toBeLessThan(maxError);
  });

  test.each([
    ['text', drawText],
    ['a table', drawTextAndTable],
    ['a picture beside the text', (x, y) => (x > 0.5 ? drawTextAndPicture(2 * x - 1, y) : drawText(x, y))],
  ])('does not crop to %s on a page that fills the image', (_name, scene) => {
    expect(detect(scene)).toBeNull();
  });
});

test('finds a page in a photo by colour when the desk has the same luminance', () => {
  const scene = addPage(
    () => [230, 190, 150],
    TILTED_PAGE,
    () => [190, 190, 190],
  );
  expect(getCornerError(detectInPhoto(scene), TILTED_PAGE)).toBeLessThan(1.5);
});

test('returns null or coordinates in 0..1 for tiny and narrow images', () => {
  const side = fc.constantFrom(1, 2, 3, 9, 40, 300);
  fc.assert(
    fc.property(side, side, fc.constantFrom(1, 4), (width, height, channelCount) => {
      const quad = detectPageQuad(renderScene(addPage(DESK, TILTED_PAGE), width, height, channelCount));
      const coordinates = (quad ?? []).flatMap(({ x, y }) => [x, y]);
      return coordinates.every((value) => value >= 0 && value <= 1);
    }),
    { seed: 1, numRuns: 50 },
  );
});
