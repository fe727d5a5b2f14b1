import type { Segment } from './growSegments';
import { fitLine, getAlignment, getOffset, getPointAt, type Line } from './line';

/** Largest distance in pixels, and cosine of the largest angle, between a segment and a line that it joins. */
const MAX_MERGE_DISTANCE = 1.8;
const MIN_MERGE_ALIGNMENT = 0.985;

/** Segments considered for each line that is kept. */
const SEGMENTS_PER_LINE = 5;

const DIRECTION_BIN_COUNT = 12;
const PARALLEL_DISCOUNT = 0.3;

/**
 * Returns the `count` heaviest segments. Each heavier segment of the same direction discounts the weight,
 * so that lines of text or stripes cannot fill the selection.
 */
function selectSegments(segments: Segment[], count: number): Segment[] {
  'worklet';
  const binCounts = new Int32Array(DIRECTION_BIN_COUNT);
  return [...segments]
    .sort((first, second) => second.weight - first.weight)
    .map((segment) => {
      const angle = Math.atan2(segment.line.directionY, segment.line.directionX);
      const bin = Math.round((angle / Math.PI + 1) * DIRECTION_BIN_COUNT) % DIRECTION_BIN_COUNT;
      return { segment, priority: segment.weight / (1 + PARALLEL_DISCOUNT * binCounts[bin]++) };
    })
    .sort((first, second) => second.priority - first.priority)
    .slice(0, count)
    .map(({ segment }) => segment);
}

function isCollinear(line: Line, segment: Segment): boolean {
  'worklet';
  if (getAlignment(line, segment.line) < MIN_MERGE_ALIGNMENT) return false;
  const halfLength = segment.points.length / 2;
  return (
    Math.abs(getOffset(line, getPointAt(segment.line, halfLength))) < MAX_MERGE_DISTANCE &&
    Math.abs(getOffset(line, getPointAt(segment.line, -halfLength))) < MAX_MERGE_DISTANCE
  );
}

/** Joins collinear segments across gaps, such as a finger, and returns at most `maxLineCount` results. */
export function mergeSegments(segments: Segment[], maxLineCount: number): Segment[] {
  'worklet';
  const groups: Segment[] = [];
  for (const segment of selectSegments(segments, maxLineCount * SEGMENTS_PER_LINE)) {
    const group = groups.find(({ line }) => isCollinear(line, segment));
    if (group) {
      group.points = group.points.concat(segment.points);
      group.line = fitLine(group.points);
      group.weight += segment.weight;
    } else {
      groups.push({ ...segment });
    }
  }
  return selectSegments(groups, maxLineCount);
}
