import type { WorkingImage } from './createWorkingImage';
import type { QuadCandidate } from './findQuadCandidates';
import { measureAppearance } from './measureAppearance';
import { measureShape } from './measureShape';
import { getMean } from './statistics';

/** Contribution of each feature to the log-odds that a candidate is the page. See docs/page-detection.md. */
const FEATURE_WEIGHTS = {
  edgeScore: 3,
  cornerSupport: 8,
  overshoot: -17,
  borderSideCount: -4,
  contrast: 14,
  marginVariation: -14,
  backgroundMismatch: -6,
  backgroundBrightness: -3,
  skew: -17,
  elongation: -2,
  centreDistance: -19,
};

const MIN_PAGE_SCORE = 2;

type FeatureName = keyof typeof FEATURE_WEIGHTS;

function measureFeatures(candidate: QuadCandidate, image: WorkingImage): Record<FeatureName, number> {
  'worklet';
  const visibleSides = candidate.sides.filter(({ line }) => !line.isBorder);
  return {
    edgeScore: candidate.edgeScore,
    cornerSupport: getMean(visibleSides.map((side) => side.cornerSupport)),
    overshoot: getMean(visibleSides.map((side) => side.overshoot)),
    borderSideCount: 4 - visibleSides.length,
    ...measureAppearance(candidate, image),
    ...measureShape(candidate, image),
  };
}

/** Returns the candidate that is most likely a page, or null if none reaches `MIN_PAGE_SCORE`. */
export function selectPage(candidates: QuadCandidate[], image: WorkingImage): QuadCandidate | null {
  'worklet';
  const featureNames = Object.keys(FEATURE_WEIGHTS) as FeatureName[];
  let page: QuadCandidate | null = null;
  let bestScore = MIN_PAGE_SCORE;
  for (const candidate of candidates) {
    const features = measureFeatures(candidate, image);
    const score = featureNames.reduce((sum, name) => sum + FEATURE_WEIGHTS[name] * features[name], 0);
    if (score > bestScore) {
      page = candidate;
      bestScore = score;
    }
  }
  return page;
}
