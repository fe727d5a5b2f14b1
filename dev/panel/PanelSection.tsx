import { SectionLabel } from '@/components/primitives/SectionLabel';
import { SPACING } from '@/constants/layout';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** A titled, wrapping row of chips. */
export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
