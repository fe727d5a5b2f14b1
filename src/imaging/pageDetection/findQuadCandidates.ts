import type { Quad, Size } from '@/domain/geometry';

import { createLine, getAlignment, getOffset } from './line';
import type { SupportedLine } from './lineSupport';
import { findCrossings, measureSide, type Crossing, type Side } from './measureSide';

/** Cosine of the largest angle that perspective puts between opposite sides. */
const MIN_OPPOSITE_ALIGNMENT = 0.75;

export interface QuadCandidate {
  /** Clockwise from any corner, in pixels of the working image. */
  corners: Quad;
  /** `sides[i]` runs from `corners[i]` to the next corner. */
  sides: Side[];
  edgeScore: number;
}

/** A side that joins two opposite lines, with its crossing on each of them. */
interface Connector {
  side: Side;
  start: Crossing;
  end: Crossing;
}

/** Returns the convex quad between two connectors, or null if there is none with a score above `minScore`. */
function createCandidate(first: Connector, second: Connector, minScore: number): QuadCandidate | null {
  'worklet';
  const startSide = measureSide(first.start, second.start);
  if (!startSide) return null;
  const endSide = measureSide(first.end, second.end);
  if (!endSide) return null;
  // Dividing by the root of the perimeter balances a large outline against a complete one.
  const edgeScore =
    (startSide.score + second.side.score + endSide.score + first.side.score) /
    Math.sqrt(startSide.length + second.side.length + endSide.length + first.side.length);
  if (edgeScore <= minScore) return null;

  const sides = [startSide, second.side, endSide, first.side];
  if (sides.filter(({ line }) => line.isBorder).length > 1) return null;
  const corners: Quad = [first.start.point, second.start.point, second.end.point, first.end.point];
  const rightTurnCount = corners.filter(
    (corner, index) => getOffset(createLine(corner, corners[(index + 1) % 4]), corners[(index + 2) % 4]) > 0,
  ).length;
  if (rightTurnCount === 4) return { corners, sides, edgeScore };
  if (rightTurnCount > 0) return null;
  corners.reverse();
  return { corners, sides: [endSide, second.side, startSide, first.side], edgeScore };
}

/** Returns the `maxCandidateCount` quads on `lines` with the highest edge score, in descending order. */
export function findQuadCandidates(
  lines: SupportedLine[],
  size: Size,
  maxCandidateCount: number,
): QuadCandidate[] {
  'worklet';
  const crossings = findCrossings(lines, size);
  const candidates: QuadCandidate[] = [];
  let minScore = 0;
  const insertCandidate = (candidate: QuadCandidate) => {
    let index = candidates.length;
    while (index > 0 && candidates[index - 1].edgeScore < candidate.edgeScore) index--;
    candidates.splice(index, 0, candidate);
    if (candidates.length < maxCandidateCount) return;
    candidates.length = maxCandidateCount;
    minScore = candidates[maxCandidateCount - 1].edgeScore;
  };

  // `first` is the lowest line index of a quad, so each quad is visited once.
  for (let first = 0; first < lines.length; first++) {
    for (let opposite = first + 1; opposite < lines.length; opposite++) {
      if (getAlignment(lines[first], lines[opposite]) < MIN_OPPOSITE_ALIGNMENT) continue;
      const connectors: Connector[] = [];
      for (let adjacent = first + 1; adjacent < lines.length; adjacent++) {
        const start = crossings[first][adjacent];
        const end = crossings[opposite][adjacent];
        if (!start || !end) continue;
        const side = measureSide(crossings[adjacent][first], crossings[adjacent][opposite]);
        if (!side) continue;
        const connector = { side, start, end };
        for (let index = 0; index < connectors.length; index++) {
          const candidate = createCandidate(connector, connectors[index], minScore);
          if (candidate) insertCandidate(candidate);
        }
        connectors.push(connector);
      }
    }
  }
  return candidates;
}
