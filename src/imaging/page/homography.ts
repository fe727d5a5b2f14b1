import type { Quad } from '@/domain/geometry';

/** Returns the row-major 3x3 matrix that maps the unit square onto the convex `quad`. */
export function getHomography(quad: Quad): number[] {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  // Zero for a parallelogram, whose mapping is affine.
  const skewX = topLeft.x - topRight.x - bottom.x;
  const skewY = topLeft.y - topRight.y - bottom.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const perspectiveY = (right.x * skewY - skewX * right.y) / determinant;
  const getRow = (axis: 'x' | 'y') => [
    topRight[axis] * (1 + perspectiveX) - topLeft[axis],
    bottomLeft[axis] * (1 + perspectiveY) - topLeft[axis],
    topLeft[axis],
  ];
  return [...getRow('x'), ...getRow('y'), perspectiveX, perspectiveY, 1];
}

export function invertMatrix(matrix: number[]): number[] {
  'worklet';
  const getEntry = (row: number, column: number) => matrix[(row % 3) * 3 + (column % 3)];
  const getCofactor = (row: number, column: number) =>
    getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
    getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1);
  const determinant =
    matrix[0] * getCofactor(0, 0) + matrix[1] * getCofactor(0, 1) + matrix[2] * getCofactor(0, 2);
  return matrix.map((_, index) => getCofactor(index % 3, Math.floor(index / 3)) / determinant);
}
