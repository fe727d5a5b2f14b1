import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaScope } from '@/imaging/skia';

import { findBarAreas } from './findBarAreas';
import { findRegions, renderRegion } from './findRegions';
import { createSkiaImage, type GreyPixels } from './greyPixels';
import type { OrientedRect } from './orientedRect';
import { redrawBars, renderStrip } from './redrawBars';
import { RETRY_STEPS, type RetryStep } from './retrySteps';
import { transformRegion } from './transformRegion';

/** Renders one transformed copy, or returns null when its step does not apply to its region. */
type RetryRenderer = (scope: SkiaScope) => SkImage | null;

/** The steps of a region share its pixels and strips, each of which is computed on first use. */
function createRegionRenderer(source: SkImage, rect: OrientedRect) {
  let pixels: GreyPixels | undefined;
  let barAreas: OrientedRect[] | undefined;
  const strips: GreyPixels[] = [];
  return (scope: SkiaScope, step: RetryStep): SkImage | null => {
    pixels ??= renderRegion(scope, source, rect);
    if ('transform' in step) return transformRegion(scope, pixels, step.transform);
    const { bars, areaIndex = 0 } = step;
    barAreas ??= findBarAreas(pixels);
    if (areaIndex >= barAreas.length) return null;
    strips[areaIndex] ??= renderStrip(scope, pixels, barAreas[areaIndex]);
    return createSkiaImage(scope, redrawBars(strips[areaIndex], bars));
  };
}

/** Pairs every step with every region of `source`, which must outlive the renderers. */
export function planRetries(planningScope: SkiaScope, source: SkImage): RetryRenderer[] {
  return findRegions(planningScope, source)
    .flatMap((rect, regionIndex) => {
      const renderStep = createRegionRenderer(source, rect);
      return RETRY_STEPS.map((step, stepIndex) => ({
        // The best steps on an unlikely region precede the worst steps on a likely one.
        rank: (stepIndex + 1) * (regionIndex + 1),
        render: (scope: SkiaScope) => renderStep(scope, step),
      }));
    })
    .sort((left, right) => left.rank - right.rank)
    .map(({ render }) => render);
}
