import dayjs, { type Dayjs } from 'dayjs';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { LiveText } from '@/components/primitives/LiveText';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { getTintBackground } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { listCalendarWeeks, selectRangeDay } from '@/domain/history/calendarDays';
import { DAY_PATTERN, type DayRange } from '@/domain/history/scanFilter';
import { formatDate } from '@/i18n/formatDate';

const WEEKDAY_PATTERN = 'dd';

interface RangeCalendarProps {
  range: DayRange | null;
  onChange(range: DayRange): void;
}

function DayCell({ date, range, onChange }: RangeCalendarProps & { date: Dayjs }) {
  const styles = useStyles();
  const day = date.format(DAY_PATTERN);
  const isInRange = !!range && day >= range.firstDay && day <= range.lastDay;
  const isFirst = day === range?.firstDay;
  const isLast = day === range?.lastDay;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date)}
      aria-checked={isInRange}
      disabled={date.isAfter(dayjs(), 'day')}
      onPress={() => onChange(selectRangeDay(range, day))}
      style={[
        styles.cell,
        isInRange && styles.inRange,
        isFirst && styles.rangeStart,
        isLast && styles.rangeEnd,
      ]}
    >
      <View
        style={[
          styles.day,
          date.isSame(dayjs(), 'day') && styles.today,
          (isFirst || isLast) && styles.endpoint,
        ]}
      >
        <Text variant="bodyStrong" color={isFirst || isLast ? 'onPrimary' : 'text'} align="center">
          {date.date()}
        </Text>
      </View>
    </Touchable>
  );
}

export function RangeCalendar({ range, onChange }: RangeCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => dayjs(range?.lastDay));
  const isCurrentMonth = month.isSame(dayjs(), 'month');
  const [{ firstWeekday }] = useCalendars();
  // The system counts weekdays from 1 for Sunday. Where it reports none, the language decides.
  const weeks = listCalendarWeeks(month, firstWeekday ? firstWeekday - 1 : month.startOf('week').day());
  const addMonths = (monthCount: number) => {
    const targetMonth = month.add(monthCount, 'month');
    setMonth(targetMonth.isAfter(dayjs()) ? dayjs() : targetMonth);
  };

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevrons-left"
          label={t('history.date.previousYear')}
          onPress={() => addMonths(-12)}
        />
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('history.date.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <LiveText variant="bodyStrong" align="center" style={styles.cell}>
          {month.format(t('history.date.monthPattern'))}
        </LiveText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('history.date.nextMonth')}
          disabled={isCurrentMonth}
          onPress={() => addMonths(1)}
        />
        <IconButton
          variant="plain"
          icon="chevrons-right"
          label={t('history.date.nextYear')}
          disabled={isCurrentMonth}
          onPress={() => addMonths(12)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map((date) => (
          <Text key={date.day()} variant="caption" color="textMuted" align="center" style={styles.cell}>
            {date.format(WEEKDAY_PATTERN)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {week.map((date) =>
            date.month() === month.month() ? (
              <DayCell key={date.day()} date={date} range={range} onChange={onChange} />
            ) : (
              <View key={date.day()} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The margin leaves seven full touch targets on a 320 px screen.
  calendar: { marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: SPACING.xs },
  week: { minHeight: MIN_TOUCH_TARGET, marginTop: 2 },
  cell: { flex: 1 },
  day: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.control },
  today: { borderWidth: 1, borderColor: colors.primaryText },
  endpoint: { backgroundColor: colors.primary },
  inRange: { backgroundColor: getTintBackground(colors.primary) },
  rangeStart: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  rangeEnd: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
}));
