import { DAY_MS, parseDateTime, parseUtcOffset } from './dateTime';
import type { TimeZone } from './timeZone';
import { type ContentComponent, getText, getTexts } from '../syntax/contentLines';

/** A STANDARD or DAYLIGHT block. */
interface Observance {
  startUtcMs: number;
  offsetFromMs: number;
  offsetToMs: number;
  /** Returns the last instant, up to `utcMs`, at which the observance took effect, or -Infinity. */
  getLastOnset: (utcMs: number) => number;
}

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function getRulePart(rule: string, name: string): string {
  return new RegExp(`(?:^|;)${name}=([^;]*)`).exec(rule)?.[1] ?? '';
}

/** Returns a function from a year to the rule's wall-clock onset in it, computed without iteration. */
function createYearlyOnset(rule: string, start: Date): (year: number) => number {
  const month = (parseInt(getRulePart(rule, 'BYMONTH'), 10) || start.getUTCMonth() + 1) - 1;
  const firstMonthDay = Math.min(...getRulePart(rule, 'BYMONTHDAY').split(',', 7).map(Number));
  const [, ordinalText, weekdayName] = /^([+-]?\d)?([A-Z]{2})/.exec(getRulePart(rule, 'BYDAY')) ?? [];
  const ordinal = Number(ordinalText ?? getRulePart(rule, 'BYSETPOS'));
  const weekday = WEEKDAYS.indexOf(weekdayName);
  const timeOfDayMs = start.getTime() - Math.floor(start.getTime() / DAY_MS) * DAY_MS;
  // The first of the seven days on which the onset can fall; negative values count from the month's end.
  const firstDay = (ordinal > 0 ? ordinal * 7 - 6 : ordinal * 7) || firstMonthDay || start.getUTCDate();

  return (year) => {
    const date = new Date(
      firstDay > 0 ? Date.UTC(year, month, firstDay) : Date.UTC(year, month + 1, firstDay + 1),
    );
    const dayCount = weekday < 0 ? 0 : (weekday - date.getUTCDay() + 7) % 7;
    return date.getTime() + dayCount * DAY_MS + timeOfDayMs;
  };
}

function parseObservance(component: ContentComponent): Observance | null {
  const offsetToMs = parseUtcOffset(getText(component, 'TZOFFSETTO'));
  if (offsetToMs === null) return null;
  const offsetFromMs = parseUtcOffset(getText(component, 'TZOFFSETFROM')) ?? offsetToMs;
  const start = new Date(parseDateTime(getText(component, 'DTSTART'))?.wallClockMs ?? 0);
  const startUtcMs = start.getTime() - offsetFromMs;
  const listedOnsets = getTexts(component, 'RDATE')
    .flatMap((dates) => dates.split(','))
    .flatMap((date) => parseDateTime(date) ?? [])
    .map((date) => date.wallClockMs - (date.offsetMs ?? offsetFromMs));

  const rule = getText(component, 'RRULE').toUpperCase();
  const getYearlyOnset = createYearlyOnset(rule, start);
  // One day of tolerance covers an UNTIL that is written as a date or in local time.
  const untilMs = (parseDateTime(getRulePart(rule, 'UNTIL'))?.wallClockMs ?? Infinity) + DAY_MS;
  const lastYear = start.getUTCFullYear() + (Number(getRulePart(rule, 'COUNT')) || Infinity) - 1;

  function getRecentRuleOnsets(utcMs: number): number[] {
    const year = Math.min(new Date(Math.min(utcMs, untilMs) + offsetFromMs).getUTCFullYear(), lastYear);
    return [year - 1, year]
      .map((onsetYear) => getYearlyOnset(onsetYear) - offsetFromMs)
      .filter((onsetMs) => onsetMs >= startUtcMs && onsetMs <= untilMs);
  }

  function getLastOnset(utcMs: number): number {
    const onsets = [startUtcMs, ...listedOnsets, ...(rule ? getRecentRuleOnsets(utcMs) : [])];
    return Math.max(...onsets.filter((onsetMs) => onsetMs <= utcMs));
  }

  return { startUtcMs, offsetFromMs, offsetToMs, getLastOnset };
}

/** Returns the zone that a VTIMEZONE defines, or null when it has no usable observance. */
export function createEmbeddedTimeZone(definition: ContentComponent): TimeZone | null {
  const observances = definition.children.flatMap((child) => parseObservance(child) ?? []);
  if (observances.length === 0) return null;
  const earliest = observances.reduce((left, right) => (right.startUtcMs < left.startUtcMs ? right : left));

  return (utcMs) => {
    let offsetMs = earliest.offsetFromMs;
    let latestOnsetMs = -Infinity;
    for (const observance of observances) {
      const onsetMs = observance.getLastOnset(utcMs);
      if (onsetMs > latestOnsetMs) {
        latestOnsetMs = onsetMs;
        offsetMs = observance.offsetToMs;
      }
    }
    return offsetMs;
  };
}
