import { create } from 'zustand';

import type { ImportCounts, VaultConfig, VaultItemSummary } from '@/domain/vault';
import type { BiometricType } from '@/platform/vault/types';
import type { EncryptedBackup } from '@/security/backupFormat';
import type { AesKey } from '@/security/cipher';

/** Everything that exists only while the vault is unlocked. */
export interface VaultSession {
  key: AesKey;
  /** Newest first. */
  items: VaultItemSummary[];
}

type ImportStep =
  | { name: 'picked'; fileName: string; backup: EncryptedBackup }
  | { name: 'refused'; message: string }
  | { name: 'imported'; counts: ImportCounts };

interface VaultState {
  status: 'loading' | 'unreadable' | 'keyMissing' | 'needsSetup' | 'ready';
  config: VaultConfig | null;
  biometricType: BiometricType | null;
  session: VaultSession | null;
  /** False after a prompt and after a manual lock, which face recognition would undo at once. */
  shouldPromptBiometrics: boolean;
  /** Set while a screen outside the vault waits for it to unlock. Null as the argument cancels. */
  settleSessionRequest: ((session: VaultSession | null) => void) | null;
  isChangingPin: boolean;
  visibleScreenCount: number;
  /** Holds nothing decrypted, so it outlives a lock and the import resumes after unlocking. */
  importStep: ImportStep | null;
}

export const useVaultStore = create<VaultState>(() => ({
  status: 'loading',
  config: null,
  biometricType: null,
  session: null,
  shouldPromptBiometrics: true,
  settleSessionRequest: null,
  isChangingPin: false,
  visibleScreenCount: 0,
  importStep: null,
}));

export function lockVault(trigger: 'manual' | 'automatic'): void {
  useVaultStore.setState({
    session: null,
    isChangingPin: false,
    shouldPromptBiometrics: trigger === 'automatic',
  });
}

export function requireSession(): VaultSession {
  const { session } = useVaultStore.getState();
  if (!session) throw new Error('The vault is locked: session is null');
  return session;
}

/** Does nothing if the vault was locked while the caller was writing. */
export function updateSessionItems(getItems: (items: VaultItemSummary[]) => VaultItemSummary[]): void {
  useVaultStore.setState(({ session }) => ({
    session: session && { ...session, items: getItems(session.items) },
  }));
}

export function useIsVaultPromptOpen(): boolean {
  return useVaultStore((state) => state.isChangingPin || state.settleSessionRequest !== null);
}
