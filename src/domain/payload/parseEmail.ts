import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';
import { splitOnce } from '@/domain/text/splitText';

import { getRecordValue, parseKeyValueRecord } from './syntax/keyValueRecord';
import { getQueryValue, getQueryValues } from './syntax/queryParameters';
import type { EmailFields } from './types';

function createEmail(recipients: string, subject: string, body: string): EmailFields | null {
  const to = recipients.trim();
  return to || subject || body ? { to, subject, body } : null;
}

/** Parses the body of `mailto:`. Several recipients stay separated by commas. */
export function parseMailto(body: string): EmailFields | null {
  const [path, query] = splitOnce(body.replace(/^\/\//, ''), '?');
  const recipients = [decodePercentEscapes(path), ...getQueryValues(query, 'to')].filter(Boolean);
  return createEmail(recipients.join(','), getQueryValue(query, 'subject'), getQueryValue(query, 'body'));
}

/** Parses the body of `MATMSG:`. */
export function parseMatMsg(body: string): EmailFields | null {
  const record = parseKeyValueRecord(body);
  return createEmail(
    getRecordValue(record, 'TO'),
    getRecordValue(record, 'SUB'),
    getRecordValue(record, 'BODY'),
  );
}

/** Parses the body of `SMTP:address:subject:message`. */
export function parseSmtp(body: string): EmailFields | null {
  const [address, remainder] = splitOnce(body, ':');
  return /^[^\s/@]+@\S+$/.test(address) ? createEmail(address, ...splitOnce(remainder, ':')) : null;
}
