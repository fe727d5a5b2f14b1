import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/editor/useLayoutSize';
import { processDocument } from '@/services/documents/processingQueue';
import { useHasPageFailed } from '@/store/documentStore';

import { ZoomablePage, type ZoomablePageProps } from './ZoomablePage';

export function PageViewer(props: Omit<ZoomablePageProps, 'viewport'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { id, documentId } = props.page;
  const [viewport, measureViewport] = useLayoutSize(0);
  const hasFailed = useHasPageFailed(id);
  return (
    <View onLayout={measureViewport} style={styles.viewer}>
      {viewport && <ZoomablePage key={id} {...props} viewport={viewport} />}
      {hasFailed && (
        <View style={styles.failure}>
          <Text variant="label" color="errorText" style={styles.failureText}>
            {t('editor.renderFailed')}
          </Text>
          <Button
            variant="ghost"
            label={t('common.retry')}
            onPress={() => processDocument(services, documentId)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surfaceRaised },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  failureText: { flex: 1, paddingVertical: SPACING.xs },
}));
