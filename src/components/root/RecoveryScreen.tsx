import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { createThemedStyles } from '@/contexts/ThemeContext';

export function RecoveryScreen({
  cause,
  onRetry,
}: {
  cause: 'newerDatabase' | 'storageError' | 'renderError';
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={cause === 'newerDatabase' ? 'download' : 'alert-triangle'}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      >
        {cause !== 'newerDatabase' && (
          <Button icon="refresh-cw" label={t('common.retry')} onPress={() => onRetry()} />
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
