import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Snackbar } from '@/components/primitives/Snackbar';
import { Toast } from '@/components/primitives/Toast';
import { DURATION_MS, SPACING } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { hideToast, runSnackbarAction, showSnackbar, useMessageStore } from '@/store/messageStore';
import { useOverlayStore } from '@/store/overlayStore';

const TOAST_DURATION_MS = 2000;
const SNACKBAR_DURATION_MS = 7000;
/** Clears the header and a snackbar at the top of the window. */
const TOAST_TOP_OFFSET = 76;

const hideSnackbar = () => showSnackbar(null);

function useTimedMessage(
  content: { message: string } | null,
  durationMs: number,
  hideMessage: () => void,
): void {
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(hideMessage, durationMs);
    return () => clearTimeout(timer);
  }, [content, durationMs, hideMessage]);
}

export function MessageHost() {
  const { toast, snackbar: pendingSnackbar, snackbarOverlayIds, snackbarOffset } = useMessageStore();
  const topOverlayId = useOverlayStore(({ overlayIds }) => overlayIds.at(-1));
  // A snackbar hides behind a sheet that opened after it, which it would otherwise seem to describe.
  const snackbar = !topOverlayId || snackbarOverlayIds.includes(topOverlayId) ? pendingSnackbar : null;
  const { insets, horizontalPadding, tabBarClearance } = useScreenLayout();
  useTimedMessage(toast, TOAST_DURATION_MS, hideToast);
  useTimedMessage(pendingSnackbar, SNACKBAR_DURATION_MS, hideSnackbar);

  const margins = { left: horizontalPadding, right: horizontalPadding };
  // A sheet has its buttons at the bottom, so the snackbar moves to the top while one is open.
  const snackbarPosition = topOverlayId
    ? { top: insets.top + SPACING.md }
    : { bottom: snackbarOffset ?? tabBarClearance };
  return (
    <>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.fast)}
          style={[styles.toast, margins, { top: insets.top + TOAST_TOP_OFFSET }]}
        >
          <Toast message={toast.message} />
        </Animated.View>
      )}
      {snackbar && (
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.fast)}
          style={[styles.snackbar, margins, snackbarPosition]}
        >
          <Snackbar
            message={snackbar.message}
            actionLabel={snackbar.action?.label}
            onAction={runSnackbarAction}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', pointerEvents: 'none' },
  snackbar: { position: 'absolute' },
});
