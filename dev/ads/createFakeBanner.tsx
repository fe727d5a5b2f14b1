import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { BannerSlot } from '@/domain/ads/adPlacements';
import type { BannerAd } from '@/platform/ads/types';
import { StyleSheet, View } from 'react-native';

interface Creative {
  icon: IconName;
  headline: string;
  host: string;
  actionLabel: string;
  backgroundColor: string;
  accentColor: string;
}

const CREATIVES: Record<BannerSlot, Creative> = {
  result: {
    icon: 'coffee',
    headline: 'Roasted this week',
    host: 'coffee.example',
    actionLabel: 'Shop',
    backgroundColor: '#3B2418',
    accentColor: '#F6C98B',
  },
  history: {
    icon: 'material:bike',
    headline: 'First ride is free',
    host: 'bikes.example',
    actionLabel: 'Install',
    backgroundColor: '#0F3D33',
    accentColor: '#A7F0C8',
  },
  documents: {
    icon: 'image',
    headline: 'Prints at your door',
    host: 'prints.example',
    actionLabel: 'Order',
    backgroundColor: '#32215F',
    accentColor: '#D9CBFF',
  },
};

function FakeBanner({ icon, headline, host, actionLabel, backgroundColor, accentColor }: Creative) {
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={24} tint={accentColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
          {headline}
        </Text>
        <Text variant="caption" allowFontScaling={false} style={{ color: accentColor }}>
          {host}
        </Text>
      </View>
      <View style={[styles.action, { backgroundColor: accentColor }]}>
        <Text variant="label" allowFontScaling={false} style={{ color: backgroundColor }}>
          {actionLabel}
        </Text>
      </View>
    </View>
  );
}

export function createFakeBanner(slot: BannerSlot): BannerAd {
  return { Content: () => <FakeBanner {...CREATIVES[slot]} /> };
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
  action: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.pill },
});
