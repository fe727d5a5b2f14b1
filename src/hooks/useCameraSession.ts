import { useCallback, useEffect, useState } from 'react';

import { checkCameraPermission, hasPreloadedGrant } from '@/services/cameraPermission';

import { useIsScreenVisible } from './useIsScreenVisible';

export type CameraProblem = 'denied' | 'failed';

/** Permission, failure and flashlight state of a camera screen. Mount the camera only while `isRunning`. */
export function useCameraSession() {
  const isVisible = useIsScreenVisible();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The check resolves after the previous screen's camera has unmounted; on Android that unbinds all cameras.
  const [isChecked, setIsChecked] = useState(() => isVisible && hasPreloadedGrant());
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    let isCurrent = true;
    checkCameraPermission().then(
      (granted) => {
        if (!isCurrent) return;
        setIsGranted(granted);
        setIsChecked(true);
      },
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
      setIsChecked(false);
      setHasFailed(false);
      setIsTorchOn(false);
    };
  }, [isVisible, attemptCount]);

  const problem: CameraProblem | null = hasFailed ? 'failed' : isGranted === false ? 'denied' : null;
  return {
    isRunning: isVisible && isChecked && !problem,
    problem,
    isTorchOn,
    toggleTorch: useCallback(() => setIsTorchOn((isOn) => !isOn), []),
    reportFailure: useCallback(() => setHasFailed(true), []),
    restartCamera: useCallback(() => setAttemptCount((count) => count + 1), []),
  };
}
