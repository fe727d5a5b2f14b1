import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { ExportProgress } from '@/services/export/createExportFiles';

export function ExportProgressRow({ pageIndex, pageCount }: ExportProgress) {
  const { t } = useTranslation();
  const label = t('export.progress', { pageNumber: pageIndex + 1, pageCount });
  return (
    <View style={styles.row}>
      <Text variant="label" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar label={label} progress={(pageIndex + 0.5) / pageCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
});
