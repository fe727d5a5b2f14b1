import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { RowGroup } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { ListRow } from '@/components/primitives/ListRow';
import { LiveText } from '@/components/primitives/LiveText';
import { Sheet } from '@/components/primitives/Sheet';
import { DATE_PRESETS, type DateFilter } from '@/domain/history/scanFilter';

import { formatDateFilter } from './formatDateFilter';
import { RangeCalendar } from './RangeCalendar';

interface DateChoiceProps {
  date: DateFilter;
  onSelect(date: DateFilter): void;
}

function DateChoice({ date, onSelect }: DateChoiceProps) {
  const { t } = useTranslation();
  const appliedRange = typeof date === 'string' ? null : date;
  const [range, setRange] = useState(appliedRange);
  const [isCalendarShown, setIsCalendarShown] = useState(false);

  if (isCalendarShown) {
    return (
      <>
        <RangeCalendar range={range} onChange={setRange} />
        <LiveText variant="label" color={range ? 'text' : 'textMuted'} align="center">
          {range ? formatDateFilter(range, t) : t('history.date.hint')}
        </LiveText>
        <ButtonRow>
          <Button variant="secondary" label={t('common.back')} onPress={() => setIsCalendarShown(false)} />
          <Button
            label={t('history.date.apply')}
            disabled={!range}
            onPress={() => range && onSelect(range)}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('history.date.title')}>
      <RowGroup>
        {DATE_PRESETS.map((preset) => (
          <ListRow
            key={preset}
            role="radio"
            aria-checked={preset === date}
            title={formatDateFilter(preset, t)}
            trailing={preset === date && <Icon name="check" color="primaryText" />}
            onPress={() => onSelect(preset)}
          />
        ))}
        <ListRow
          role="radio"
          aria-checked={!!appliedRange}
          title={t('history.date.custom')}
          subtitle={appliedRange ? formatDateFilter(appliedRange, t) : undefined}
          trailing={
            appliedRange ? (
              <Icon name="check" color="primaryText" />
            ) : (
              <Icon name="chevron-right" color="textMuted" />
            )
          }
          onPress={() => setIsCalendarShown(true)}
        />
      </RowGroup>
    </View>
  );
}

export function DateFilterSheet({
  isOpen,
  onClose,
  ...choiceProps
}: DateChoiceProps & { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('history.date.title')} onClose={onClose}>
      <DateChoice {...choiceProps} />
    </Sheet>
  );
}
