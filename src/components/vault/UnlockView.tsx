import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { VaultConfig } from '@/domain/vault';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useLockoutSeconds } from '@/hooks/vault/useLockoutSeconds';
import { unlockWithBiometrics, unlockWithPin } from '@/services/vault/unlockVault';
import { requestChoice } from '@/store/choiceStore';
import { useVaultStore } from '@/store/vaultStore';

import { PinEntry } from './PinEntry';
import { BIOMETRIC_ICONS } from './vaultIcons';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function UnlockView({ config, onReset }: { config: VaultConfig; onReset(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const biometricType = useVaultStore((state) => (config.biometricEnabled ? state.biometricType : null));
  const shouldPromptBiometrics = useVaultStore((state) => state.shouldPromptBiometrics);
  const isAppActive = useAppStatus() === 'active';
  const lockoutSeconds = useLockoutSeconds(config);
  const [error, setError] = useState<string>();
  const isLockedOut = lockoutSeconds > 0;
  const canUseBiometrics = biometricType !== null && !isLockedOut;
  const reportFailure = () => setError(t('vault.unlock.failed'));

  const submitPin = async (pin: string) => {
    const remainingAttempts = await unlockWithPin(services, pin);
    setError(remainingAttempts ? t('vault.unlock.wrongPin', { count: remainingAttempts }) : undefined);
  };

  const tryBiometrics = () => {
    useVaultStore.setState({ shouldPromptBiometrics: false });
    return unlockWithBiometrics(services).then((outcome) => {
      if (outcome === 'unavailable') setError(t('vault.biometrics.unavailable'));
      return outcome === 'success';
    }, reportFailure);
  };

  const recoverAccess = async () => {
    if (!config.biometricEnabled) return onReset();
    const resetChoice = { label: t('vault.reset.action'), value: 'reset', variant: 'secondary' } as const;
    const choice = await requestChoice({
      title: t('vault.forgot.title'),
      message: t(isLockedOut ? 'vault.forgot.lockoutMessage' : 'vault.forgot.message'),
      choices: isLockedOut
        ? [resetChoice]
        : [{ label: t('vault.forgot.newPin'), value: 'newPin' }, resetChoice],
    });
    if (choice === 'reset') onReset();
    if (choice === 'newPin' && (await tryBiometrics())) useVaultStore.setState({ isChangingPin: true });
  };

  const promptAutomatically = useEffectEvent(tryBiometrics);
  const isPromptDue = shouldPromptBiometrics && canUseBiometrics && isAppActive;
  useEffect(() => {
    if (isPromptDue) void promptAutomatically();
  }, [isPromptDue]);

  return (
    <PinEntry
      icon={isLockedOut ? 'clock' : 'lock'}
      title={t(isLockedOut ? 'vault.lockout.title' : 'vault.unlock.title')}
      message={t(isLockedOut ? 'vault.lockout.message' : 'vault.unlock.message')}
      error={error}
      countdown={isLockedOut ? formatCountdown(lockoutSeconds) : undefined}
      keypadAction={
        biometricType
          ? {
              icon: BIOMETRIC_ICONS[biometricType],
              label: t(`vault.biometrics.label.${biometricType}`),
              onPress: tryBiometrics,
            }
          : undefined
      }
      footer={<Button variant="ghost" label={t('vault.forgot.title')} onPress={recoverAccess} />}
      onComplete={(pin) => submitPin(pin).catch(reportFailure)}
    />
  );
}
