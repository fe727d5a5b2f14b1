import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RotatedImage } from '@/components/pages/RotatedImage';
import { CAMERA_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { moveCorner } from '@/domain/documents/moveCorner';
import { fitSize, rotateSize, scaleQuad } from '@/domain/documents/pageGeometry';
import type { Page } from '@/domain/documents/types';
import type { Point, Quad, Size } from '@/domain/geometry';
import { useFileUri } from '@/hooks/documents/useFileUri';
import { useLayoutSize } from '@/hooks/editor/useLayoutSize';
import { getOriginalPath } from '@/services/documents/pageFiles';

import { CropHandle, HANDLE_SIZE } from './CropHandle';
import { Magnifier } from './Magnifier';

export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface CropAreaProps {
  page: Page;
  photoSize: Size;
  corners: Quad;
  selectedIndex: number;
  onSelect(cornerIndex: number): void;
  onChange(updateCorners: (corners: Quad) => Quad): void;
}

export function CropArea({ page, photoSize, corners, selectedIndex, onSelect, onChange }: CropAreaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useFileUri(getOriginalPath(page));
  const [availableSize, measureArea] = useLayoutSize(HANDLE_SIZE / 2);
  const [isDragging, setIsDragging] = useState(false);
  if (!availableSize || !uri) return <View onLayout={measureArea} style={styles.area} />;

  const size = fitSize(rotateSize(photoSize, page.rotation), availableSize);
  const points = scaleQuad(corners, size);
  const outline = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  const moveHandle = (index: number, { x, y }: Point) =>
    onChange((latestCorners) => moveCorner(latestCorners, index, { x: x / size.width, y: y / size.height }));
  return (
    <View onLayout={measureArea} style={styles.area}>
      <View style={styles.handleArea}>
        <View style={[styles.photo, size]}>
          <RotatedImage uri={uri} size={size} degrees={page.rotation} />
          <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
              fill={LIGHT_COLORS.scrim}
              fillRule="evenodd"
            />
            <Path d={outline} fill="none" stroke={CAMERA_COLORS.confirmation} strokeWidth={2} />
          </Svg>
        </View>
        {CORNER_NAMES.map((name, index) => (
          <CropHandle
            key={name}
            label={t(`editor.crop.corners.${name}`)}
            position={points[index]}
            onMove={(position) => moveHandle(index, position)}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
            onDragChange={setIsDragging}
          />
        ))}
      </View>
      <Magnifier
        uri={uri}
        degrees={page.rotation}
        photoSize={size}
        outline={outline}
        focus={isDragging ? points[selectedIndex] : null}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
  handleArea: { position: 'absolute', padding: HANDLE_SIZE / 2 },
  photo: { pointerEvents: 'none' },
}));
