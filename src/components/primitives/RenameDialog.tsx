import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const MAX_NAME_LENGTH = 200;

interface RenameDialogProps {
  fieldLabel: string;
  initialName: string;
  /** Receives the trimmed name. If it rejects, the dialog stays open with an error. */
  onSave(name: string): Promise<void>;
  onClose(): void;
}

export function RenameDialog({ fieldLabel, initialName, onSave, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasFailed, setHasFailed] = useState(false);
  const name = text.trim();
  const validationError =
    name === ''
      ? t('common.nameRequired')
      : name.length > MAX_NAME_LENGTH
        ? t('common.nameTooLong', { maxLength: MAX_NAME_LENGTH })
        : undefined;
  const saveName = () => {
    if (!validationError) onSave(name).then(onClose, () => setHasFailed(true));
  };
  return (
    <Dialog title={t('common.rename')} isDismissible={text === initialName} onClose={onClose}>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        error={validationError ?? (hasFailed ? t('common.saveFailed') : undefined)}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.save')} disabled={!!validationError} onPress={saveName} />
      </ButtonRow>
    </Dialog>
  );
}
