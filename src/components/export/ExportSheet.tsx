import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/primitives/Button';
import { InertView } from '@/components/primitives/InertView';
import { Sheet } from '@/components/primitives/Sheet';
import { DISABLED_OPACITY, SPACING } from '@/constants/layout';
import { getExportOptions } from '@/domain/export/exportOptions';
import { useDocument } from '@/hooks/documents/useDocument';
import type { PageExport } from '@/hooks/export/usePageExport';
import { useSettingsStore } from '@/store/settingsStore';

import { DESTINATION_ICONS } from './destinationIcons';
import { ExportOptionFields } from './ExportOptionFields';
import { ExportProgressRow } from './ExportProgressRow';
import { ExportSummary } from './ExportSummary';
import { PageSelector } from './PageSelector';

export function ExportSheet({ pageExport }: { pageExport: PageExport }) {
  const { t } = useTranslation();
  const { target, status, progress, excludedPageIds } = pageExport;
  const destination = target?.destination ?? 'share';
  const options = useSettingsStore(useShallow((settings) => getExportOptions(settings, destination)));
  const pages = useDocument(target?.documentId ?? null)?.pages ?? [];
  const anchor = useRef<View>(null);

  const selectedPages = pages.filter((page) => !excludedPageIds.has(page.id));
  const count = selectedPages.length;
  const hasOptions = destination !== 'companion';
  return (
    <Sheet
      isOpen={target !== null && pages.length > 0 && (hasOptions || progress !== null)}
      title={count > 0 ? t(`export.titles.${destination}`, { count }) : t('export.selectPages')}
      isDismissible={status === 'idle'}
      onClose={pageExport.closeExport}
    >
      {hasOptions && (
        <InertView isInert={status !== 'idle'} style={[styles.options, progress && styles.disabled]}>
          <PageSelector
            pages={pages}
            excludedPageIds={excludedPageIds}
            onChange={pageExport.setExcludedPageIds}
          />
          <ExportOptionFields destination={destination} options={options} />
        </InertView>
      )}
      {hasOptions && <ExportSummary pages={selectedPages} options={options} isHidden={progress !== null} />}
      {progress && <ExportProgressRow {...progress} />}
      <View ref={anchor} collapsable={false}>
        {progress ? (
          <Button
            size="large"
            variant="secondary"
            label={t('common.cancel')}
            isBusy={status === 'cancelling'}
            onPress={pageExport.cancelExport}
          />
        ) : (
          <Button
            size="large"
            icon={DESTINATION_ICONS[destination]}
            label={t(`export.actions.${destination}`)}
            disabled={count === 0}
            isBusy={status !== 'idle'}
            onPress={() => pageExport.startExport(anchor)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
