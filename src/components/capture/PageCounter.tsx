import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { Text } from '@/components/primitives/Text';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/documents/types';

export function PageCounter({ pages }: { pages: readonly Page[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (pages.length === 0) return null;
  return (
    <View accessible role="img" aria-label={t('capture.pageCount', { count: pages.length })}>
      <PageThumbnail page={pages[pages.length - 1]} width={44} height={60} />
      <View style={styles.badge}>
        <Text variant="caption" color="onPrimary" align="center">
          {pages.length}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -8,
    right: -10,
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
