import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';
import { removeBidiControls } from '@/domain/text/removeBidiControls';

import type { PhoneFields, SmsFields } from './types';

function decodeNumber(encodedNumber: string): string {
  return removeBidiControls(decodePercentEscapes(encodedNumber.replace(/^\/\//, ''))).trim();
}

/** Tells a number, vanity letters included, from prose that begins with "Tel:" or "SMS:". */
function isPhoneNumber(number: string): boolean {
  return /^[+*#( ]*\d[^\r\n:]*$/.test(number);
}

/** Parses the body of `tel:`. */
export function parsePhone(body: string): PhoneFields | null {
  const number = decodeNumber(body);
  return isPhoneNumber(number) ? { number } : null;
}

/** Parses `number:message`, which is literal, and `number?body=message` with `?`, `&` or `;`. */
export function parseSms(body: string): SmsFields | null {
  const separatorIndex = body.search(/[:?&;]|$/);
  const number = decodeNumber(body.slice(0, separatorIndex));
  const remainder = body.slice(separatorIndex);
  const message = remainder.startsWith(':')
    ? remainder.slice(1)
    : decodePercentEscapes(/[?&;]body=([^&]*)/i.exec(remainder)?.[1] ?? '');
  return (number ? isPhoneNumber(number) : message) ? { number, body: message } : null;
}
