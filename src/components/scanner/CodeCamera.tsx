import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CAMERA_BARCODE_TYPES } from '@/domain/codes/cameraBarcodeTypes';
import { normalizeDecodedCode } from '@/domain/codes/normalizeDecodedCode';
import type { DecodedCode } from '@/domain/scan';
import { useStableCallback } from '@/hooks/useStableCallback';

const SCANNER_SETTINGS = { barcodeTypes: [...CAMERA_BARCODE_TYPES] };
/** Change of expo-camera's 0..1 zoom for each doubling of the distance between the fingers. */
const ZOOM_PER_DOUBLING = 0.2;

interface CodeCameraProps {
  isTorchOn: boolean;
  zoom: number;
  onZoom(updateZoom: (zoom: number) => number): void;
  onCode(code: DecodedCode): void;
  onFailure(): void;
}

export const CodeCamera = memo(function CodeCamera({
  isTorchOn,
  zoom,
  onZoom,
  onCode,
  onFailure,
}: CodeCameraProps) {
  // In a browser, expo-camera keeps the first callback that it receives.
  const handleBarcode = useStableCallback((result: BarcodeScanningResult) => {
    const code = normalizeDecodedCode(result);
    if (code) onCode(code);
  });

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          onZoom((value) => Math.min(1, Math.max(0, value + Math.log2(scaleChange) * ZOOM_PER_DOUBLING))),
        ),
    [onZoom],
  );

  return (
    <GestureDetector gesture={pinchGesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          zoom={zoom}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
});
