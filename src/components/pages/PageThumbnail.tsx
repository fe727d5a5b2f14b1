import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { fitSize, rotateSize } from '@/domain/documents/pageGeometry';
import type { Page } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import { useFileUri } from '@/hooks/documents/useFileUri';
import { getRenderPath } from '@/services/documents/pageFiles';
import { useDocumentStore } from '@/store/documentStore';

import { PAPER_STYLE } from './paperStyle';
import { RotatedImage } from './RotatedImage';

/** The page's thumbnail, centred in a box of the given size. Decorative: the parent supplies the name. */
export function PageThumbnail({ page, ...box }: Size & { page: Page }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { render } = page;
  const uri = useFileUri(render && getRenderPath(page, render.edits, 'thumbnail'));
  const hasFailed = useDocumentStore(({ failedPageIds }) => failedPageIds.includes(page.id));
  if (!render) {
    return (
      <View aria-hidden style={[styles.box, styles.placeholder, box]}>
        {hasFailed ? (
          <Icon name="alert-circle" color="errorText" />
        ) : (
          <ActivityIndicator color={colors.textMuted} />
        )}
      </View>
    );
  }
  // The view turns the last render, so that a rotation shows before it is rendered.
  const degrees = page.rotation - render.edits.rotation;
  const size = fitSize(rotateSize(render, degrees), box);
  return (
    <View aria-hidden style={[styles.box, box]}>
      <View style={[PAPER_STYLE, size]}>
        {uri && <RotatedImage key={uri} uri={uri} size={size} degrees={degrees} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  placeholder: { borderRadius: PAPER_STYLE.borderRadius, backgroundColor: colors.surfaceRaised },
}));
