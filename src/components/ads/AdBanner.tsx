import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { BannerSlot } from '@/domain/ads/adPlacements';
import { type LoadedBanner, useAdBannerStore } from '@/store/adStore';

import { BannerErrorBoundary } from './BannerErrorBoundary';
import { StableArea } from './StableArea';

/** The standard height of a phone banner. It is fixed, so that an ad cannot resize its slot. */
const BANNER_HEIGHT = 50;
const LABEL_HEIGHT = 24;

function BannerFrame({ banner: { Content, reportFailure } }: { banner: LoadedBanner }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BannerErrorBoundary onError={reportFailure}>
      <View role="group" aria-label={t('ads.advertisement')}>
        <View style={styles.label}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('ads.label')}
          </Text>
          <View style={styles.divider} />
        </View>
        <View style={styles.content}>
          <Content />
        </View>
      </View>
    </BannerErrorBoundary>
  );
}

/** Renders nothing until an ad has loaded. The `result` slot shows only an ad that was loaded at mount. */
export function AdBanner({ slot }: { slot: BannerSlot }) {
  const banner = useAdBannerStore((banners) => banners[slot]);
  const [initialBanner] = useState(banner);
  const frame = banner && <BannerFrame banner={banner} />;
  return slot === 'result' ? <StableArea>{banner === initialBanner && frame}</StableArea> : frame;
}

export function useAdBannerHeight(slot: BannerSlot): number {
  return useAdBannerStore((banners) => (banners[slot] ? LABEL_HEIGHT + BANNER_HEIGHT : 0));
}

const useStyles = createThemedStyles((colors) => ({
  label: { height: LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
  content: { height: BANNER_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.control },
}));
