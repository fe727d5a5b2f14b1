import dayjs from 'dayjs';

import type { ScanCategory } from '@/domain/scan';

export const DATE_PRESETS = ['any', 'today', 'week', 'month'] as const;
const DAY_COUNT_BY_PRESET = { today: 1, week: 7, month: 30 };

export const DAY_PATTERN = 'YYYY-MM-DD';

/** Local days in `DAY_PATTERN`, both inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export type DateFilter = (typeof DATE_PRESETS)[number] | DayRange;

export interface ChipFilter {
  /** Empty means every category. */
  categories: readonly ScanCategory[];
  isStarredOnly: boolean;
  date: DateFilter;
}

export interface ScanFilter extends ChipFilter {
  query: string;
}

export const EMPTY_CHIP_FILTER: ChipFilter = { categories: [], isStarredOnly: false, date: 'any' };
export const EMPTY_SCAN_FILTER: ScanFilter = { ...EMPTY_CHIP_FILTER, query: '' };

export function hasChipFilter({ categories, isStarredOnly, date }: ChipFilter): boolean {
  return categories.length > 0 || isStarredOnly || date !== 'any';
}

/** Returns the inclusive UTC bounds of the local days that `date` selects. */
export function getTimestampRange(date: Exclude<DateFilter, 'any'>): [start: string, end: string] {
  const [firstDay, lastDay] =
    typeof date === 'string'
      ? [dayjs().subtract(DAY_COUNT_BY_PRESET[date] - 1, 'day'), dayjs()]
      : [dayjs(date.firstDay), dayjs(date.lastDay)];
  return [firstDay.startOf('day').toISOString(), lastDay.endOf('day').toISOString()];
}
