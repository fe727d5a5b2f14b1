import { useTranslation } from 'react-i18next';

import { useSetting } from '@/store/settingsStore';

import { CameraLabel } from './CameraLabel';

export function IncognitoBadge() {
  const { t } = useTranslation();
  return useSetting('incognito') ? <CameraLabel icon="eye-off" label={t('common.incognito')} /> : null;
}
