import { DAY_MS, parseUtcOffset } from './dateTime';

/** Returns a zone's offset from UTC, in milliseconds, at the instant `utcMs`. */
export type TimeZone = (utcMs: number) => number;

/** Hermes uses the system's zone list, which on some phones has only the former name. */
const FORMER_ZONE_NAMES = new Map([
  ['asia/kolkata', 'Asia/Calcutta'],
  ['europe/kyiv', 'Europe/Kiev'],
]);

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch {
    // Intl reports an unknown time zone only by throwing.
    return null;
  }
}

/** Returns the zone for an IANA name, with or without a vendor prefix, or for `UTC+05:30`; otherwise null. */
export function createNamedTimeZone(name: string): TimeZone | null {
  const fixedOffsetMs = parseUtcOffset(/^(?:UTC|GMT)([+-].+)$/i.exec(name)?.[1] ?? '');
  if (fixedOffsetMs !== null) return () => fixedOffsetMs;

  const areaIndex = name.search(
    /\b(?:Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//i,
  );
  const zoneName = name.slice(Math.max(0, areaIndex));
  const formerName = FORMER_ZONE_NAMES.get(zoneName.toLowerCase());
  const formatter = createFormatter(zoneName) ?? (formerName ? createFormatter(formerName) : null);
  if (!formatter) return null;
  return (utcMs) => {
    // Hermes implements the 2020 edition of Intl, which has no offset style for `timeZoneName`.
    const [month, day, year, hour, minute, second] = (formatter.format(utcMs).match(/\d+/g) ?? []).map(
      Number,
    );
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) - utcMs;
  };
}

/** As RFC 5545 requires, a repeated time is its first occurrence and a skipped time uses the earlier offset. */
export function convertToUtc(wallClockMs: number, getOffset: TimeZone): number {
  const earlierOffsetMs = getOffset(wallClockMs - DAY_MS);
  const offsetMs = [earlierOffsetMs, getOffset(wallClockMs + DAY_MS)].find(
    (candidateMs) => getOffset(wallClockMs - candidateMs) === candidateMs,
  );
  return wallClockMs - (offsetMs ?? earlierOffsetMs);
}
