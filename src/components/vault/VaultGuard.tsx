import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/primitives/Screen';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useIsVaultPromptOpen, useVaultStore } from '@/store/vaultStore';

import { VaultGate } from './VaultGate';

/** Mounts a vault screen only while the vault is unlocked, so that locking discards its decrypted state. */
export function VaultGuard({ children }: PropsWithChildren) {
  const isUnlocked = useVaultStore((state) => state.session !== null);
  const isPromptOpen = useIsVaultPromptOpen();
  const isFocused = useIsFocused();
  const { tabBarClearance } = useScreenLayout();
  if (isUnlocked) return children;
  return (
    <Screen>
      <View style={[styles.gate, { marginBottom: tabBarClearance }]}>
        {isFocused && !isPromptOpen && <VaultGate />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ gate: { flex: 1 } });
