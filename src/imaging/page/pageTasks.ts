import { limitLongSide, reorderCorners } from '@/domain/documents/pageGeometry';
import { PAGE_FILTERS, type PageEdits, type PageFilter } from '@/domain/documents/types';
import type { Quad, Size } from '@/domain/geometry';

import { detectPageQuad, PHOTO_LONG_SIDE } from '../pageDetection/detectPageQuad';
import {
  decodeImage,
  getImageSize,
  IMAGE_FORMATS,
  readRgbaPixels,
  resizeImage,
  runInSkiaScope,
  type SkiaApi,
  type SkiaScope,
} from '../skia';
import { applyFilters } from './filters';
import { LIGHTING_LONG_SIDE } from './lighting/estimateLighting';
import { warpPage } from './warpPage';
import { interpolatePoints } from '../pageDetection/line';

const PREVIEW_QUALITY = 85;
/** The fraction trimmed from each side of a detected page, whose blurred edge has the colour of the desk. */
const CROP_INSET = 0.003;

export interface OutputOptions {
  format: keyof typeof IMAGE_FORMATS;
  /** Upper limit in pixels. A smaller page is not enlarged. */
  longSide: number;
  /** 0..100, for JPEG. */
  quality: number;
}

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** Screen-sized, unrotated renders of one crop with every filter. */
export interface FilterPreviews extends Size {
  dataUris: Record<PageFilter, string>;
}

export interface PageTaskInputs {
  detectCorners: Uint8Array;
  /** `outputs` is ordered from the largest to the smallest. */
  renderPage: { originalBytes: Uint8Array; edits: PageEdits; outputs: OutputOptions[] };
  renderPreviews: { originalBytes: Uint8Array; corners: Quad };
}

export interface PageTaskResults {
  detectCorners: Quad | null;
  renderPage: EncodedImage[];
  renderPreviews: FilterPreviews;
}

export type PageTaskName = keyof PageTaskInputs;

function detectCorners(scope: SkiaScope, originalBytes: Uint8Array): Quad | null {
  'worklet';
  const original = decodeImage(scope, originalBytes);
  const image = resizeImage(scope, original, limitLongSide(getImageSize(original), PHOTO_LONG_SIDE));
  const corners = detectPageQuad({ ...readRgbaPixels(image), channelCount: 4 });
  if (!corners) return null;
  return corners.map((corner, index) =>
    interpolatePoints(corner, corners[(index + 2) % 4], CROP_INSET),
  ) as Quad;
}

function renderPage(
  scope: SkiaScope,
  { originalBytes, edits, outputs }: PageTaskInputs['renderPage'],
): EncodedImage[] {
  'worklet';
  // Starting from another corner rotates the page within the warp, without a second resampling.
  const corners = reorderCorners(edits.corners, edits.rotation);
  const [page] = applyFilters(scope, warpPage(scope, originalBytes, corners, outputs[0].longSide), [
    edits.filter,
  ]);
  return outputs.map(({ format, longSide, quality }) => {
    const size = limitLongSide(getImageSize(page), longSide);
    return { ...size, bytes: resizeImage(scope, page, size).encodeToBytes(IMAGE_FORMATS[format], quality) };
  });
}

function renderPreviews(
  scope: SkiaScope,
  { originalBytes, corners }: PageTaskInputs['renderPreviews'],
): FilterPreviews {
  'worklet';
  const page = warpPage(scope, originalBytes, corners, LIGHTING_LONG_SIDE);
  const entries = applyFilters(scope, page, PAGE_FILTERS).map((image, index) => [
    PAGE_FILTERS[index],
    `data:image/jpeg;base64,${image.encodeToBase64(IMAGE_FORMATS.jpeg, PREVIEW_QUALITY)}`,
  ]);
  return { ...getImageSize(page), dataUris: Object.fromEntries(entries) };
}

const PAGE_TASKS: {
  [Name in PageTaskName]: (scope: SkiaScope, input: PageTaskInputs[Name]) => PageTaskResults[Name];
} = { detectCorners, renderPage, renderPreviews };

/** Blocks the calling thread. Inputs and results are plain data, so that they can cross to another runtime. */
export function executePageTask<Name extends PageTaskName>(
  skia: SkiaApi,
  name: Name,
  input: PageTaskInputs[Name],
): PageTaskResults[Name] {
  'worklet';
  return runInSkiaScope(skia, (scope) => PAGE_TASKS[name](scope, input));
}
