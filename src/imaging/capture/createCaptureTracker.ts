import type { Quad } from '@/domain/geometry';

import type { FrameAnalysis } from './analyzeFrame';
import { createPageSignature, isSamePage, type PageSignature } from './pageSignature';

/** As a fraction of the frame width. */
const MAX_STEADY_MOVEMENT = 0.02;
const STEADY_DURATION_MS = 800;
/** A detection gap up to this long is a missed frame and not a removed page. */
const MAX_DETECTION_GAP_MS = 250;
/** The captured page must look different for this long to count as turned or replaced. */
const PAGE_CHANGE_DURATION_MS = 300;

export interface CaptureStatus {
  phase: 'searching' | 'steadying' | 'captured';
  quad: Quad | null;
  /** Reaches 1 when the page has been steady for long enough to capture. */
  progress: number;
}

function getMovement(quad: Quad, otherQuad: Quad, heightToWidth: number): number {
  return Math.max(
    ...quad.map(({ x, y }, index) =>
      Math.hypot(x - otherQuad[index].x, (y - otherQuad[index].y) * heightToWidth),
    ),
  );
}

/** Decides from successive frames when to capture, and captures a page that stays in view only once. */
export function createCaptureTracker() {
  let lastDetection: (FrameAnalysis & { quad: Quad; timeMs: number }) | null = null;
  let steadyStart: { quad: Quad; timeMs: number } | null = null;
  let capturedPage: { signature: PageSignature; quad: Quad; changeStartMs: number | null } | null = null;

  function trackCapturedPage({ frame }: FrameAnalysis, timeMs: number): void {
    if (!capturedPage || !lastDetection) return;
    // Sampling at the captured quad too tells a missed or changed detection from a page that has left.
    const { signature } = capturedPage;
    const isUnchanged = [lastDetection.quad, capturedPage.quad].some((quad) =>
      isSamePage(signature, createPageSignature(frame, quad)),
    );
    capturedPage.changeStartMs = isUnchanged ? null : (capturedPage.changeStartMs ?? timeMs);
    if (timeMs - (capturedPage.changeStartMs ?? timeMs) >= PAGE_CHANGE_DURATION_MS) {
      capturedPage = null;
      steadyStart = null;
    }
  }

  return {
    trackFrame(analysis: FrameAnalysis, timeMs: number): CaptureStatus {
      const { frame, quad } = analysis;
      if (quad) lastDetection = { frame, quad, timeMs };
      trackCapturedPage(analysis, timeMs);
      if (!lastDetection || timeMs - lastDetection.timeMs > MAX_DETECTION_GAP_MS) {
        steadyStart = null;
        return { phase: 'searching', quad: null, progress: 0 };
      }
      if (
        !steadyStart ||
        getMovement(lastDetection.quad, steadyStart.quad, frame.height / frame.width) >= MAX_STEADY_MOVEMENT
      ) {
        steadyStart = lastDetection;
      }
      if (capturedPage) return { phase: 'captured', quad: lastDetection.quad, progress: 0 };
      const progress = Math.min(1, (lastDetection.timeMs - steadyStart.timeMs) / STEADY_DURATION_MS);
      return { phase: 'steadying', quad: lastDetection.quad, progress };
    },
    /** Records that the page now in view has been photographed. */
    markCaptured(): void {
      if (!lastDetection || !steadyStart) return;
      capturedPage = {
        signature: createPageSignature(lastDetection.frame, lastDetection.quad),
        quad: lastDetection.quad,
        changeStartMs: null,
      };
    },
  };
}
