export function getMean(values: number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Maps `value` into -1..1, reaching 0.5 at `halfValue`, so that no single sample dominates a sum. */
export function saturateValue(value: number, halfValue: number): number {
  'worklet';
  return value / (Math.abs(value) + halfValue);
}
