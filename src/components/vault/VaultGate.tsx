import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LoadingState } from '@/components/primitives/LoadingState';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { loadVault } from '@/services/vault/vaultConfig';
import { setUpVault } from '@/services/vault/vaultSetup';
import { useVaultStore } from '@/store/vaultStore';

import { PinSetup } from './PinSetup';
import { ResetVaultDialog } from './ResetVaultDialog';
import { UnlockView } from './UnlockView';

/** Shows what precedes an unlocked vault: PIN setup, the lock screen or a problem with the key. */
export function VaultGate() {
  const { t } = useTranslation();
  const services = useServices();
  const status = useVaultStore((state) => state.status);
  const config = useVaultStore((state) => state.config);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const openReset = () => setIsResetOpen(true);

  // The iOS keychain is unreadable while the phone is locked, and enrolment can change in the background.
  const isInBackground = useAppStatus() === 'background';
  useEffect(() => {
    if (!isInBackground) void loadVault(services);
  }, [services, isInBackground]);

  return (
    <>
      {status === 'loading' && <LoadingState />}
      {status === 'needsSetup' && (
        <PinSetup title={t('vault.setup.title')} onSubmit={(pin) => setUpVault(services, pin)} />
      )}
      {status === 'ready' && config && <UnlockView config={config} onReset={openReset} />}
      {(status === 'keyMissing' || status === 'unreadable') && (
        <EmptyState
          icon="key"
          title={t(`vault.problem.${status}.title`)}
          message={t(`vault.problem.${status}.message`)}
        >
          {status === 'unreadable' && (
            <Button label={t('common.retry')} onPress={() => loadVault(services)} />
          )}
          <Button
            variant={status === 'unreadable' ? 'ghost' : 'primary'}
            label={t('vault.reset.action')}
            onPress={openReset}
          />
        </EmptyState>
      )}
      {isResetOpen && <ResetVaultDialog onClose={() => setIsResetOpen(false)} />}
    </>
  );
}
