import { useTranslation } from 'react-i18next';

import { Header } from '@/components/navigation/Header';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Chip } from '@/components/primitives/Chip';
import { IconButton } from '@/components/primitives/IconButton';
import { ALL_SCANS, NO_SCANS, type ScanSelection } from '@/domain/history/scanSelection';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { ScanListing } from '@/services/history/scanReads';

/** Below this width the long subtitle would wrap, and the list would move whenever it changes. */
const LONG_SUBTITLE_MIN_WIDTH = 390;

interface HistoryHeaderProps {
  listing: ScanListing | null;
  /** Null outside selection mode. */
  selectedCount: number | null;
  onSelect(selection: ScanSelection | null): void;
  onExport(): void;
}

export function HistoryHeader({ listing, selectedCount, onSelect, onExport }: HistoryHeaderProps) {
  const { t } = useTranslation();
  const totalKey = useScreenLayout().width < LONG_SUBTITLE_MIN_WIDTH ? 'history.shortTotal' : 'history.total';
  if (!listing?.totalCount) return <TabHeader title={t('tabs.history')} />;

  const { matchCount, totalCount: count } = listing;
  const matchSummary = matchCount < count ? t('history.matches', { matchCount, count }) : undefined;
  if (selectedCount === null) {
    return (
      <TabHeader title={t('tabs.history')} subtitle={matchSummary ?? t(totalKey, { count })}>
        <IconButton
          icon="check-square"
          label={t('history.selection.start')}
          disabled={matchCount === 0}
          onPress={() => onSelect(NO_SCANS)}
        />
        <IconButton
          icon="download"
          label={t('history.export.action')}
          disabled={matchCount === 0}
          onPress={onExport}
        />
      </TabHeader>
    );
  }

  const isAllSelected = selectedCount > 0 && selectedCount === matchCount;
  return (
    <Header
      title={t('history.selection.count', { count: selectedCount })}
      subtitle={matchSummary}
      leading={<IconButton icon="x" label={t('common.cancel')} onPress={() => onSelect(null)} />}
    >
      <Chip
        role="checkbox"
        label={t('history.selection.all')}
        isSelected={isAllSelected}
        onPress={() => onSelect(isAllSelected ? NO_SCANS : ALL_SCANS)}
      />
    </Header>
  );
}
