import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { runPendingVacuum } from '@/database/vaultPlaintextRemoval';
import { startAutoLock } from '@/services/vault/autoLock';
import { useIsVaultPromptOpen } from '@/store/vaultStore';

import { VaultPrompt } from './VaultPrompt';

export function VaultHost() {
  const services = useServices();
  useEffect(() => startAutoLock(services), [services]);
  useEffect(() => void runPendingVacuum(services.database), [services]);
  return useIsVaultPromptOpen() ? <VaultPrompt /> : null;
}
