import fc from 'fast-check';

import { findBars } from '../findBars';

const FILTER = { sharpenSigma: 0.0017, sharpenAmount: 4, lightingSigma: 0.09, clipLevel: 0.7 };
const MODULE_WIDTH = 6;
const QUIET_ZONE = Array(100).fill(200);

test('recovers module counts despite ink spread and a lighting gradient', () => {
  const symbolCharacters = fc.array(fc.shuffledSubarray([1, 1, 1, 1, 2, 3], { minLength: 6 }), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(symbolCharacters, fc.integer({ min: -2, max: 2 }), (characters, inkSpread) => {
      const moduleCounts = [...characters.flat(), 1];
      const levels = moduleCounts.flatMap((count, index) =>
        index % 2 === 0
          ? Array(count * MODULE_WIDTH + inkSpread).fill(60)
          : Array(count * MODULE_WIDTH - inkSpread).fill(200),
      );
      const profile = Float32Array.from(
        [...QUIET_ZONE, ...levels, ...QUIET_ZONE],
        (level, x) => level * (1 - x / 3000),
      );
      const edges = findBars(profile, profile.length, FILTER).flat();
      expect(edges.slice(1).map((edge, index) => Math.round((edge - edges[index]) / MODULE_WIDTH))).toEqual(
        moduleCounts,
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('returns finite edges for any profile', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -4080, max: 4080 }), { size: 'medium' }), (levels) => {
      expect(findBars(Float32Array.from(levels), 800, FILTER).flat().every(Number.isFinite)).toBe(true);
    }),
    { seed: 1 },
  );
});
