import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';

import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice. */
export function PinSetup({ title, onSubmit }: { title: string; onSubmit(pin: string): Promise<void> }) {
  const { t } = useTranslation();
  const [{ firstPin, error }, setStep] = useState<{ firstPin?: string; error?: string }>({});

  const submitPin = async (pin: string) => {
    if (!firstPin) setStep({ firstPin: pin });
    else if (pin !== firstPin) setStep({ error: t('vault.setup.mismatch') });
    else await onSubmit(pin).catch(() => setStep({ firstPin, error: t('common.saveFailed') }));
  };

  return (
    <PinEntry
      icon="shield"
      title={firstPin ? t('vault.setup.confirmTitle') : title}
      message={t(firstPin ? 'vault.setup.confirmMessage' : 'vault.setup.message')}
      error={error}
      footer={
        !!firstPin && <Button variant="ghost" label={t('vault.setup.restart')} onPress={() => setStep({})} />
      }
      onComplete={submitPin}
    />
  );
}
