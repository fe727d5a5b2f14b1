import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LoadingState } from '@/components/primitives/LoadingState';
import type { ScanListing } from '@/services/history/scanReads';
import { incrementScanRevision } from '@/store/scanRevisionStore';

interface HistoryEmptyStateProps {
  listing: ScanListing | null;
  hasFailed: boolean;
  onClearFilters(): void;
}

/** What History shows when it has no rows: a failure, loading, no scans or no matches. */
export function HistoryEmptyState({ listing, hasFailed, onClearFilters }: HistoryEmptyStateProps) {
  const { t } = useTranslation();
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('history.loadFailed.title')}
        message={t('history.loadFailed.message')}
      >
        <Button label={t('common.retry')} onPress={incrementScanRevision} />
      </EmptyState>
    );
  }
  if (!listing) return <LoadingState />;
  if (listing.totalCount === 0) {
    return (
      <EmptyState
        icon="material:history"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      >
        <Button icon="maximize" label={t('history.empty.action')} onPress={() => router.navigate('/scan')} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.aboveKeyboard}>
      <EmptyState icon="search" title={t('history.noMatches.title')} message={t('history.noMatches.message')}>
        <Button variant="secondary" label={t('history.filters.clear')} onPress={onClearFilters} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ aboveKeyboard: { flex: 1, maxHeight: 300 } });
