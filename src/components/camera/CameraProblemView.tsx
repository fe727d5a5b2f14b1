import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import type { CameraProblem } from '@/hooks/useCameraSession';
import { requestCameraAccess } from '@/platform/capture/requestCameraAccess';
import { runWithSystemUi } from '@/services/systemUi';
import { showSnackbar } from '@/store/messageStore';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry(): void;
  onPickImage(): void;
}

export function CameraProblemView({ problem, onRetry, onPickImage }: CameraProblemViewProps) {
  const { t } = useTranslation();
  const grantAccess = () =>
    runWithSystemUi(requestCameraAccess)
      .catch(() => showSnackbar({ message: t('camera.allowInSettings') }))
      .then(onRetry);
  return (
    <EmptyState icon="camera-off" title={t(`camera.${problem}Title`)} message={t(`camera.${problem}Message`)}>
      {problem === 'denied' ? (
        <Button icon="camera" label={t('camera.grant')} onPress={grantAccess} />
      ) : (
        <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button variant="secondary" icon="image" label={t('camera.pickImage')} onPress={() => onPickImage()} />
    </EmptyState>
  );
}
