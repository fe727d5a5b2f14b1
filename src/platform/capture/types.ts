import type { ComponentType, Ref } from 'react';

import type { Photo } from '@/domain/documents/types';
import type { FrameAnalysis } from '@/imaging/capture/analyzeFrame';

export interface DocumentCameraHandle {
  /** Resolves to a temporary JPEG file that the caller deletes. */
  takePhoto(): Promise<Photo>;
}

export interface DocumentCameraProps {
  ref: Ref<DocumentCameraHandle>;
  isTorchOn: boolean;
  /** Must be a stable function: a change restarts frame analysis. */
  onFrame(analysis: FrameAnalysis): void;
  onFailure(): void;
}

export interface CaptureServices {
  /** Fills its parent with the upright camera picture, centred and cropped to cover it. */
  DocumentCamera: ComponentType<DocumentCameraProps>;
}
