import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/IconButton';

export function TorchButton({ isOn, onToggle }: { isOn: boolean; onToggle(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'cameraActive' : 'camera'}
      icon="zap"
      label={t('camera.flashlight')}
      onPress={onToggle}
    />
  );
}
