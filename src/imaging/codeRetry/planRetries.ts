import type { SkImage } from '@shopify/react-native-skia';

import { readRgbaPixels, type SkiaScope } from '@/imaging/skia';

import { findBarAreas } from './findBarAreas';
import { findRegions, MAX_REGION_PIXEL_COUNT, renderRegion } from './findRegions';
import { createSkiaImage, type GreyPixels } from './greyPixels';
import type { OrientedRect } from './orientedRect';
import { redrawBars, renderStrip } from './redrawBars';
import { type BarAreaName, EVEN_CONTRAST, RETRY_STEPS, type RetryStep } from './retrySteps';
import { amplifyDetail, transformRegion } from './transformRegion';

/** The fixed cost of a retry, as the number of pixels that take as long to transform. */
const RETRY_OVERHEAD_PIXEL_COUNT = 200_000;

/** Renders one transformed copy, or returns null when its step does not apply to its region. */
type RetryRenderer = (scope: SkiaScope) => SkImage | null;

/** The steps of a region share its pixels, bar areas and strips, each of which is computed on first use. */
function createRegionRenderer(source: SkImage, rect: OrientedRect) {
  let regionPixels: GreyPixels | undefined;
  let barAreas: OrientedRect[] | undefined;
  let faintBarAreas: OrientedRect[] | undefined;
  const strips: Partial<Record<BarAreaName, GreyPixels>> = {};

  function getBarArea(scope: SkiaScope, pixels: GreyPixels, name: BarAreaName): OrientedRect | undefined {
    if (name !== 'faint') return (barAreas ??= findBarAreas(pixels))[name === 'best' ? 0 : 1];
    faintBarAreas ??= findBarAreas(
      readRgbaPixels(amplifyDetail(scope, createSkiaImage(scope, pixels), EVEN_CONTRAST)),
    );
    return faintBarAreas[0];
  }

  return (scope: SkiaScope, step: RetryStep): SkImage | null => {
    const pixels = (regionPixels ??= renderRegion(scope, source, rect));
    const area = step.area && getBarArea(scope, pixels, step.area);
    if ('transform' in step) return transformRegion(scope, pixels, { angle: area?.angle, ...step.transform });
    if (!area) return null;
    const strip = (strips[step.area] ??= renderStrip(scope, pixels, area));
    return createSkiaImage(scope, redrawBars(strip, step.bars));
  };
}

/** Pairs every step with every region of `source`, which must outlive the renderers. */
export function planRetries(planningScope: SkiaScope, source: SkImage): RetryRenderer[] {
  function planRegion(rect: OrientedRect, regionIndex: number) {
    const renderStep = createRegionRenderer(source, rect);
    const cost = RETRY_OVERHEAD_PIXEL_COUNT + Math.min(rect.width * rect.height, MAX_REGION_PIXEL_COUNT);
    return RETRY_STEPS.map((step, stepIndex) => ({
      // The chance of a read is taken to fall in proportion to the positions of the step and the region.
      costPerRead: cost * (stepIndex + 1) * (regionIndex + 1),
      render: (scope: SkiaScope) => renderStep(scope, step),
    }));
  }
  return findRegions(planningScope, source)
    .flatMap((regions) => regions.flatMap(planRegion))
    .sort((left, right) => left.costPerRead - right.costPerRead)
    .map(({ render }) => render);
}
