import fc from 'fast-check';

import { FULL_FRAME } from '@/domain/documents/pageGeometry';

import { estimatePageSize } from '../estimatePageSize';

const PHOTO = { width: 3000, height: 4000 };
const createRange = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

/** Projects a page of height 1 through a pinhole camera whose `focalLength` is in image diagonals. */
function projectPage({ aspectRatio, pitch, yaw, focalLength }) {
  return FULL_FRAME.map((corner) => {
    const [pageX, pageY] = [(corner.x - 0.5) * aspectRatio, corner.y - 0.5];
    const x = pageX * Math.cos(yaw) + pageY * Math.sin(pitch) * Math.sin(yaw);
    const depth = focalLength * 3 - pageX * Math.sin(yaw) + pageY * Math.sin(pitch) * Math.cos(yaw);
    const scale = (focalLength * 5000) / depth;
    return { x: 0.5 + (x * scale) / PHOTO.width, y: 0.5 + (pageY * Math.cos(pitch) * scale) / PHOTO.height };
  });
}

test.each([
  ['a main camera at any tilt', fc.constant(0.62), createRange(-0.75, 0.75), 0.001],
  ['other lenses at a strong tilt', createRange(0.5, 1), createRange(0.5, 0.75), 0.02],
])('the aspect ratio is restored for %s', (_, focalLength, angle, tolerance) => {
  fc.assert(
    fc.property(
      fc.record({ aspectRatio: createRange(0.25, 1.5), pitch: angle, yaw: angle, focalLength }),
      (pose) => {
        const { width, height } = estimatePageSize(projectPage(pose), PHOTO);
        expect(Math.abs(width / height / pose.aspectRatio - 1)).toBeLessThan(tolerance);
      },
    ),
    { seed: 1 },
  );
});

test('the full frame keeps the size of the photo', () => {
  expect(estimatePageSize(FULL_FRAME, PHOTO)).toEqual({
    width: expect.closeTo(3000),
    height: expect.closeTo(4000),
  });
});
