import dayjs from 'dayjs';

import type { ScanRecord } from '@/domain/scan';

export interface ScanListItem {
  kind: 'scan';
  key: string;
  record: ScanRecord;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryListItem = ScanListItem | { kind: 'day'; key: string; dayStart: string };

/** `records` are sorted newest first. Puts a heading before the scans of each local day. */
export function groupScansByDay(records: readonly ScanRecord[]): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  let dayStart = '';
  records.forEach((record, index) => {
    const isFirstOfDay = index === 0 || record.createdAt < dayStart;
    if (isFirstOfDay) {
      dayStart = dayjs(record.createdAt).startOf('day').toISOString();
      items.push({ kind: 'day', key: dayStart, dayStart });
    }
    const isLastOfDay = index === records.length - 1 || records[index + 1].createdAt < dayStart;
    items.push({ kind: 'scan', key: record.id, record, isFirstOfDay, isLastOfDay });
  });
  return items;
}
