import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/IconButton';

export function SettingsButton({ variant }: { variant?: 'camera' }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant={variant}
      icon="settings"
      label={t('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
