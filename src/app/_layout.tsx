import { type ErrorBoundaryProps, Stack } from 'expo-router';

import { AppEffects } from '@/components/root/AppEffects';
import { RecoveryScreen } from '@/components/root/RecoveryScreen';
import { RootView } from '@/components/root/RootView';
import { ScanResultHost } from '@/components/scanner/ScanResultHost';
import { VaultHost } from '@/components/vault/VaultHost';
import { useTheme } from '@/contexts/ThemeContext';

// A stack screen opened by a link gets the tabs beneath it, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <RecoveryScreen cause="renderError" onRetry={retry} />;
}

export default function RootLayout() {
  const { colors } = useTheme();
  return (
    <RootView>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      <ScanResultHost />
      <VaultHost />
      <AppEffects />
    </RootView>
  );
}
