import { randomUUID } from 'expo-crypto';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Frame,
  useCameraDevice,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { analyzeFrame } from '@/imaging/capture/analyzeFrame';

import type { DocumentCameraProps } from './types';
import { TEMPORARY_IMAGE_DIRECTORY } from '../decoding/types';
import { getDeviceFile } from '../files/deviceFileStore';

/** Frames that arrive during an analysis are dropped by design; without a listener each logs a warning. */
const ignoreDroppedFrame = () => undefined;

export default function DeviceDocumentCamera({ ref, isTorchOn, onFrame, onFailure }: DocumentCameraProps) {
  const [hasStarted, setHasStarted] = useState(false);
  // Android reports a fatal error directly after the stop, before React renders the new state.
  const hasStartedRef = useRef(false);
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
  });

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        // On Android the frame's bytesPerRow is 0, and the plane's width includes padding.
        const plane = frame.getPlanes()[0];
        const luminance = new Uint8Array(plane.getPixelBuffer());
        scheduleOnRN(onFrame, analyzeFrame(luminance, frame.width, frame.height, plane.bytesPerRow));
      } finally {
        frame.dispose();
      }
    },
    [onFrame],
  );
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
      try {
        // Unlike the library's own temporary directory, this one is emptied at the next launch after a kill.
        const file = getDeviceFile(`${TEMPORARY_IMAGE_DIRECTORY}/${randomUUID()}.jpg`);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await photo.saveToFileAsync(decodeURIComponent(new URL(file.uri).pathname));
        return { uri: file.uri, width: photo.width, height: photo.height };
      } finally {
        photo.dispose();
      }
    },
  }));

  function updateSessionState(isStarted: boolean): void {
    hasStartedRef.current = isStarted;
    setHasStarted(isStarted);
  }

  return (
    <Camera
      device="back"
      isActive
      outputs={[photoOutput, frameOutput]}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      // Android rejects a torch mode that is set before the session has started.
      torchMode={hasStarted && hasTorch ? (isTorchOn ? 'on' : 'off') : undefined}
      onStarted={() => updateSessionState(true)}
      onStopped={() => updateSessionState(false)}
      // An error in a running session, such as a superseded torch request, does not stop the picture.
      onError={() => hasStartedRef.current || onFailure()}
      style={StyleSheet.absoluteFill}
    />
  );
}
