import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { registerOverlay, useOverlayStore } from '@/store/overlayStore';

import { InertView } from './InertView';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onClose(): void;
  /** True during an exit animation, when the content below is interactive again. */
  isClosing?: boolean;
}

/**
 * A modal layer above every screen. It stays in the app's own window, unlike React Native's `Modal`, so that
 * screenshot blocking covers it and system sheets can open over it.
 */
export function Overlay({ label, onClose, isClosing = false, children }: PropsWithChildren<OverlayProps>) {
  const overlayId = useId();
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId));
  useEffect(() => (isClosing ? undefined : registerOverlay(overlayId)), [overlayId, isClosing]);
  useAndroidBack(!isClosing, onClose);
  return (
    <Portal>
      <InertView
        // The portal host renders its nodes as a list, and would reuse the state of an unkeyed one.
        key={overlayId}
        isInert={isCovered || isClosing}
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </InertView>
    </Portal>
  );
}
