/** Returns the first bin up to which `histogram` holds `fraction` of its counts. */
export function getQuantile(histogram: Uint32Array, fraction: number): number {
  'worklet';
  let remainingCount = histogram.reduce((sum, count) => sum + count, 0) * fraction;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}
