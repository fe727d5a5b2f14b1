import type { Dayjs } from 'dayjs';

import type { DayRange } from './scanFilter';

/** Every month gets six weeks, so that the calendar keeps its height. */
const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Returns the weeks that cover `month`. They start on the first weekday of the current locale. */
export function listCalendarWeeks(month: Dayjs): Dayjs[][] {
  const firstDay = month.startOf('month').startOf('week');
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex, 'day'),
    ),
  );
}

/** Extends a range of one day to `day`, in either direction. Otherwise starts a new range. */
export function selectRangeDay(range: DayRange | null, day: string): DayRange {
  const anchorDay = range && range.firstDay === range.lastDay ? range.firstDay : day;
  const [firstDay, lastDay] = [anchorDay, day].sort();
  return { firstDay, lastDay };
}
