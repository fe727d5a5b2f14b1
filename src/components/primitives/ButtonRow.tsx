import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Stretches buttons across one line, and wraps a button whose label does not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const minWidth = `${84 / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
