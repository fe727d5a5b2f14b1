import { LIVE_FRAME_LONG_SIDE } from '../detectPageQuad';
import { sampleLuminancePlane } from '../sampleLuminancePlane';

function createPlane(height, bytesPerRow, getValue) {
  return new Uint8Array(height * bytesPerRow).map((_, index) =>
    getValue(index % bytesPerRow, (index / bytesPerRow) | 0),
  );
}

test.each([
  [640, 480],
  [480, 640],
])('reduces a %ix%i plane without reading its row padding', (width, height) => {
  const bytesPerRow = width + 32;
  const plane = createPlane(height, bytesPerRow, (x) => (x < width ? 90 : 255));
  const frame = sampleLuminancePlane(plane, width, height, bytesPerRow);
  expect(Math.max(frame.width, frame.height)).toBe(LIVE_FRAME_LONG_SIDE);
  expect(frame.width / frame.height).toBeCloseTo(width / height);
  expect(new Set(frame.data)).toEqual(new Set([90]));
});

test('averages one-pixel stripes instead of aliasing them to black or white', () => {
  const { data } = sampleLuminancePlane(
    createPlane(480, 640, (_, y) => (y % 2) * 200),
    640,
    480,
    640,
  );
  expect(data.every((value) => value >= 50 && value <= 150)).toBe(true);
});
