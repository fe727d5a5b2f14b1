import type { Dayjs } from 'dayjs';

import type { DayRange } from './scanFilter';

/** Every month gets six weeks, so that the calendar keeps its height. */
const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Returns the weeks that cover `month`. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(month: Dayjs, firstWeekday: number): Dayjs[][] {
  const monthStart = month.startOf('month');
  const firstDay = monthStart.subtract(
    (monthStart.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
    'day',
  );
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
