import dayjs, { type ConfigType } from 'dayjs';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

/** Example: "5 Mar 2027". */
export function formatDate(date: ConfigType): string {
  return dayjs(date).format(t('dates.fullPattern'));
}

/** Examples: "Today", "Yesterday", "2 Jan", and with the year when it is not the current one. */
export function formatRelativeDay(date: ConfigType): string {
  const day = dayjs(date);
  const today = dayjs();
  if (day.isSame(today, 'day')) return t('dates.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('dates.yesterday');
  return day.isSame(today, 'year') ? day.format(t('dates.dayMonthPattern')) : formatDate(day);
}

/** Follows the system's 12-hour or 24-hour setting. */
export function formatTime(date: ConfigType): string {
  return dayjs(date).format(
    getCalendars()[0].uses24hourClock === false ? t('dates.twelveHourPattern') : 'HH:mm',
  );
}
