import { normalizeNumerals } from './normalizeInput';

export type CoordinateAxis = 'latitude' | 'longitude';

/** The positive and the negative hemisphere. */
const HEMISPHERES = { latitude: 'NS', longitude: 'EW' };

/** Seven decimals locate a point to about one centimetre. */
const DECIMAL_COUNT = 7;

const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';
const COORDINATE = new RegExp(
  `^([+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}(?:"|''))?)?)? ?([NSEW]?)$`,
);

/** A bare comma comes last, because it may be a decimal comma. */
const PAIR_SEPARATORS = [';', ', ', ' ', ','];

function normalizeCoordinateText(text: string): string {
  return normalizeNumerals(text).toUpperCase().replace(/\s+/g, ' ').replace(/[′’]/g, "'").replace(/”/g, '"');
}

/** Writes plain decimal notation, as `geo:` allows no exponent. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT).replace(/\.?0+$/, '');
}

/** Parses decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere. Ignores the range. */
export function parseCoordinate(text: string, axis: CoordinateAxis): number | null {
  const match = COORDINATE.exec(normalizeCoordinateText(text).replace(/,/g, '.'));
  if (!match) return null;
  const [, sign, degrees, minutes = '0', seconds = '0', hemisphere] = match;
  if ((sign && hemisphere) || !HEMISPHERES[axis].includes(hemisphere)) return null;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  const magnitude = Number(formatDegrees(Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600));
  const isNegative = magnitude > 0 && (sign === '-' || hemisphere === HEMISPHERES[axis][1]);
  return isNegative ? -magnitude : magnitude;
}

/** Splits a pair as map apps copy it. Returns null for anything else, such as the single number "52,52". */
export function splitCoordinatePair(text: string): Record<CoordinateAxis, string> | null {
  if (parseCoordinate(text, 'latitude') !== null || parseCoordinate(text, 'longitude') !== null) return null;
  const pairText = normalizeCoordinateText(text).replace(/^GEO:|[()[\]]/g, '');
  for (const separator of PAIR_SEPARATORS) {
    const parts = pairText.split(separator).map((part) => part.trim());
    if (parts.length !== 2) continue;
    const [latitude, longitude] = parts;
    if (parseCoordinate(latitude, 'latitude') !== null && parseCoordinate(longitude, 'longitude') !== null) {
      return { latitude, longitude };
    }
  }
  return null;
}
