import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/primitives/Card';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { ParsedPayload } from '@/domain/payload/types';
import { copySecret } from '@/services/vault/copySecret';

import { listPayloadFields } from './listPayloadFields';

const MAX_FIELD_LINES = 5;

export function PayloadFields({
  payload,
  isRevealed,
  isSelectable = false,
}: {
  payload: ParsedPayload;
  isRevealed: boolean;
  isSelectable?: boolean;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const fields = listPayloadFields(payload, isRevealed, t);
  if (fields.length === 0) return null;
  return (
    <RowGroup>
      {fields.map(({ name, label, value }) => (
        <View key={name} style={styles.row}>
          <Text variant="bodySmall" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text
            selectable={isSelectable}
            variant={name === 'amount' ? 'subtitle' : 'body'}
            numberOfLines={MAX_FIELD_LINES}
            style={styles.value}
          >
            {value}
          </Text>
          {name === 'password' && payload.type === 'wifi' && (
            <IconButton
              variant="plain"
              icon="copy"
              label={t('result.copyPassword')}
              onPress={() => copySecret(services, payload.fields.password)}
            />
          )}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  label: { minWidth: 64, maxWidth: '40%' },
  value: { flex: 1, paddingHorizontal: SPACING.md, marginVertical: SPACING.sm },
});
