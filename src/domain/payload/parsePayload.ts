import type { CodeFormat } from '@/domain/scan';
import { splitOnce } from '@/domain/text/splitText';

import { parseEvent } from './calendar/parseEvent';
import { parseMeCard, parseVCard } from './parseContact';
import { parseMailto, parseMatMsg, parseSmtp } from './parseEmail';
import { parseGeo } from './parseGeo';
import { parsePhone, parseSms } from './parseTelephony';
import { parseUpi } from './parseUpi';
import { parseWifi } from './parseWifi';
import type { ParsedPayload } from './types';
import { parseBookmark, parseUrl, parseUrlTo } from './url/parseUrl';

const PRODUCT_FORMATS: readonly CodeFormat[] = ['ean_13', 'ean_8', 'upc_a', 'upc_e'];

function createPayload<Type extends ParsedPayload['type'], Fields>(type: Type, fields: Fields | null) {
  return fields ? { type, fields } : null;
}

function parseByScheme(value: string): ParsedPayload | null {
  const [scheme, body] = splitOnce(value, ':');
  switch (scheme.toLowerCase()) {
    case 'http':
    case 'https':
      return createPayload('url', parseUrl(value));
    case 'urlto':
      return createPayload('url', parseUrlTo(body));
    case 'mebkm':
      return createPayload('url', parseBookmark(body));
    case 'wifi':
      return createPayload('wifi', parseWifi(body));
    case 'mecard':
      return createPayload('contact', parseMeCard(body));
    case 'begin':
      return /^ *VCARD/i.test(body)
        ? createPayload('contact', parseVCard(value))
        : createPayload('event', parseEvent(value));
    case 'upi':
      return createPayload('upi', parseUpi(value));
    case 'mailto':
      return createPayload('email', parseMailto(body));
    case 'matmsg':
      return createPayload('email', parseMatMsg(body));
    case 'smtp':
      return createPayload('email', parseSmtp(body));
    case 'sms':
    case 'smsto':
    case 'mms':
    case 'mmsto':
      return createPayload('sms', parseSms(body));
    case 'tel':
      return createPayload('phone', parsePhone(body));
    case 'geo':
      return createPayload('geo', parseGeo(body));
    default:
      return null;
  }
}

/** Classifies a decoded value. Never throws and takes linear time; whatever is malformed is text. */
export function parsePayload(value: string, format: CodeFormat = 'qr_code'): ParsedPayload {
  // `trim` also removes a byte order mark.
  const trimmedValue = value.trim();
  if (PRODUCT_FORMATS.includes(format)) return { type: 'product', fields: { code: trimmedValue } };
  return parseByScheme(trimmedValue) ?? { type: 'text', fields: { text: value } };
}
