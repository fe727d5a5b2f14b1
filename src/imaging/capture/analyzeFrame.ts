import type { Quad } from '@/domain/geometry';
import { detectPageQuad, type PixelImage } from '@/imaging/pageDetection/detectPageQuad';
import { sampleLuminancePlane } from '@/imaging/pageDetection/sampleLuminancePlane';

export interface FrameAnalysis {
  /** The reduced luminance frame. */
  frame: PixelImage;
  quad: Quad | null;
}

export function analyzeFrame(
  luminancePlane: Uint8Array,
  width: number,
  height: number,
  bytesPerRow: number,
): FrameAnalysis {
  'worklet';
  const frame = sampleLuminancePlane(luminancePlane, width, height, bytesPerRow);
  return { frame, quad: detectPageQuad(frame) };
}
