import fc from 'fast-check';

import { moveCorner } from '../moveCorner';
import { FULL_FRAME, rotateQuad } from '../pageGeometry';

const coordinate = fc.integer({ min: -50, max: 150 }).map((value) => value / 100);
const drags = fc.array(fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate })), { maxLength: 20 });
const applyDrags = (moves) =>
  moves.reduce((quad, [index, target]) => moveCorner(quad, index, target), FULL_FRAME);

test('corners stay convex, clockwise and inside the photo after any drags', () => {
  fc.assert(
    fc.property(drags, (moves) =>
      applyDrags(moves).every(({ x, y }, index, quad) => {
        const [next, opposite] = [quad[(index + 1) % 4], quad[(index + 2) % 4]];
        const crossProduct = (next.x - x) * (opposite.y - next.y) - (next.y - y) * (opposite.x - next.x);
        return crossProduct > 0 && Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
      }),
    ),
    { seed: 1 },
  );
});

test('a corner reaches a valid target exactly and slides along the edge of the photo', () => {
  expect(moveCorner(FULL_FRAME, 0, { x: 0.2, y: 0.3 })[0]).toEqual({ x: 0.2, y: 0.3 });
  expect(moveCorner(FULL_FRAME, 0, { x: -1, y: 0.3 })[0]).toEqual({ x: 0, y: 0.3 });
});

test('rotateQuad turns the bottom-left corner into the top-left one, and is reversible', () => {
  const quad = moveCorner(FULL_FRAME, 3, { x: 0.125, y: 0.75 });
  expect(rotateQuad(quad, 90)[0]).toEqual({ x: 0.25, y: 0.125 });
  for (const degrees of [0, 90, 180, 270])
    expect(rotateQuad(rotateQuad(quad, degrees), 360 - degrees)).toEqual(quad);
});
