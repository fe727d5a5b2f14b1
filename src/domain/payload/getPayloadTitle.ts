import { removeBidiControls } from '@/domain/text/removeBidiControls';
import { splitOnce } from '@/domain/text/splitText';

import { maskWifiPassword } from './maskWifiPassword';
import type { ParsedPayload } from './types';

const MAX_TITLE_LENGTH = 100;

function getTitleText({ type, fields }: ParsedPayload): string {
  switch (type) {
    case 'url':
      return fields.host;
    case 'wifi':
      // A wrong separator or a stray backslash puts the password field inside the SSID.
      return splitOnce(maskWifiPassword(`S:${fields.ssid}`), ':')[1];
    case 'contact':
      return fields.name || fields.organization || fields.phones[0] || fields.emails[0] || '';
    case 'event':
      return fields.title || fields.location;
    case 'upi':
      return fields.payeeName || fields.payeeAddress;
    case 'email':
      return fields.to || fields.subject;
    case 'sms':
    case 'phone':
      return fields.number;
    case 'geo':
      return fields.query || `${fields.latitude}, ${fields.longitude}`;
    case 'product':
      return fields.code;
    case 'text':
      return maskWifiPassword(removeBidiControls(fields.text));
  }
}

/** Returns one short line that names `payload`, safe to display. It may be empty. */
export function getPayloadTitle(payload: ParsedPayload): string {
  const text = removeBidiControls(getTitleText(payload))
    .replace(/\t/g, ' ')
    .replace(/[\x00-\x08\x0e-\x1f\x7f-\x9f]/g, '');
  const title = splitOnce(text.trim(), /[\n-\r\u2028\u2029]/)[0].trim();
  if (title.length <= MAX_TITLE_LENGTH) return title;
  // The end of a host names its owner. Neither truncation leaves half of a surrogate pair.
  return payload.type === 'url'
    ? `…${title.slice(1 - MAX_TITLE_LENGTH).replace(/^[\udc00-\udfff]/, '')}`
    : `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
