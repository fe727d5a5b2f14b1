import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/components/primitives/InertView';

/** Removes a mounted but unfocused screen from the focus order. */
export function ScreenLayout({ children }: PropsWithChildren) {
  return (
    <InertView isInert={!useIsFocused()} style={styles.screen}>
      {children}
    </InertView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
