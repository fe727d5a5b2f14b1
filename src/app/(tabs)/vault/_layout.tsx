import { Stack, useIsFocused } from 'expo-router';

import { VaultGuard } from '@/components/vault/VaultGuard';
import { useVaultVisibility } from '@/hooks/vault/useVaultVisibility';

export const unstable_settings = { anchor: 'index' };

export default function VaultLayout() {
  useVaultVisibility(useIsFocused());
  // The guard wraps each screen, not the navigator, so that unlocking returns to the screen that was open.
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <VaultGuard>{children}</VaultGuard>}
    />
  );
}
