import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { Text } from '@/components/primitives/Text';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/documents/types';
import { useFileUri } from '@/hooks/documents/useFileUri';
import { getPhotoPath } from '@/services/documents/pageFiles';
import { useHasPageFailed } from '@/store/documentStore';

/** Covers the thumbnail with the camera's photo for the seconds that the first render takes. */
function UnprocessedPhoto({ page }: { page: Page }) {
  const hasFailed = useHasPageFailed(page.id);
  const uri = useFileUri(page.render || hasFailed ? null : getPhotoPath(page));
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      loading="eager"
      cachePolicy="none"
      style={[StyleSheet.absoluteFill, { borderRadius: 3 }]}
    />
  );
}

export function PageCounter({ pages }: { pages: readonly Page[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastPage = pages.at(-1);
  if (!lastPage) return null;
  return (
    <View accessible role="img" aria-label={t('capture.pageCount', { count: pages.length })}>
      <PageThumbnail page={lastPage} width={44} height={60} />
      <UnprocessedPhoto page={lastPage} />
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
