import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { devAdProvider } from './devAdProvider';
import { simulateLeaveAndReturn } from './simulateLeaveAndReturn';

const GROUND_COLOR = '#12332E';

const MOUNTAINS = [
  { left: '38%', bottom: -170, backgroundColor: '#E08A5B' },
  { left: '-22%', bottom: -210, backgroundColor: '#4F8273' },
  { left: '62%', bottom: -290, backgroundColor: '#2C5C50' },
] as const;

/** Draws the fake provider's interstitial above the whole app, as a vendor's own window would. */
export function FakeInterstitial() {
  const closeInterstitial = useStore(devAdProvider.store, (state) => state.closeInterstitial);
  const closeAd = () => closeInterstitial?.();
  useAndroidBack(!!closeInterstitial, closeAd);
  if (!closeInterstitial) return null;
  return (
    <View role="dialog" aria-label="Full-screen ad" style={[StyleSheet.absoluteFill, styles.screen]}>
      <View style={styles.sky}>
        <View style={styles.sun} />
        {MOUNTAINS.map((mountain) => (
          <View key={mountain.left} style={[styles.mountain, mountain]} />
        ))}
        <View style={styles.header}>
          <Badge label="Ad" />
          <IconButton icon="x" label="Close ad" onPress={closeAd} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="sectionLabel" color="onPrimary">
          trails.example
        </Text>
        <Text role="heading" variant="display" color="onPrimary">
          Find a quiet trail this weekend
        </Text>
        <Text color="onPrimary">Walking maps that work without a signal.</Text>
        <Button
          label="Learn more"
          variant="secondary"
          size="large"
          onPress={simulateLeaveAndReturn}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const insets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

const styles = StyleSheet.create({
  screen: { backgroundColor: GROUND_COLOR },
  sky: { flex: 1, overflow: 'hidden', backgroundColor: '#FBD9A5' },
  sun: {
    position: 'absolute',
    left: '16%',
    bottom: 170,
    width: 150,
    height: 150,
    borderRadius: RADIUS.pill,
    backgroundColor: '#FFF6E3',
  },
  mountain: {
    position: 'absolute',
    width: 380,
    height: 380,
    borderRadius: 28,
    transform: [{ rotate: '45deg' }],
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
    marginTop: insets.top,
  },
  texts: { gap: SPACING.sm, padding: SPACING.xl, marginBottom: insets.bottom },
  action: { marginTop: SPACING.lg },
});
