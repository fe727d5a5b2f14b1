import { router } from 'expo-router';
import { Suspense, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraProblemView } from '@/components/camera/CameraProblemView';
import { IncognitoBadge } from '@/components/camera/IncognitoBadge';
import { TorchButton } from '@/components/camera/TorchButton';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useCapturedPages } from '@/hooks/capture/useCapturedPages';
import { usePageShutter } from '@/hooks/capture/usePageShutter';
import { useCameraSession } from '@/hooks/useCameraSession';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';
import { useHasOverlay } from '@/store/overlayStore';
import { useSetting } from '@/store/settingsStore';

import { AutoCaptureSwitch } from './AutoCaptureSwitch';
import { CaptureHint } from './CaptureHint';
import { EdgeOverlay } from './EdgeOverlay';
import { PageCounter } from './PageCounter';
import { ShutterButton } from './ShutterButton';

const SHUTTER_BAR_HEIGHT = 112;

export function CaptureScreen({ documentId }: { documentId?: string }) {
  const { t } = useTranslation();
  const { DocumentCamera } = useServices();
  const { insets, horizontalPadding } = useScreenLayout();
  const camera = useCameraSession();
  const cameraRef = useRef(null);
  const { pages, addPhoto, importFromGallery, finishCapture } = useCapturedPages(documentId);
  const [isImporting, setIsImporting] = useState(false);
  const hasOverlay = useHasOverlay();
  const isAutomatic = useSetting('autoCapture') && !hasOverlay && !isImporting;
  const { statusStore, handleFrame, releaseShutter } = usePageShutter(cameraRef, isAutomatic, addPhoto);
  useSnackbarOffset(insets.bottom + SHUTTER_BAR_HEIGHT + SPACING.md);

  const importPages = () => {
    if (isImporting) return;
    setIsImporting(true);
    void importFromGallery().then(() => setIsImporting(false));
  };

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.picture, { paddingTop: insets.top + SPACING.lg }]}>
        {camera.isRunning && (
          <View style={StyleSheet.absoluteFill}>
            <Suspense>
              <DocumentCamera
                ref={cameraRef}
                isTorchOn={camera.isTorchOn}
                onFrame={handleFrame}
                onFailure={camera.reportFailure}
              />
            </Suspense>
            <EdgeOverlay statusStore={statusStore} />
          </View>
        )}
        <View style={styles.toolbar}>
          <IconButton
            variant="camera"
            icon="x"
            label={t('common.close')}
            onPress={() => router.back()}
            style={styles.closeButton}
          />
          {!camera.problem && (
            <>
              <AutoCaptureSwitch />
              <TorchButton isOn={camera.isTorchOn} onToggle={camera.toggleTorch} />
              <IconButton variant="camera" icon="image" label={t('capture.import')} onPress={importPages} />
            </>
          )}
        </View>
        <IncognitoBadge />
        {camera.problem ? (
          <CameraProblemView
            problem={camera.problem}
            onRetry={camera.restartCamera}
            onPickImage={importPages}
          />
        ) : (
          <View style={styles.hint}>
            <CaptureHint statusStore={statusStore} />
          </View>
        )}
      </View>
      <View style={[styles.shutterBar, { paddingHorizontal: horizontalPadding }]}>
        <View style={styles.counter}>
          <PageCounter pages={pages} />
        </View>
        <ShutterButton statusStore={statusStore} disabled={!camera.isRunning} onPress={releaseShutter} />
        <View style={styles.done}>
          <Button
            label={t('common.done')}
            disabled={pages.length === 0}
            onPress={finishCapture}
            style={styles.doneButton}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  picture: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  toolbar: { flexDirection: 'row', gap: 10 },
  closeButton: { marginRight: 'auto' },
  hint: { marginTop: 'auto', pointerEvents: 'none' },
  shutterBar: { height: SHUTTER_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  counter: { flex: 1, alignItems: 'flex-start' },
  done: { flex: 1, alignItems: 'flex-end' },
  doneButton: { minWidth: 96 },
});
