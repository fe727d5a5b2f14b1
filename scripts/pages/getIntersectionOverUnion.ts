import type { Point } from '@/domain/geometry';
import { createLine, getOffset, interpolatePoints, type Line } from '@/imaging/pageDetection/line';

function getArea(polygon: Point[]): number {
  return polygon.reduce((area, { x, y }, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return area + (x * next.y - y * next.x) / 2;
  }, 0);
}

/** Returns the part of the convex `polygon` to the right of `line`. */
function clipPolygon(polygon: Point[], line: Line): Point[] {
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const offset = getOffset(line, point);
    const nextOffset = getOffset(line, next);
    const vertices = offset >= 0 ? [point] : [];
    if (offset * nextOffset < 0)
      vertices.push(interpolatePoints(point, next, offset / (offset - nextOffset)));
    return vertices;
  });
}

/** Both polygons are convex and clockwise, with y down. */
export function getIntersectionOverUnion(first: Point[], second: Point[]): number {
  const lines = second.map((point, index) => createLine(point, second[(index + 1) % second.length]));
  const intersectionArea = getArea(lines.reduce(clipPolygon, first));
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}
