import type { Point, Size } from '@/domain/geometry';

import { getAlignment, getPosition, intersectLines } from './line';
import { getCumulativeSupport, type SupportedLine } from './lineSupport';

/** Cosine of the smallest angle at a corner. */
const MAX_CORNER_ALIGNMENT = 0.7;

// These three lengths are fractions of the image's long side.
const MAX_CORNER_OVERHANG = 0.08;
const CORNER_WINDOW_LENGTH = 0.06;
const MIN_SIDE_LENGTH = 0.1;

const MIN_MEAN_SUPPORT = 0.3;
const GAP_PENALTY = 0.7;
const OVERSHOOT_PENALTY = 3;

/** A possible corner, described along `line`, one of the two lines that meet there. */
export interface Crossing {
  line: SupportedLine;
  point: Point;
  // Lengths and support are in units of the image's long side.
  position: number;
  cumulativeSupport: number;
  supportBefore: number;
  supportAfter: number;
}

/** The part of a line between two corners. */
export interface Side {
  line: SupportedLine;
  /** In units of the image's long side. */
  length: number;
  /** Mean support just inside the corners, 0..1. The sides of a page reach its corners. */
  cornerSupport: number;
  /** Mean support just past the corners, 0..1. The sides of a page end at its corners. */
  overshoot: number;
  /** Supported length, less the penalties for gaps and overshoot. */
  score: number;
}

function createCrossing(line: SupportedLine, point: Point, longSide: number): Crossing {
  'worklet';
  const position = getPosition(line, point);
  const windowLength = CORNER_WINDOW_LENGTH * longSide;
  const support = getCumulativeSupport(line, position);
  return {
    line,
    point,
    position: position / longSide,
    cumulativeSupport: support / longSide,
    supportBefore: (support - getCumulativeSupport(line, position - windowLength)) / longSide,
    supportAfter: (getCumulativeSupport(line, position + windowLength) - support) / longSide,
  };
}

/** Returns a table whose entry [i][j] is the crossing on line i by line j, or null if it cannot be a corner. */
export function findCrossings(lines: SupportedLine[], { width, height }: Size): (Crossing | null)[][] {
  'worklet';
  const longSide = Math.max(width, height);
  const overhang = MAX_CORNER_OVERHANG * longSide;
  const crossings = lines.map(() => new Array<Crossing | null>(lines.length).fill(null));
  for (let first = 0; first < lines.length; first++) {
    for (let second = first + 1; second < lines.length; second++) {
      if (getAlignment(lines[first], lines[second]) > MAX_CORNER_ALIGNMENT) continue;
      const point = intersectLines(lines[first], lines[second]);
      if (Math.max(-point.x, -point.y, point.x - width, point.y - height) > overhang) continue;
      crossings[first][second] = createCrossing(lines[first], point, longSide);
      crossings[second][first] = createCrossing(lines[second], point, longSide);
    }
  }
  return crossings;
}

/** Returns the side between two crossings on one line, or null if it is too short or too weakly supported. */
export function measureSide(first: Crossing | null, second: Crossing | null): Side | null {
  'worklet';
  if (!first || !second) return null;
  const start = first.position < second.position ? first : second;
  const end = start === first ? second : first;
  const length = end.position - start.position;
  if (length < MIN_SIDE_LENGTH) return null;
  const support = end.cumulativeSupport - start.cumulativeSupport;
  if (support < MIN_MEAN_SUPPORT * length) return null;
  const outerSupport = start.supportBefore + end.supportAfter;
  return {
    line: start.line,
    length,
    cornerSupport: (start.supportAfter + end.supportBefore) / (2 * CORNER_WINDOW_LENGTH),
    overshoot: outerSupport / (2 * CORNER_WINDOW_LENGTH),
    score: support - GAP_PENALTY * (length - support) - OVERSHOOT_PENALTY * outerSupport,
  };
}
