import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';

import type { Photo } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { FrameAnalysis } from '@/imaging/capture/analyzeFrame';
import { type CaptureStatus, createCaptureTracker } from '@/imaging/capture/createCaptureTracker';
import type { DocumentCameraHandle } from '@/platform/capture/types';
import { playFeedback } from '@/services/feedback/playFeedback';
import { showSnackbar } from '@/store/messageStore';

export interface LiveStatus extends CaptureStatus {
  frameSize: Size;
}

const INITIAL_STATUS: LiveStatus = {
  phase: 'searching',
  quad: null,
  progress: 0,
  frameSize: { width: 3, height: 4 },
};

/** Takes photos by hand and automatically. Per-frame status goes through a store, so that the screen does not re-render. */
export function usePageShutter(
  cameraRef: RefObject<DocumentCameraHandle | null>,
  isAutomatic: boolean,
  onPhoto: (pendingPhoto: Promise<Photo | null>) => void,
) {
  const { t } = useTranslation();
  const [tracker] = useState(createCaptureTracker);
  const [statusStore] = useState(() => createStore(() => INITIAL_STATUS));
  const isShootingRef = useRef(false);

  async function takePhoto(camera: DocumentCameraHandle): Promise<Photo | null> {
    isShootingRef.current = true;
    tracker.markCaptured();
    try {
      const photo = await camera.takePhoto();
      // The cue tells the user that the page may move, so it follows the exposure.
      playFeedback('pageCaptured');
      return photo;
    } catch {
      showSnackbar({ message: t('capture.photoFailed') });
      return null;
    } finally {
      isShootingRef.current = false;
    }
  }

  function releaseShutter(): void {
    if (cameraRef.current && !isShootingRef.current) onPhoto(takePhoto(cameraRef.current));
  }

  const handleFrame = useStableCallback((analysis: FrameAnalysis) => {
    const status = tracker.trackFrame(analysis, performance.now());
    statusStore.setState({
      ...status,
      progress: isAutomatic ? status.progress : 0,
      frameSize: analysis.frame,
    });
    if (isAutomatic && status.progress === 1) releaseShutter();
  });

  return { statusStore, handleFrame, releaseShutter };
}
