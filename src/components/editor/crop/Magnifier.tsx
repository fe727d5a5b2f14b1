import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RotatedImage } from '@/components/pages/RotatedImage';
import { CAMERA_COLORS, DARK_COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import type { Point, Size } from '@/domain/geometry';

const DIAMETER = 112;
const MAGNIFICATION = 3;

interface MagnifierProps {
  uri: string;
  degrees: number;
  /** The displayed photo, in whose coordinates `outline` (an SVG path) and `focus` are given. */
  photoSize: Size;
  outline: string;
  /** Null hides the magnifier, which stays mounted so that its image is decoded before a drag starts. */
  focus: Point | null;
}

/** Shows the corner under the finger, on the opposite side of the photo. */
export function Magnifier({ uri, degrees, photoSize, outline, focus }: MagnifierProps) {
  const { x, y } = focus ?? { x: 0, y: 0 };
  const size = { width: photoSize.width * MAGNIFICATION, height: photoSize.height * MAGNIFICATION };
  const left = DIAMETER / 2 - x * MAGNIFICATION;
  const top = DIAMETER / 2 - y * MAGNIFICATION;
  return (
    <View
      aria-hidden
      style={[styles.lens, x < photoSize.width / 2 ? styles.right : styles.left, !focus && styles.hidden]}
    >
      <View style={[styles.photo, size, { left, top }]}>
        <RotatedImage uri={uri} size={size} degrees={degrees} />
      </View>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Path
          d={outline}
          transform={`translate(${left} ${top}) scale(${MAGNIFICATION})`}
          fill="none"
          stroke={CAMERA_COLORS.confirmation}
          strokeWidth={0.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: SPACING.sm,
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.background,
    boxShadow: `0 0 0 3px ${CAMERA_COLORS.foreground}, ${SHADOWS.floating}`,
  },
  left: { left: SPACING.sm },
  right: { right: SPACING.sm },
  hidden: { opacity: 0 },
  photo: { position: 'absolute' },
});
