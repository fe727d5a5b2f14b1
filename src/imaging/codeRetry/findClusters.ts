import type { Point } from '@/domain/geometry';

/** A square of an image with the side `size`, centred on `x` and `y`. */
export interface EdgeCell extends Point {
  size: number;
  /** The summed strength of its edges. */
  magnitude: number;
  neighbours: this[];
}

interface ClusterOptions<Cell> {
  maxCount: number;
  /** A peak that scores less than this fraction of the highest peak starts no cluster. */
  minPeakRatio: number;
  getScore(cell: Cell): number;
  isMember(cell: Cell, peak: Cell): boolean;
}

/** Grows disjoint connected clusters from the highest-scoring cells, best first. */
export function findClusters<Cell extends EdgeCell>(
  cells: Cell[],
  { maxCount, minPeakRatio, getScore, isMember }: ClusterOptions<Cell>,
): Cell[][] {
  const peaks = cells.map((peak) => ({ peak, score: getScore(peak) })).sort((a, b) => b.score - a.score);
  const assignedCells = new Set<Cell>();
  const clusters: Cell[][] = [];
  for (const { peak, score } of peaks) {
    if (clusters.length === maxCount || score <= Math.max(0, peaks[0].score * minPeakRatio)) break;
    if (peak.neighbours.some((cell) => assignedCells.has(cell))) continue;
    const cluster = [peak];
    assignedCells.add(peak);
    for (const { neighbours } of cluster) {
      for (const cell of neighbours) {
        if (assignedCells.has(cell) || !isMember(cell, peak)) continue;
        assignedCells.add(cell);
        cluster.push(cell);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
