export const DAY_MS = 86_400_000;

export interface DateTimeValue {
  /** The written date and time, as milliseconds since the epoch if it were UTC. */
  wallClockMs: number;
  isDate: boolean;
  /** 0 for `Z`, the written offset, or null when the value has neither. */
  offsetMs: number | null;
}

/** Also accepts the dashes, colons, missing seconds and offsets of ISO 8601 that generators emit. */
const DATE_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]([01]\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d|60)(?:\.\d+)?)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/i;
const DURATION = /^\+?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;

function getMilliseconds(hours = '0', minutes = '0', seconds = '0'): number {
  return ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000;
}

/** Returns the milliseconds of `+HH`, `+HHMM` or `+HHMMSS`, or null. */
export function parseUtcOffset(text: string): number | null {
  const match = /^([+-]?)(\d\d?)(?::?(\d\d)(\d\d)?)?$/.exec(text);
  return match && (match[1] === '-' ? -1 : 1) * getMilliseconds(match[2], match[3], match[4]);
}

export function parseDateTime(text: string): DateTimeValue | null {
  const match = DATE_TIME.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hours, minutes, seconds, offset = ''] = match;
  const date = new Date(0);
  date.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  if (date.getUTCMonth() !== Number(month) - 1) return null;
  return {
    wallClockMs: date.getTime() + getMilliseconds(hours, minutes, seconds),
    isDate: hours === undefined,
    offsetMs: /z/i.test(offset) ? 0 : parseUtcOffset(offset),
  };
}

/** Days and weeks follow the wall clock across a daylight saving change; the time part is elapsed time. */
export function parseDuration(text: string): { wallClockMs: number; elapsedMs: number } | null {
  const match = DURATION.exec(text);
  if (!match) return null;
  const [, weeks = '0', days = '0', hours, minutes, seconds] = match;
  return {
    wallClockMs: (Number(weeks) * 7 + Number(days)) * DAY_MS,
    elapsedMs: getMilliseconds(hours, minutes, seconds),
  };
}
