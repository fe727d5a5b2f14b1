import type { Point, Quad, Size } from '@/domain/geometry';

import { createWorkingImage } from './createWorkingImage';
import { detectEdges } from './detectEdges';
import { findQuadCandidates } from './findQuadCandidates';
import { growSegments } from './growSegments';
import { createLine } from './line';
import { createBorderLines, measureLineSupport } from './lineSupport';
import { mergeSegments } from './mergeSegments';
import type { PixelImage } from './pixelImage';
import { findPrintMarks } from './printMarks';
import { refineCorners } from './refineCorners';
import { selectPage } from './selectPage';

export { LIVE_FRAME_LONG_SIDE, PHOTO_LONG_SIDE, type PixelImage } from './pixelImage';

// These limits bound the search time in cluttered scenes.
const LIVE_LIMITS = { lineCount: 36, candidateCount: 32 };
const PHOTO_LIMITS = { lineCount: 80, candidateCount: 250 };

/** Rotates clockwise `corners` to start at the top left, and normalises them to 0..1. */
function normalizeCorners(corners: Point[], { width, height }: Size): Quad {
  'worklet';
  const directions = corners.map((corner, index) => createLine(corner, corners[(index + 1) % 4]).directionX);
  const topLeftIndex = directions.indexOf(Math.max(...directions));
  const getCorner = (index: number) => {
    const { x, y } = corners[(topLeftIndex + index) % 4];
    return { x: Math.min(1, Math.max(0, x / width)), y: Math.min(1, Math.max(0, y / height)) };
  };
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/**
 * Returns the page's corners, normalised to 0..1, or null when `image` shows no page. A luminance image is a
 * live frame and gets a shorter search than an RGBA photo.
 */
export function detectPageQuad(image: PixelImage): Quad | null {
  'worklet';
  const { lineCount, candidateCount } = image.channelCount === 1 ? LIVE_LIMITS : PHOTO_LIMITS;
  const workingImage = createWorkingImage(image);
  const edges = detectEdges(workingImage);
  const lines = mergeSegments(growSegments(edges), lineCount)
    .map((segment) => measureLineSupport(segment, edges))
    .concat(createBorderLines(workingImage));
  const candidates = findQuadCandidates(lines, workingImage, candidateCount);
  const page = selectPage(candidates, workingImage, findPrintMarks(workingImage, edges));
  return page && normalizeCorners(refineCorners(page, workingImage, image), image);
}
