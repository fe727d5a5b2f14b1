import type { WorkingImage } from './createWorkingImage';
import type { QuadCandidate } from './findQuadCandidates';
import { measureAppearance } from './measureAppearance';
import { measureShape } from './measureShape';
import type { PrintMark } from './printMarks';
import { getMean } from './statistics';

/** Contribution of each feature to the log-odds that a candidate is the page. See docs/page-detection.md. */
const FEATURE_WEIGHTS = {
  edgeScore: 3,
  cornerSupport: 8,
  overshoot: -17,
  contrast: 14,
  marginVariation: -15,
  backgroundMismatch: -6,
  backgroundBrightness: -3,
  excludedPrint: -6,
  skew: -10,
  elongation: -2,
  centreOffset: -7,
  hiddenCornerCount: -2,
};

const MIN_PAGE_SCORE = 1.25;

type FeatureName = keyof typeof FEATURE_WEIGHTS;

function measureFeatures(
  candidate: QuadCandidate,
  image: WorkingImage,
  marks: PrintMark[],
): Record<FeatureName, number> {
  'worklet';
  const visibleSides = candidate.sides.filter(({ line }) => !line.isBorder);
  return {
    edgeScore: candidate.edgeScore,
    cornerSupport: getMean(visibleSides.map((side) => side.cornerSupport)),
    overshoot: getMean(visibleSides.map((side) => side.overshoot)),
    ...measureAppearance(candidate, image, marks),
    ...measureShape(candidate, image),
  };
}

/** Returns the candidate that is most likely a page, or null if none reaches `MIN_PAGE_SCORE`. */
export function selectPage(
  candidates: QuadCandidate[],
  image: WorkingImage,
  marks: PrintMark[],
): QuadCandidate | null {
  'worklet';
  const featureNames = Object.keys(FEATURE_WEIGHTS) as FeatureName[];
  let page: QuadCandidate | null = null;
  let bestScore = MIN_PAGE_SCORE;
  for (const candidate of candidates) {
    const features = measureFeatures(candidate, image, marks);
    const score = featureNames.reduce((sum, name) => sum + FEATURE_WEIGHTS[name] * features[name], 0);
    if (score > bestScore) {
      page = candidate;
      bestScore = score;
    }
  }
  return page;
}
