import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/primitives/Chip';
import { type ChipFilter, EMPTY_CHIP_FILTER, hasChipFilter } from '@/domain/history/scanFilter';
import { toggleElement } from '@/domain/history/scanSelection';
import { SCAN_CATEGORIES } from '@/domain/scan';

import { DateFilterSheet } from './DateFilterSheet';
import { formatDateFilter } from './formatDateFilter';

interface FilterChipsProps extends ChipFilter {
  onChange(changes: Partial<ChipFilter>): void;
}

export const FilterChips = memo(function FilterChips({ onChange, ...filter }: FilterChipsProps) {
  const { t } = useTranslation();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <>
      <ChipRow label={t('history.filters.label')}>
        <Chip
          role="checkbox"
          label={t('history.filters.all')}
          isSelected={!hasChipFilter(filter)}
          onPress={() => onChange(EMPTY_CHIP_FILTER)}
        />
        <Chip
          role="checkbox"
          label={t('history.filters.starred')}
          isSelected={filter.isStarredOnly}
          onPress={() => onChange({ isStarredOnly: !filter.isStarredOnly })}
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
            onPress={() => onChange({ categories: toggleElement(filter.categories, category) })}
          />
        ))}
      </ChipRow>
      <DateFilterSheet
        isOpen={isDateSheetOpen}
        date={filter.date}
        onSelect={(date) => {
          setIsDateSheetOpen(false);
          onChange({ date });
        }}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
});
