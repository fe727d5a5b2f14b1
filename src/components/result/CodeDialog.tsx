import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { QrCodeView } from '@/components/generator/QrCodeView';
import { Button } from '@/components/primitives/Button';
import { Dialog } from '@/components/primitives/Dialog';
import { LoadingState } from '@/components/primitives/LoadingState';
import { LIGHT_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { canEncodeQrCode } from '@/domain/generator/qrCapacity';
import { getEncoderOptions } from '@/domain/getEncoderOptions';
import type { DecodedCode } from '@/domain/scan';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const MAX_CODE_SIZE = 378;
const DIALOG_HORIZONTAL_SPACE = 90;

/** Resolves to null when the format's encoder rejects the value. */
async function encodeSvg(code: DecodedCode): Promise<string | null> {
  try {
    return (await import('bwip-js/generic')).toSVG(getEncoderOptions(code));
  } catch {
    return null;
  }
}

/** Shows a code in its own format, so that a till or gate can read it, and otherwise as a QR code. */
export function CodeDialog({ code, title, onClose }: { code: DecodedCode; title: string; onClose(): void }) {
  const { t } = useTranslation();
  const size = Math.min(useScreenLayout().width - DIALOG_HORIZONTAL_SPACE, MAX_CODE_SIZE);
  // The faster QR view encodes bytes only, and a longer run of digits needs the full encoder.
  const needsEncoder = code.format !== 'qr_code' || !canEncodeQrCode(code.value);
  const [svg, setSvg] = useState<string | null | undefined>(needsEncoder ? undefined : null);
  useEffect(() => {
    if (needsEncoder) void encodeSvg(code).then(setSvg);
  }, [code, needsEncoder]);

  const isTooLong = svg === null && !canEncodeQrCode(code.value);
  return (
    <Dialog
      title={title}
      message={t(isTooLong ? 'result.codeTooLong' : 'result.showCodeHint')}
      onClose={onClose}
    >
      {!isTooLong && (
        <View accessible role="img" aria-label={title} style={[styles.code, { width: size, height: size }]}>
          {svg === undefined && <LoadingState />}
          {svg === null && <QrCodeView value={code.value} size={size} />}
          {!!svg && <SvgXml xml={svg} width={size} height={size} />}
        </View>
      )}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
