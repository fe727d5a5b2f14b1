import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Dialog } from '@/components/primitives/Dialog';
import { TextField } from '@/components/primitives/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { normalizeSearchText } from '@/domain/normalizeSearchText';
import { resetVault } from '@/services/vault/vaultSetup';

export function ResetVaultDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const word = t('vault.reset.word');
  return (
    <Dialog title={t('vault.reset.title')} message={t('vault.reset.message')} onClose={onClose}>
      <TextField
        label={t('vault.reset.fieldLabel', { word })}
        onChangeText={setText}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          variant="danger"
          label={t('vault.reset.confirm')}
          disabled={normalizeSearchText(text.trim()) !== normalizeSearchText(word)}
          onPress={() => resetVault(services).then(onClose, () => setError(t('common.saveFailed')))}
        />
      </ButtonRow>
    </Dialog>
  );
}
