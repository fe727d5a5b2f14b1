import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { EmptyState } from '@/components/primitives/EmptyState';
import { SearchField } from '@/components/primitives/SearchField';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createDocumentSearch } from '@/domain/documents/createDocumentSearch';
import type { DocumentSummary } from '@/domain/documents/types';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSnackbarOffset } from '@/hooks/useSnackbarOffset';

import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';
import { ScanDocumentButton } from './ScanDocumentButton';

/** The height of the floating button and the gap above it. */
const BUTTON_CLEARANCE = 56 + SPACING.lg;

export function DocumentList({ summaries }: { summaries: DocumentSummary[] }) {
  const { t } = useTranslation();
  const { horizontalPadding, tabBarClearance } = useScreenLayout();
  const listRef = useRef<FlashListRef<DocumentSummary>>(null);
  const [query, setQuery] = useState('');
  const [menuSummary, setMenuSummary] = useState<DocumentSummary | null>(null);
  const searchDocuments = useMemo(() => createDocumentSearch(summaries), [summaries]);
  const matches = useMemo(() => searchDocuments(query), [searchDocuments, query]);
  useSnackbarOffset(tabBarClearance + BUTTON_CLEARANCE);

  const changeQuery = (text: string) => {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  };

  return (
    <View style={styles.container}>
      <SearchField label={t('documents.search')} value={query} onChangeText={changeQuery} />
      <View style={[styles.list, { marginHorizontal: -horizontalPadding }]}>
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={(summary) => summary.id}
          renderItem={({ item }) => <DocumentRow summary={item} onOpenMenu={setMenuSummary} />}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('documents.noMatchTitle')}
              message={t('documents.noMatchMessage')}
            />
          }
          // The default would keep the previous first row in position and hide a new document above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom: BUTTON_CLEARANCE }}
        />
      </View>
      {/* The gap before the empty view exists only with a banner, and lifts it clear of the button. */}
      <View style={styles.bannerSlot}>
        <AdBanner slot="documents" />
        <View />
      </View>
      <ScanDocumentButton style={styles.floatingButton} />
      <DocumentMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { flex: 1, marginTop: SPACING.md },
  bannerSlot: { gap: BUTTON_CLEARANCE, paddingTop: SPACING.xs },
  floatingButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
});
