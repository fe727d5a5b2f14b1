import {
  type ContentComponent,
  getParameter,
  getProperties,
  getText,
  parseComponents,
} from '../syntax/contentLines';
import type { EventFields } from '../types';
import { DAY_MS, parseDateTime, parseDuration } from './dateTime';
import { createEmbeddedTimeZone } from './embeddedTimeZone';
import { convertToUtc, createNamedTimeZone, type TimeZone } from './timeZone';

interface EventTime {
  wallClockMs: number;
  isDate: boolean;
  /** Null for a date, a floating time or an unknown TZID. */
  timeZone: TimeZone | null;
}

/** The range in which a time, shifted by any offset or by one day, has a four-digit year. */
const MIN_TIME_MS = Date.UTC(1001, 0);
const MAX_TIME_MS = Date.UTC(9999, 0);

function findTimeZone(id: string, components: ContentComponent[]): TimeZone | null {
  if (!id) return null;
  const lowerCaseId = id.toLowerCase();
  const definition = components.find(
    (component) => component.name === 'VTIMEZONE' && getText(component, 'TZID').toLowerCase() === lowerCaseId,
  );
  return (definition && createEmbeddedTimeZone(definition)) ?? createNamedTimeZone(id);
}

function readTime(event: ContentComponent, name: string, components: ContentComponent[]): EventTime | null {
  const [property] = getProperties(event, name);
  const dateTime = property && parseDateTime(property.encodedValue);
  if (!dateTime || dateTime.wallClockMs < MIN_TIME_MS || dateTime.wallClockMs > MAX_TIME_MS) return null;
  const { wallClockMs, isDate, offsetMs } = dateTime;
  const isPaddedDate = wallClockMs % DAY_MS === 0 && getParameter(property, 'VALUE').toUpperCase() === 'DATE';
  if (isDate || isPaddedDate) return { wallClockMs, isDate: true, timeZone: null };
  const timeZone =
    offsetMs === null ? findTimeZone(getParameter(property, 'TZID'), components) : () => offsetMs;
  return { wallClockMs, isDate, timeZone };
}

function resolveTime(wallClockMs: number, timeZone: TimeZone | null): number {
  return timeZone ? convertToUtc(wallClockMs, timeZone) : wallClockMs;
}

/** Returns the end on the time scale of `start`: UTC when `start` has a zone, otherwise the wall clock. */
function resolveEnd(start: EventTime, end: EventTime | null, durationText: string): number | null {
  if (end) return resolveTime(end.wallClockMs, start.timeZone && (end.timeZone ?? start.timeZone));
  const duration = parseDuration(durationText);
  if (!duration || start.wallClockMs + duration.wallClockMs + duration.elapsedMs > MAX_TIME_MS) return null;
  return resolveTime(start.wallClockMs + duration.wallClockMs, start.timeZone) + duration.elapsedMs;
}

function formatPeriod(start: EventTime, endMs: number | null): Pick<EventFields, 'start' | 'end'> {
  const startMs = resolveTime(start.wallClockMs, start.timeZone);
  const formatTime = (timeMs: number) =>
    new Date(timeMs).toISOString().slice(0, start.isDate ? 10 : 19) + (start.timeZone ? 'Z' : '');
  if (start.isDate) {
    const dayCount = Math.max(1, Math.ceil(((endMs ?? startMs) - startMs) / DAY_MS));
    return { start: formatTime(startMs), end: formatTime(startMs + dayCount * DAY_MS) };
  }
  return { start: formatTime(startMs), end: endMs !== null && endMs >= startMs ? formatTime(endMs) : '' };
}

/** Parses the first VEVENT. Returns null when there is none or it has no valid DTSTART. */
export function parseEvent(value: string): EventFields | null {
  const components = parseComponents(value);
  const event = components.find((component) => component.name === 'VEVENT');
  const start = event && readTime(event, 'DTSTART', components);
  if (!start) return null;
  const endMs = resolveEnd(start, readTime(event, 'DTEND', components), getText(event, 'DURATION'));
  return {
    title: getText(event, 'SUMMARY'),
    ...formatPeriod(start, endMs),
    allDay: start.isDate,
    location: getText(event, 'LOCATION'),
    description: getText(event, 'DESCRIPTION'),
  };
}
