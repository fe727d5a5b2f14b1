import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import type { Rotation } from '@/domain/documents/types';
import type { Size } from '@/domain/geometry';
import type { PageSource } from '@/hooks/documents/useRenderSource';

import { RotatedImage } from './RotatedImage';

interface PageImageProps {
  source: PageSource;
  /** The rotation to show. The view applies the part that `source` lacks, so it needs no new render. */
  rotation: Rotation;
  size: Size;
}

/** A sheet of paper that shows `source`. The previous image stays beneath a new one until that has loaded. */
export function PageImage({ source, rotation, size }: PageImageProps) {
  const [loadedSource, setLoadedSource] = useState<PageSource>();
  const layers = loadedSource && loadedSource.uri !== source.uri ? [loadedSource, source] : [source];
  return (
    <View style={[styles.paper, size]}>
      {layers.map((layer) => (
        <RotatedImage
          key={layer.uri}
          uri={layer.uri}
          size={size}
          degrees={rotation - layer.edits.rotation}
          allowDownscaling={false}
          onLoad={() => setLoadedSource(layer)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: 3,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.3)',
  },
});
