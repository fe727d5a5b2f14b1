import type { Point, Size } from '@/domain/geometry';

/** A rectangle whose width axis is turned clockwise by `angle` radians. */
export interface OrientedRect extends Size {
  center: Point;
  angle: number;
}

/** Returns the smallest rectangle at `angle` that contains `points`. */
export function getBoundingRect(points: Point[], angle: number): OrientedRect {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const getExtent = (axisX: number, axisY: number) => {
    const offsets = points.map(({ x, y }) => x * axisX + y * axisY);
    const [start, end] = [Math.min(...offsets), Math.max(...offsets)];
    return { middle: (start + end) / 2, length: end - start };
  };
  const [horizontal, vertical] = [getExtent(cosine, sine), getExtent(-sine, cosine)];
  return {
    center: {
      x: horizontal.middle * cosine - vertical.middle * sine,
      y: horizontal.middle * sine + vertical.middle * cosine,
    },
    width: horizontal.length,
    height: vertical.length,
    angle,
  };
}

export function getImageRect({ width, height }: Size, angle = 0): OrientedRect {
  return getBoundingRect(
    [0, width].flatMap((x) => [0, height].map((y) => ({ x, y }))),
    angle,
  );
}
