import { Camera } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { runWithSystemUi } from '@/services/systemUi';

import { useAppStatus } from './useAppStatus';

export type CameraProblem = 'denied' | 'failed';

let initialRequest: Promise<{ granted: boolean }> | undefined;

/** Prompts only while the user has never answered, and at most once per launch. */
async function checkCameraPermission(): Promise<boolean> {
  const permission = await Camera.getCameraPermissionsAsync();
  if (permission.status !== 'undetermined') return permission.granted;
  initialRequest ??= runWithSystemUi(Camera.requestCameraPermissionsAsync);
  return (await initialRequest).granted;
}

/** Permission, failure and flashlight state of a camera screen. Mount the camera only while `isRunning`. */
export function useCameraSession() {
  const isFocused = useIsFocused();
  const isVisible = useAppStatus() !== 'background' && isFocused;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The check resolves after the previous screen's camera has unmounted; on Android that unbinds all cameras.
  const [isChecked, setIsChecked] = useState(false);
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
