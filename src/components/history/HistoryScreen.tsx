import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner, useAdBannerHeight } from '@/components/ads/AdBanner';
import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { SearchField } from '@/components/primitives/SearchField';
import { ResultSheet } from '@/components/result/ResultSheet';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { EMPTY_SCAN_FILTER, type ScanFilter } from '@/domain/history/scanFilter';
import { countSelectedScans } from '@/domain/history/scanSelection';
import type { ScanRecord } from '@/domain/scan';
import { useScanListing } from '@/hooks/history/useScanListing';
import { useScanSelection } from '@/hooks/history/useScanSelection';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';
import { deleteScans } from '@/services/history/scanDeletion';
import { createScanLoader } from '@/services/history/scanReads';
import { useSetting } from '@/store/settingsStore';

import { FilterChips } from './FilterChips';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryHeader } from './HistoryHeader';
import { ScanExportSheet } from './ScanExportSheet';
import { ScanList } from './ScanList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { tabBarClearance } = useScreenLayout();
  const isIncognito = useSetting('incognito');
  const [filter, setFilter] = useState(EMPTY_SCAN_FILTER);
  const [openRecord, setOpenRecord] = useState<ScanRecord | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { listing, hasFailed, loadNextPage } = useScanListing(filter);
  const { selection, setSelection, toggleScan } = useScanSelection(listing);
  const bannerHeight = useAdBannerHeight('history');

  const { query, ...chipFilter } = filter;
  const matchCount = listing?.matchCount ?? 0;
  const selectedCount = selection && countSelectedScans(selection, matchCount);
  // Export and Delete act on the listing that is on screen, which can lag behind `filter`.
  const visibleQuery = { filter: listing?.filter ?? filter, selection };

  // Undo stays clear of the banner, so that a late tap does not land on the ad.
  useSnackbarOffset(tabBarClearance + (matchCount > 0 ? bannerHeight : 0));

  const updateFilter = useCallback(
    (changes: Partial<ScanFilter>) => setFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    [],
  );
  const openExport = () => setIsExportOpen(true);
  const deleteSelection = async () => {
    if (await deleteScans(database, visibleQuery)) setSelection(null);
  };
  const deleteScan = useCallback(
    (id: string) =>
      deleteScans(database, { filter: EMPTY_SCAN_FILTER, selection: { isInverted: false, ids: [id] } }),
    [database],
  );

  return (
    <Screen
      header={
        <HistoryHeader
          listing={listing}
          selectedCount={selectedCount}
          onSelect={setSelection}
          onExport={openExport}
        />
      }
    >
      {!!listing?.totalCount && (
        <>
          {selection ? (
            <ButtonRow>
              <Button
                variant="secondary"
                icon="download"
                label={t('history.export.action')}
                disabled={!selectedCount}
                onPress={openExport}
              />
              <Button
                variant="danger"
                icon="trash-2"
                label={t('common.delete')}
                disabled={!selectedCount}
                onPress={deleteSelection}
              />
            </ButtonRow>
          ) : (
            <SearchField
              label={t('history.search')}
              value={query}
              onChangeText={(text) => updateFilter({ query: text })}
            />
          )}
          <FilterChips {...chipFilter} onChange={updateFilter} />
        </>
      )}
      {isIncognito && <Notice tone="primary" icon="eye-off" message={t('history.incognito')} />}
      <View style={[styles.body, { paddingBottom: tabBarClearance }]}>
        {listing && matchCount > 0 ? (
          <>
            <ScanList
              listing={listing}
              selection={selection}
              onEndReached={loadNextPage}
              onOpen={setOpenRecord}
              onToggle={toggleScan}
              onDelete={deleteScan}
            />
            <AdBanner slot="history" />
          </>
        ) : (
          <HistoryEmptyState
            listing={listing}
            hasFailed={hasFailed}
            onClearFilters={() => setFilter(EMPTY_SCAN_FILTER)}
          />
        )}
      </View>
      <ResultSheet
        result={openRecord && { record: openRecord, origin: 'history' }}
        onClose={() => setOpenRecord(null)}
      />
      <ScanExportSheet
        isOpen={isExportOpen}
        recordCount={selectedCount ?? matchCount}
        loadRecords={createScanLoader(database, visibleQuery)}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, gap: SPACING.xs } });
