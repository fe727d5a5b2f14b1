import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatchPanel } from '@/components/batch/BatchPanel';
import { CameraProblemView } from '@/components/camera/CameraProblemView';
import { IncognitoBadge } from '@/components/camera/IncognitoBadge';
import { ImageDecodeSheet } from '@/components/decode/ImageDecodeSheet';
import { DARK_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useInterstitialBlocker } from '@/hooks/ads/useInterstitialBlocker';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCameraSession } from '@/hooks/useCameraSession';
import { useScanInput } from '@/hooks/useScanInput';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';
import { discardBatch } from '@/services/batch/endBatch';
import { useIsBatchMode } from '@/store/batchStore';

import { CodeCamera } from './CodeCamera';
import { ModeSwitch } from './ModeSwitch';
import { ResultOffsetView } from './ResultOffsetView';
import { ScanGuide } from './ScanGuide';
import { ScannerToolbar } from './ScannerToolbar';

const BATCH_PANEL_HEIGHT_RATIO = 0.42;

export function ScannerScreen() {
  const services = useServices();
  const camera = useCameraSession();
  const { imageDecode, handleCameraCode } = useScanInput();
  const { height, insets, tabBarClearance } = useScreenLayout();
  const [zoom, setZoom] = useState(0);
  const isBatchMode = useIsBatchMode();
  const panelHeight = isBatchMode ? Math.round(height * BATCH_PANEL_HEIGHT_RATIO) + insets.bottom : 0;
  const paddingBottom = isBatchMode ? SPACING.md : tabBarClearance + SPACING.xs;

  useInterstitialBlocker('batch', isBatchMode);
  useAndroidBack(useIsFocused() && isBatchMode, () => void discardBatch(services));
  useSnackbarOffset(panelHeight + paddingBottom + MIN_TOUCH_TARGET + SPACING.md);

  return (
    <View style={styles.screen}>
      <ThemeProvider scheme="dark">
        <ResultOffsetView
          style={[StyleSheet.absoluteFill, { bottom: Math.max(0, panelHeight - RADIUS.sheet) }]}
        >
          {camera.isRunning && (
            <CodeCamera
              isTorchOn={camera.isTorchOn}
              zoom={zoom}
              onZoom={setZoom}
              onCode={handleCameraCode}
              onFailure={camera.reportFailure}
            />
          )}
        </ResultOffsetView>
        <View style={[styles.controls, { paddingTop: insets.top + SPACING.lg, paddingBottom }]}>
          <ScannerToolbar
            hasCamera={!camera.problem}
            isTorchOn={camera.isTorchOn}
            zoom={zoom}
            onToggleTorch={camera.toggleTorch}
            onZoom={setZoom}
            onPickImage={imageDecode.pickImage}
          />
          <IncognitoBadge />
          {camera.problem ? (
            <CameraProblemView
              problem={camera.problem}
              onRetry={camera.restartCamera}
              onPickImage={imageDecode.pickImage}
            />
          ) : (
            <ScanGuide />
          )}
          <ModeSwitch />
        </View>
      </ThemeProvider>
      {isBatchMode && <BatchPanel height={panelHeight} />}
      <ImageDecodeSheet decode={imageDecode} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  controls: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
