import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/primitives/Button';

export function ScanDocumentButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <Button
      size="large"
      icon="maximize"
      label={t('documents.scan')}
      onPress={() => router.navigate('/document')}
      style={style}
    />
  );
}
