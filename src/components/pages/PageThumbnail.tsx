import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { fitSize, rotateSize } from '@/domain/documents/pageGeometry';
import type { Page } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import { useRenderSource } from '@/hooks/documents/useRenderSource';
import { useHasPageFailed } from '@/store/documentStore';

import { PageImage } from './PageImage';

/** The page's thumbnail, centred in a box of the given size. Decorative: the parent supplies the name. */
export function PageThumbnail({ page, ...box }: Size & { page: Page }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const source = useRenderSource(page, 'thumbnail');
  const hasFailed = useHasPageFailed(page.id);
  if (source) {
    const size = fitSize(rotateSize(source, page.rotation - source.edits.rotation), box);
    return (
      <View aria-hidden style={[styles.box, box]}>
        <PageImage key={page.id} source={source} rotation={page.rotation} size={size} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.box, styles.placeholder, box]}>
      {hasFailed ? (
        <Icon name="alert-circle" color="errorText" />
      ) : (
        !page.render && <ActivityIndicator color={colors.textMuted} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { borderRadius: 3, backgroundColor: colors.surfaceRaised },
}));
