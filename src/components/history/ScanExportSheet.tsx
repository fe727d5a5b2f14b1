import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { RowGroup } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { MenuRow } from '@/components/primitives/MenuRow';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import type { ScanExportFormat, ScanLoader } from '@/domain/history/serializeScans';
import { shareScans } from '@/services/history/shareScans';

const FORMAT_OPTIONS = [
  { format: 'csv', icon: 'material:table', tint: TINTS.teal },
  { format: 'json', icon: 'material:code-json', tint: TINTS.violet },
] as const;

interface ScanExportSheetProps {
  isOpen: boolean;
  recordCount: number;
  loadRecords: ScanLoader;
  onClose(): void;
}

export function ScanExportSheet({ isOpen, recordCount, loadRecords, onClose }: ScanExportSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const anchor = useRef<View>(null);
  const pendingExport = useRef<AbortController>(null);
  const [selectedFormat, setSelectedFormat] = useState<ScanExportFormat>('csv');
  const [isBusy, setIsBusy] = useState(false);
  const title = t('history.export.title', { count: recordCount });

  // Closing the sheet cancels an export that is still being prepared.
  useEffect(() => () => pendingExport.current?.abort(), [isOpen]);

  const shareFile = async () => {
    if (pendingExport.current) return;
    const { signal } = (pendingExport.current = new AbortController());
    setIsBusy(true);
    const isShared = await shareScans(services, loadRecords, selectedFormat, { title, anchor, signal });
    pendingExport.current = null;
    setIsBusy(false);
    if (isShared) onClose();
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={t('history.export.format')}>
        <RowGroup>
          {FORMAT_OPTIONS.map(({ format, icon, tint }) => (
            <MenuRow
              key={format}
              role="radio"
              aria-checked={format === selectedFormat}
              icon={icon}
              tint={tint}
              title={format.toUpperCase()}
              subtitle={t(`history.export.hints.${format}`)}
              trailing={
                format === selectedFormat ? (
                  <Icon name="material:radiobox-marked" size={22} color="primaryText" />
                ) : (
                  <Icon name="material:radiobox-blank" size={22} color="textMuted" />
                )
              }
              onPress={() => setSelectedFormat(format)}
            />
          ))}
        </RowGroup>
      </View>
      <Text variant="bodySmall" color="textMuted">
        {t('history.export.notEncrypted')}
      </Text>
      <View ref={anchor} collapsable={false}>
        <Button size="large" icon="share-2" label={t('common.share')} isBusy={isBusy} onPress={shareFile} />
      </View>
    </Sheet>
  );
}
