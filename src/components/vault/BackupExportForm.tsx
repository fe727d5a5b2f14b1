import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Notice } from '@/components/primitives/Notice';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '@/security/backupFormat';
import { shareBackup } from '@/services/vault/backupFiles';

export function BackupExportForm() {
  const { t } = useTranslation();
  const services = useServices();
  const anchor = useRef<View>(null);
  const [damagedCount, setDamagedCount] = useState(0);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { passphrase: '', repetition: '' },
  });
  const {
    field: { onChange: setPassphrase, ...passphraseField },
  } = useController({
    control,
    name: 'passphrase',
    rules: {
      deps: 'repetition',
      validate: (text) =>
        [...normalizePassphrase(text)].length >= MIN_PASSPHRASE_LENGTH ||
        t('vault.backup.tooShort', { minLength: MIN_PASSPHRASE_LENGTH }),
    },
  });
  const {
    field: { onChange: setRepetition, ...repetitionField },
  } = useController({
    control,
    name: 'repetition',
    rules: {
      validate: (text, { passphrase }) =>
        normalizePassphrase(text) === normalizePassphrase(passphrase) || t('vault.backup.mismatch'),
    },
  });
  const submitForm = () =>
    handleSubmit(async ({ passphrase }) => {
      const outcome = await shareBackup(services, passphrase, { anchor });
      setDamagedCount(outcome.damagedCount);
      if (outcome.isShared) reset();
    })();

  return (
    <Card>
      <Text color="textSecondary">{t('vault.backup.exportMessage')}</Text>
      <TextField
        {...passphraseField}
        isSecret
        label={t('vault.backup.passphrase')}
        hint={t('vault.backup.passphraseHint', { minLength: MIN_PASSPHRASE_LENGTH })}
        error={formState.errors.passphrase?.message}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setPassphrase}
        onSubmitEditing={() => setFocus('repetition')}
      />
      <TextField
        {...repetitionField}
        isSecret
        label={t('vault.backup.repeatPassphrase')}
        error={formState.errors.repetition?.message}
        enterKeyHint="done"
        onChangeText={setRepetition}
        onSubmitEditing={submitForm}
      />
      <View ref={anchor} collapsable={false}>
        <Button
          icon="share-2"
          label={t('vault.backup.export')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      </View>
      {damagedCount > 0 && (
        <Notice tone="warning" message={t('vault.backup.skipped', { count: damagedCount })} />
      )}
    </Card>
  );
}
