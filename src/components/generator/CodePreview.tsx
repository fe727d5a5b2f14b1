import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getPayloadTitle } from '@/domain/payload/getPayloadTitle';
import { parsePayload } from '@/domain/payload/parsePayload';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { QrCodeView } from './QrCodeView';

/** Fractions of the window height. The preview leaves room for a field and the keyboard. */
const PREVIEW_HEIGHT_FRACTION = 0.25;
const ENLARGED_HEIGHT_FRACTION = 0.5;

/** Shows the code for `payload`, or a placeholder of the same size when it is null. */
export function CodePreview({ payload }: { payload: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, horizontalPadding } = useScreenLayout();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const size = Math.round(height * PREVIEW_HEIGHT_FRACTION);

  if (payload === null) {
    return (
      <Card style={styles.card}>
        <View style={{ width: size, height: size }}>
          <View style={styles.placeholder}>
            <Icon name="material:qrcode" size={56} color="textMuted" />
          </View>
        </View>
        <Text color="textMuted" align="center">
          {t('generator.placeholder')}
        </Text>
      </Card>
    );
  }

  const title = getPayloadTitle(parsePayload(payload)) || t('generator.qrCode');
  const enlargedSize = Math.floor(Math.min(width - 2 * horizontalPadding, height * ENLARGED_HEIGHT_FRACTION));
  return (
    <Card style={styles.card}>
      <QrCodeView value={payload} size={size} />
      <Text variant="bodyStrong" numberOfLines={1}>
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon="maximize-2"
        label={t('generator.enlarge')}
        style={styles.enlargeButton}
        onPress={() => setIsEnlarged(true)}
      />
      <Sheet title={title} isOpen={isEnlarged} onClose={() => setIsEnlarged(false)}>
        <View style={styles.enlargedCode}>
          <QrCodeView value={payload} size={enlargedSize} />
        </View>
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  placeholder: {
    flex: 1,
    margin: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  enlargeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  enlargedCode: { alignItems: 'center' },
}));
