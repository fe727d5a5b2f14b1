import type { TFunction } from 'i18next';

import type { DateFilter } from '@/domain/history/scanFilter';
import { formatRelativeDay } from '@/i18n/formatDate';

export function formatDateFilter(date: DateFilter, t: TFunction): string {
  if (typeof date === 'string') return t(`history.date.presets.${date}`);
  return [...new Set([date.firstDay, date.lastDay])].map((day) => formatRelativeDay(day)).join(' – ');
}
