import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeBidiControls } from '@/domain/text/removeBidiControls';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const MAX_NAME_LENGTH = 200;
const ZERO_WIDTH_SPACE = '\u200b';

interface RenameDialogProps {
  fieldLabel: string;
  initialName: string;
  /** Receives the trimmed name. If it rejects, the dialog stays open with an error. */
  onSave(name: string): Promise<void>;
  onClose(): void;
}

/** Holds the text inside the portal. Props cross it one render late, which would drop typed characters. */
function RenameForm({ fieldLabel, initialName, onSave, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasFailed, setHasFailed] = useState(false);
  const name = removeBidiControls(text).replaceAll(ZERO_WIDTH_SPACE, '').trim();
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
    <>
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
    </>
  );
}

export function RenameDialog(props: RenameDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('common.rename')} isDismissible={false} onClose={props.onClose}>
      <RenameForm {...props} />
    </Dialog>
  );
}
