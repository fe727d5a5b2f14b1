import { FULL_FRAME } from '@/domain/documents/pageGeometry';

import { getIntersectionOverUnion } from '../getIntersectionOverUnion';

test.each([
  [0, 1],
  [0.5, 1 / 7],
  [2, 0],
])('unit squares offset by %d on both axes have an IoU of %d', (offset, expected) => {
  const movedSquare = FULL_FRAME.map(({ x, y }) => ({ x: x + offset, y: y + offset }));
  expect(getIntersectionOverUnion(FULL_FRAME, movedSquare)).toBeCloseTo(expected, 6);
});
