import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '@/constants/layout';
import { canEncodeQrCode } from '@/domain/generator/qrCapacity';
import { createLiveQrSymbol, QR_COLORS } from '@/imaging/qr/createQrSymbol';

interface QrCodeViewProps {
  value: string;
  /** The side length, including the quiet zone. */
  size: number;
}

/** Draws `value` black on white in both themes. Renders nothing when `value` does not fit in a QR code. */
export const QrCodeView = memo(function QrCodeView({ value, size }: QrCodeViewProps) {
  const { t } = useTranslation();
  if (!canEncodeQrCode(value)) return null;
  const { moduleCount, path } = createLiveQrSymbol(value);

  // Modules cover whole device pixels so that their edges are sharp; the remainder widens the quiet zone.
  const pixelCount = PixelRatio.getPixelSizeForLayoutSize(size);
  const pixelsPerModule = Math.floor(pixelCount / moduleCount) || pixelCount / moduleCount;
  const origin = -Math.floor((pixelCount - pixelsPerModule * moduleCount) / 2) / pixelsPerModule;
  const extent = pixelCount / pixelsPerModule;
  return (
    <View
      accessible
      role="img"
      aria-label={t('generator.qrCode')}
      style={{ width: size, height: size, borderRadius: RADIUS.control, backgroundColor: QR_COLORS.light }}
    >
      <Svg width={size} height={size} viewBox={`${origin} ${origin} ${extent} ${extent}`}>
        <Path d={path} fill={QR_COLORS.dark} />
      </Svg>
    </View>
  );
});
