import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

/** The heading above a card or control. Wrap both in one view inside a container that has a gap. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="sectionLabel" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.xs, marginBottom: 6 } });
