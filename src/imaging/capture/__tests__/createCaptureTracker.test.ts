import fc from 'fast-check';

import { createCaptureTracker } from '../createCaptureTracker';

const FRAME_INTERVAL_MS = 100;
const [WIDTH, HEIGHT] = [120, 160];

function createQuad(offsetX = 0, offsetY = 0) {
  return [
    [0.2, 0.2],
    [0.8, 0.2],
    [0.8, 0.8],
    [0.2, 0.8],
  ].map(([x, y]) => ({ x: x + offsetX, y: y + offsetY }));
}

/** Returns a frame of a page whose text lines cover `textFraction` of its height, or of the bare desk for null. */
function createFrame(textFraction, exposure = 1) {
  const data = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) => {
    const row = Math.floor(index / WIDTH);
    const [u, v] = [((index % WIDTH) / WIDTH - 0.2) / 0.6, (row / HEIGHT - 0.2) / 0.6];
    if (textFraction === null || u < 0 || u > 1 || v < 0 || v > 1) return 70 * exposure;
    return (u > 0.1 && u < 0.9 && v > 0.1 && v < textFraction && row % 2 === 0 ? 140 : 230) * exposure;
  });
  return { data, width: WIDTH, height: HEIGHT, channelCount: 1 };
}

const FIRST_PAGE = { frame: createFrame(0.9), quad: createQuad() };
const SECOND_PAGE = { frame: createFrame(0.5), quad: createQuad() };
const DESK = { frame: createFrame(null), quad: null };

const repeatFor = (durationMs, analysis) => Array(durationMs / FRAME_INTERVAL_MS).fill(analysis);

function listCaptureTimes(...analysisGroups) {
  const tracker = createCaptureTracker();
  return analysisGroups.flat().flatMap((analysis, index) => {
    if (tracker.trackFrame(analysis, index * FRAME_INTERVAL_MS).progress < 1) return [];
    tracker.markCaptured();
    return index * FRAME_INTERVAL_MS;
  });
}

test('a page with jittering corners and changing exposure is captured once, after 800 ms', () => {
  const frames = [0.85, 1, 1.1].map((exposure) => createFrame(0.9, exposure));
  const offset = fc.double({ min: -0.005, max: 0.005, noNaN: true });
  const analysis = fc
    .tuple(fc.constantFrom(...frames), offset, offset)
    .map(([frame, x, y]) => ({ frame, quad: createQuad(x, y) }));
  fc.assert(
    fc.property(fc.array(analysis, { minLength: 30, maxLength: 30 }), (analyses) =>
      expect(listCaptureTimes(analyses)).toEqual([800]),
    ),
    { seed: 1, numRuns: 8 },
  );
});

test.each([
  [0.021, 0, 1300],
  [0.019, 0, 800],
  [0, 0.016, 1300],
])('after a move by %d, %d of the frame at 500 ms, the capture is at %d ms', (x, y, expectedMs) => {
  expect(
    listCaptureTimes(repeatFor(500, FIRST_PAGE), repeatFor(1000, { ...FIRST_PAGE, quad: createQuad(x, y) })),
  ).toEqual([expectedMs]);
});

test('a slow drift is not steady', () => {
  expect(
    listCaptureTimes(
      Array.from({ length: 30 }, (_, index) => ({ ...FIRST_PAGE, quad: createQuad(index * 0.005) })),
    ),
  ).toEqual([]);
});

test('a long detection gap over an unchanged picture does not capture the page again', () => {
  expect(
    listCaptureTimes(
      repeatFor(1000, FIRST_PAGE),
      repeatFor(2000, { ...FIRST_PAGE, quad: null }),
      repeatFor(2000, FIRST_PAGE),
    ),
  ).toEqual([800]);
});

test('a replaced page is captured', () => {
  expect(listCaptureTimes(repeatFor(1000, FIRST_PAGE), repeatFor(2000, SECOND_PAGE))).toHaveLength(2);
});

test.each([
  ['printed', FIRST_PAGE],
  ['blank', { ...FIRST_PAGE, frame: createFrame(0) }],
])('a %s page that looks like the previous one is captured after a turn', (_, page) => {
  expect(listCaptureTimes(repeatFor(1000, page), repeatFor(500, DESK), repeatFor(1000, page))).toHaveLength(
    2,
  );
});
