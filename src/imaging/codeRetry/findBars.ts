/** Lengths are fractions of the strip's width, so they follow the size of the symbol. */
export interface BarFilter {
  sharpenSigma: number;
  sharpenAmount: number;
  /** Variation in brightness over this length counts as lighting and is removed. */
  lightingSigma: number;
  /** In mean deviations. Clipping removes the overshoot of sharpening, which would look like a bar. */
  clipLevel: number;
}

export type Bar = [start: number, end: number];

/** Approximates a Gaussian blur with four exponential passes, whose cost does not depend on `sigma`. */
function blurProfile(profile: Float32Array, sigma: number): Float32Array {
  const weight = 2 / (1 + Math.sqrt(1 + sigma * sigma));
  const result = profile.slice();
  for (let pass = 0; pass < 4; pass++) {
    let level = result[0];
    for (let x = 1; x < result.length; x++) result[x] = level += weight * (result[x] - level);
    result.reverse();
  }
  return result;
}

/** Sharpens `profile`, and scales it to a local mean of 0 and a local mean deviation of 1. */
function normalizeProfile(profile: Float32Array, stripWidth: number, filter: BarFilter): Float32Array {
  const { sharpenSigma, sharpenAmount, lightingSigma, clipLevel } = filter;
  const smoothed = blurProfile(profile, (sharpenSigma * stripWidth) / 2);
  const blurred = blurProfile(smoothed, sharpenSigma * stripWidth);
  const lighting = blurProfile(smoothed, lightingSigma * stripWidth);
  const detail = smoothed.map((level, x) => level + sharpenAmount * (level - blurred[x]) - lighting[x]);
  const deviation = blurProfile(detail.map(Math.abs), 1.5 * lightingSigma * stripWidth);
  // The lower bound keeps noise in the quiet zones from being amplified into bars.
  const minDeviation = 0.3 * deviation[deviation.length >> 1] + 0.01;
  return detail.map((level, x) =>
    Math.max(-clipLevel, Math.min(clipLevel, level / Math.max(deviation[x], minDeviation))),
  );
}

/** Returns the indices of alternating maxima and minima, starting with a maximum. */
function findExtrema(levels: Float32Array, minProminence: number): number[] {
  const extrema = [0];
  for (let x = 1; x < levels.length; x++) {
    const lastIndex = extrema.length - 1;
    const gain = (levels[x] - levels[extrema[lastIndex]]) * (lastIndex % 2 === 0 ? 1 : -1);
    if (gain > 0) extrema[lastIndex] = x;
    else if (-gain > minProminence) extrema.push(x);
  }
  return extrema;
}

/** Returns the sub-sample position at which `levels` is halfway between two adjacent extrema. */
function findEdge(levels: Float32Array, start: number, end: number): number {
  const middle = (levels[start] + levels[end]) / 2;
  let x = start;
  while (levels[x] < middle === levels[start] < middle) x++;
  return x - (levels[x] - middle) / (levels[x] - levels[x - 1]);
}

/** Returns the mean width of the narrow bars (`parity` 0) or narrow spaces (`parity` 1). */
function getNarrowWidth(edges: number[], parity: number): number {
  const widths = edges
    .slice(1)
    .map((edge, index) => edge - edges[index])
    .filter((_, index) => index % 2 === parity)
    .sort((left, right) => left - right);
  const narrowWidths = widths.slice(widths.length * 0.1, widths.length * 0.4 + 1);
  return narrowWidths.reduce((sum, width) => sum + width, 0) / narrowWidths.length;
}

/** Finds the dark bars in a brightness profile across a 1D symbol. */
export function findBars(profile: Float32Array, stripWidth: number, filter: BarFilter): Bar[] {
  const levels = normalizeProfile(profile, stripWidth, filter);
  const extrema = findExtrema(levels, 0.55 * filter.clipLevel);
  const edges = extrema.slice(1).map((end, index) => findEdge(levels, extrema[index], end));
  if (edges.length < 4) return [];
  // Ink spread and overexposure move every edge equally, while narrow bars and spaces are equal by design.
  const growth = (getNarrowWidth(edges, 1) - getNarrowWidth(edges, 0)) / 4;
  return Array.from({ length: edges.length >> 1 }, (_, index) => [
    edges[2 * index] - growth,
    edges[2 * index + 1] + growth,
  ]);
}
