import dayjs from 'dayjs';

import type { EventFields } from '@/domain/payload/types';

function getEventDates({ start, end, allDay }: EventFields, platform: string): [Date, Date] {
  // dayjs reads a value without `Z`, including a bare date, in the local time zone.
  if (!allDay) return [dayjs(start).toDate(), (end ? dayjs(end) : dayjs(start).add(1, 'hour')).toDate()];
  // Android's calendar takes all-day bounds as UTC midnights with an exclusive end.
  if (platform === 'android') return [new Date(`${start}T00:00:00Z`), new Date(`${end}T00:00:00Z`)];
  // EventKit takes local times, and includes the day of the end.
  return [dayjs(start).toDate(), dayjs(end).subtract(1, 'second').toDate()];
}

export function createEventForm(event: EventFields, platform: string) {
  const [startDate, endDate] = getEventDates(event, platform);
  return {
    title: event.title,
    location: event.location,
    notes: event.description,
    allDay: event.allDay,
    startDate,
    endDate,
  };
}
