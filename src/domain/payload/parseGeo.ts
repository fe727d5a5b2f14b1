import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';
import { splitOnce } from '@/domain/text/splitText';

import { getQueryValue } from './syntax/queryParameters';
import type { GeoFields } from './types';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

function parseDegrees(text = ''): number {
  return /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i.test(text.trim()) ? Number(text) : NaN;
}

/** Parses the body of `geo:`. Returns null for missing or out-of-range coordinates. */
export function parseGeo(body: string): GeoFields | null {
  const [path, query] = splitOnce(body.replace(/^\/\//, ''), '?');
  const [position] = splitOnce(decodePercentEscapes(path), /[;(]/);
  // Four integers are two numbers from a generator that writes decimal commas.
  const coordinates = position.replace(/^( ?-?\d+),(\d+, ?-?\d+),(\d+)$/, '$1.$2.$3').split(',');
  const latitude = parseDegrees(coordinates[0]);
  const longitude = parseDegrees(coordinates[1]);
  if (!(Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= MAX_LONGITUDE)) return null;
  return { latitude, longitude, query: getQueryValue(query.replace(/\+/g, ' '), 'q') };
}
