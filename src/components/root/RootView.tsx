import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { InertView } from '@/components/primitives/InertView';
import { useHasOverlay } from '@/store/overlayStore';
import { useRootSizeStore } from '@/store/rootSizeStore';

import { ChoiceHost } from './ChoiceHost';
import { MessageHost } from './MessageHost';
import { SystemBars } from './SystemBars';

function storeRootSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  useRootSizeStore.setState({ rootSize: { width: layout.width, height: layout.height } });
}

function ScreenLayer({ children }: PropsWithChildren) {
  const hasOverlay = useHasOverlay();
  return (
    <InertView isInert={hasOverlay} style={styles.fill}>
      {children}
    </InertView>
  );
}

/** Stacks the screens, then sheets and dialogs, then messages. */
export function RootView({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView onLayout={storeRootSize} style={styles.fill}>
      <KeyboardProvider preload={false}>
        <PortalProvider>
          <ScreenLayer>{children}</ScreenLayer>
          <ChoiceHost />
        </PortalProvider>
        <MessageHost />
        <SystemBars />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
