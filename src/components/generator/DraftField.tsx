import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/primitives/Chip';
import { TextField } from '@/components/primitives/TextField';
import { SPACING } from '@/constants/layout';
import { addHttpsScheme } from '@/domain/generator/normalizeInput';
import { MAX_QR_BYTE_COUNT } from '@/domain/generator/qrCapacity';
import type {
  GeneratorDraft,
  GeneratorError,
  GeneratorErrorCode,
  TextFieldName,
} from '@/domain/generator/types';

import { INPUT_OPTIONS, NEXT_KEY_OPTIONS } from './fieldOptions';

/** A correct value has these errors while it is being typed, so they are hints until it is complete. */
const TRANSIENT_ERROR_CODES: GeneratorErrorCode[] = [
  'linkSchemeMissing',
  'linkHost',
  'wpaPasswordShort',
  'wepPasswordLength',
  'emailFormat',
  'phoneRequired',
  'coordinateFormat',
];

interface DraftFieldProps {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
  /** The errors of the whole form. */
  errors: GeneratorError[];
  hint?: string;
  onChange?(text: string, previousText: string): void;
  /** Runs when the value is complete: after a paste, and when the field is left. */
  onCommit?(text: string): void;
}

export function DraftField({ name, nextName, errors, hint, onChange, onCommit }: DraftFieldProps) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<GeneratorDraft>();
  const {
    field: { ref, ...field },
    fieldState: { isTouched },
  } = useController<GeneratorDraft, TextFieldName>({ name });
  const [wasReplaced, setWasReplaced] = useState(false);

  function changeText(text: string) {
    const isKeystroke =
      text !== '' && (text.slice(0, -1) === field.value || text === field.value.slice(0, -1));
    setWasReplaced(!isKeystroke);
    field.onChange(text);
    onChange?.(text, field.value);
    if (!isKeystroke) onCommit?.(text);
  }

  const error = errors.find(({ fieldName }) => fieldName === name);
  const message =
    error &&
    t(`generator.errors.${error.code}`, { byteCount: error.byteCount, maxByteCount: MAX_QR_BYTE_COUNT });
  const isErrorShown =
    error && (isTouched || wasReplaced || (field.value && !TRANSIENT_ERROR_CODES.includes(error.code)));

  return (
    <View>
      <TextField
        {...INPUT_OPTIONS[name]}
        {...(nextName && { ...NEXT_KEY_OPTIONS, onSubmitEditing: () => setFocus(nextName) })}
        ref={ref}
        label={t(`generator.fields.${name}`)}
        value={field.value}
        error={isErrorShown ? message : undefined}
        hint={message ?? hint}
        onChangeText={changeText}
        onBlur={() => {
          field.onBlur();
          onCommit?.(field.value);
        }}
      />
      {error?.code === 'linkSchemeMissing' && (
        <View style={styles.correction}>
          <Chip
            icon="plus"
            label={t('generator.addHttps')}
            onPress={() => field.onChange(addHttpsScheme(field.value))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ correction: { alignItems: 'flex-start', marginTop: SPACING.xs } });
