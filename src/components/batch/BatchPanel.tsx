import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScanExportSheet } from '@/components/history/ScanExportSheet';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { discardBatch, finishBatch } from '@/services/batch/endBatch';
import { type BatchItem, useBatchStore } from '@/store/batchStore';
import { useSetting } from '@/store/settingsStore';

import { BatchRow } from './BatchRow';

// New rows are inserted at the top and must come into view.
const NO_SCROLL_ANCHORING = { disabled: true };

const renderRow = ({ item }: { item: BatchItem }) => <BatchRow item={item} />;

function RowDivider() {
  return <View style={useStyles().divider} />;
}

export function BatchPanel({ height }: { height: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { horizontalPadding, bottomPadding } = useScreenLayout();
  const { items, hasIncognitoItems } = useBatchStore();
  const isIncognito = useSetting('incognito') || hasIncognitoItems;
  const [isExporting, setIsExporting] = useState(false);
  const isEmpty = items.length === 0;
  const countLabel = t('batch.codeCount', { count: items.length });
  useAnnouncement(countLabel);

  return (
    <View
      role="region"
      aria-label={t('scanner.modes.batch')}
      style={[styles.panel, { height, paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {t('scanner.modes.batch')}
          </Text>
          {isIncognito && (
            <Text variant="bodySmall" color="textMuted">
              {t('result.incognito')}
            </Text>
          )}
        </View>
        <Badge tone="primary" label={countLabel} />
      </View>
      <View style={[styles.list, isEmpty && styles.emptyList]}>
        {isEmpty ? (
          <Text color="textMuted" align="center">
            {t('batch.empty')}
          </Text>
        ) : (
          <FlashList
            data={items}
            renderItem={renderRow}
            ItemSeparatorComponent={RowDivider}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          />
        )}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          size="large"
          label={t(isEmpty ? 'common.close' : 'common.discard')}
          onPress={() => discardBatch(services)}
        />
        {isIncognito ? (
          <Button
            size="large"
            icon="share-2"
            label={t('batch.export')}
            disabled={isEmpty}
            onPress={() => setIsExporting(true)}
          />
        ) : (
          <Button
            size="large"
            icon="check"
            label={t('batch.finish')}
            disabled={isEmpty}
            onPress={() => finishBatch(services)}
          />
        )}
      </ButtonRow>
      <ScanExportSheet
        isOpen={isExporting}
        recordCount={items.length}
        loadRecords={async () => items.map((item) => item.record)}
        onClose={() => setIsExporting(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  list: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  emptyList: { justifyContent: 'center', padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
