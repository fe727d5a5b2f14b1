import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Dialog } from '@/components/primitives/Dialog';
import { Notice } from '@/components/primitives/Notice';
import { TextField } from '@/components/primitives/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { IMPORT_OUTCOMES } from '@/domain/vault';
import { BackupError, type EncryptedBackup } from '@/security/backupFormat';
import { describeBackupError } from '@/services/vault/backupFiles';
import { importBackup } from '@/services/vault/vaultBackup';
import { useVaultStore } from '@/store/vaultStore';

const closeDialog = () => useVaultStore.setState({ importStep: null });

function PassphraseForm({ backup }: { backup: EncryptedBackup }) {
  const { t } = useTranslation();
  const services = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [{ isBusy, error }, setAttempt] = useState<{ isBusy?: boolean; error?: unknown }>({});
  const isUndecryptable = error instanceof BackupError && error.reason === 'cannotDecrypt';

  const submitPassphrase = () => {
    if (isBusy || passphrase === '') return;
    setAttempt({ isBusy: true });
    importBackup(services, backup, passphrase).then(
      (counts) => useVaultStore.setState({ importStep: { name: 'imported', counts } }),
      (importError) => setAttempt({ error: importError }),
    );
  };

  return (
    <>
      <TextField
        isSecret
        autoFocus
        label={t('vault.backup.passphrase')}
        value={passphrase}
        enterKeyHint="done"
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
      />
      {!!error && (
        <Notice
          tone="error"
          title={describeBackupError(error, t('common.saveFailed'))}
          message={isUndecryptable ? t('vault.backup.decryptHint') : undefined}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} disabled={isBusy} onPress={closeDialog} />
        <Button
          label={t('vault.backup.import')}
          disabled={passphrase === ''}
          isBusy={isBusy}
          onPress={submitPassphrase}
        />
      </ButtonRow>
    </>
  );
}

/** Shows the current `importStep`: the passphrase form, a refusal or the counts. */
export function BackupImportDialog() {
  const { t } = useTranslation();
  const step = useVaultStore((state) => state.importStep);
  if (!step) return null;
  switch (step.name) {
    case 'picked':
      return (
        <Dialog
          title={t('vault.backup.enterPassphrase')}
          message={step.fileName}
          isDismissible={false}
          onClose={closeDialog}
        >
          <PassphraseForm backup={step.backup} />
        </Dialog>
      );
    case 'refused':
      return (
        <Dialog title={t('vault.backup.refused')} message={step.message} onClose={closeDialog}>
          <Button variant="secondary" label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      );
    case 'imported': {
      const lines = IMPORT_OUTCOMES.filter((outcome) => outcome === 'added' || step.counts[outcome] > 0).map(
        (outcome) => t(`vault.backup.counts.${outcome}`, { itemCount: step.counts[outcome] }),
      );
      return (
        <Dialog title={t('vault.backup.imported')} message={lines.join('\n')} onClose={closeDialog}>
          <Button label={t('common.done')} onPress={closeDialog} />
        </Dialog>
      );
    }
  }
}
