import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { TorchButton } from '@/components/camera/TorchButton';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { IconButton } from '@/components/primitives/IconButton';

/** About 2× to 3×. The zoom ratio is linear in this value on Android, and exponential on iOS. */
const BUTTON_ZOOM = Platform.OS === 'android' ? 0.35 : 0.2;

interface ScannerToolbarProps {
  hasCamera: boolean;
  isTorchOn: boolean;
  zoom: number;
  onToggleTorch(): void;
  onZoom(zoom: number): void;
  onPickImage(): void;
}

export function ScannerToolbar({
  hasCamera,
  isTorchOn,
  zoom,
  onToggleTorch,
  onZoom,
  onPickImage,
}: ScannerToolbarProps) {
  const { t } = useTranslation();
  const isZoomed = zoom > 0;
  return (
    <View style={styles.toolbar}>
      {hasCamera && (
        <>
          <TorchButton isOn={isTorchOn} onToggle={onToggleTorch} />
          <IconButton
            role="switch"
            aria-checked={isZoomed}
            variant={isZoomed ? 'cameraActive' : 'camera'}
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t('scanner.zoom')}
            onPress={() => onZoom(isZoomed ? 0 : BUTTON_ZOOM)}
            style={styles.lastLeadingButton}
          />
          <IconButton
            variant="camera"
            icon="image"
            label={t('camera.pickImage')}
            onPress={() => onPickImage()}
          />
        </>
      )}
      <SettingsButton variant="camera" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'flex-end', gap: 10, pointerEvents: 'box-none' },
  lastLeadingButton: { marginRight: 'auto' },
});
