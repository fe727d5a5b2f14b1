import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { evaluateDraft } from '@/domain/generator/evaluateDraft';
import { countUtf8Bytes, MAX_QR_BYTE_COUNT } from '@/domain/generator/qrCapacity';
import { EMPTY_DRAFT, type GeneratorError, type GeneratorType } from '@/domain/generator/types';

import { CodeActions } from './CodeActions';
import { CodePreview } from './CodePreview';
import { DraftField } from './DraftField';
import { FIELD_ROWS } from './fieldOptions';
import { LocationFields } from './LocationFields';
import { WifiFields } from './WifiFields';

/** From this size the form shows how much of the capacity is used. */
const DENSE_CODE_BYTE_COUNT = 600;

function FormFields({ type, errors }: { type: GeneratorType; errors: GeneratorError[] }) {
  if (type === 'wifi') return <WifiFields errors={errors} />;
  if (type === 'geo') return <LocationFields errors={errors} />;
  const names = FIELD_ROWS[type].flat();
  return FIELD_ROWS[type].map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((name) => (
        <View key={name} style={styles.cell}>
          <DraftField name={name} nextName={names[names.indexOf(name) + 1]} errors={errors} />
        </View>
      ))}
    </View>
  ));
}

/** The preview, fields and actions of one type. While inactive it renders nothing and keeps its draft. */
export function GeneratorForm({ type, isActive }: { type: GeneratorType; isActive: boolean }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_DRAFT });
  const draft = { ...EMPTY_DRAFT, ...useWatch({ control: form.control }) };
  if (!isActive) return null;

  // Validating during render, unlike an asynchronous resolver, keeps `payload` in sync with the fields.
  const { payload, errors } = evaluateDraft(type, draft);
  const invalidName = errors[0]?.fieldName;
  const byteCount = countUtf8Bytes(payload ?? '');
  const statusMessage = invalidName
    ? t(draft[invalidName] ? 'generator.correctField' : 'generator.fillInField', {
        field: t(`generator.fields.${invalidName}`),
      })
    : byteCount >= DENSE_CODE_BYTE_COUNT &&
      t('generator.denseCode', { byteCount, maxByteCount: MAX_QR_BYTE_COUNT });

  return (
    <FormProvider {...form}>
      <CodePreview payload={payload} />
      <FormFields type={type} errors={errors} />
      <CodeActions type={type} payload={payload} />
      {statusMessage && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {statusMessage}
        </Text>
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, cell: { flex: 1 } });
