import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/primitives/Chip';
import { EMPTY_SCAN_FILTER, hasChipFilter, type ScanFilter } from '@/domain/history/scanFilter';
import { toggleElement } from '@/domain/history/scanSelection';
import { SCAN_CATEGORIES } from '@/domain/scan';

import { DateFilterSheet } from './DateFilterSheet';
import { formatDateFilter } from './formatDateFilter';

export function FilterChips({
  filter,
  onChange,
}: {
  filter: ScanFilter;
  onChange(filter: ScanFilter): void;
}) {
  const { t } = useTranslation();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <>
      <ChipRow label={t('history.filters.label')}>
        <Chip
          role="checkbox"
          label={t('history.filters.all')}
          isSelected={!hasChipFilter(filter)}
          onPress={() => onChange({ ...EMPTY_SCAN_FILTER, query: filter.query })}
        />
        <Chip
          role="checkbox"
          label={t('history.filters.starred')}
          isSelected={filter.isStarredOnly}
          onPress={() => onChange({ ...filter, isStarredOnly: !filter.isStarredOnly })}
        />
        <Chip
          label={formatDateFilter(filter.date, t)}
          isSelected={filter.date !== 'any'}
          onPress={() => setIsDateSheetOpen(true)}
        />
        {SCAN_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`history.categories.${category}`)}
            isSelected={filter.categories.includes(category)}
            onPress={() => onChange({ ...filter, categories: toggleElement(filter.categories, category) })}
          />
        ))}
      </ChipRow>
      <DateFilterSheet
        isOpen={isDateSheetOpen}
        date={filter.date}
        onSelect={(date) => {
          setIsDateSheetOpen(false);
          onChange({ ...filter, date });
        }}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
}
