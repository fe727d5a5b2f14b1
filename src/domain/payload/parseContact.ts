import { splitUnescaped } from '@/domain/text/splitText';

import { getStructuredText, getText, getTexts, parseComponents } from './syntax/contentLines';
import {
  getEscapedValues,
  getRecordValue,
  parseKeyValueRecord,
  unescapeRecordValue,
} from './syntax/keyValueRecord';
import type { ContactFields } from './types';

function joinNonEmpty(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function removePrefixes(values: string[], prefix: RegExp): string[] {
  return values.map((value) => value.replace(prefix, '')).filter(Boolean);
}

/** Applies the rules that vCard and MECARD share. Returns null when every field is empty. */
function normalizeContact(fields: ContactFields): ContactFields | null {
  const contact = {
    ...fields,
    name: fields.name || joinNonEmpty([fields.givenName, fields.familyName], ' '),
    phones: removePrefixes(fields.phones, /^tel:/i),
    emails: removePrefixes(fields.emails, /^mailto:/i),
  };
  return Object.values(contact).some((field) => field.length > 0) ? contact : null;
}

/** Parses the first card of a vCard 2.1, 3.0 or 4.0 text. */
export function parseVCard(value: string): ContactFields | null {
  const card = parseComponents(value).find((component) => component.name === 'VCARD');
  if (!card) return null;
  const [familyName = '', givenName = ''] = getStructuredText(card, 'N');
  return normalizeContact({
    name: getText(card, 'FN'),
    givenName,
    familyName,
    organization: joinNonEmpty(getStructuredText(card, 'ORG'), ', '),
    jobTitle: getText(card, 'TITLE'),
    address: joinNonEmpty(getStructuredText(card, 'ADR'), ', ') || getText(card, 'LABEL'),
    note: getText(card, 'NOTE'),
    phones: getTexts(card, 'TEL'),
    emails: getTexts(card, 'EMAIL'),
    urls: getTexts(card, 'URL'),
  });
}

/** Parses the body of `MECARD:`. */
export function parseMeCard(body: string): ContactFields | null {
  const record = parseKeyValueRecord(body);
  const decodeValue = (escapedValue: string) => unescapeRecordValue(escapedValue).trim();
  const getValues = (...keys: string[]) =>
    getEscapedValues(record, ...keys)
      .map(decodeValue)
      .filter(Boolean);
  const getParts = (key: string) =>
    splitUnescaped(getEscapedValues(record, key)[0] ?? '', ',').map(decodeValue);

  const [familyName, ...givenNames] = getParts('N');
  return normalizeContact({
    name: '',
    givenName: joinNonEmpty(givenNames, ' '),
    familyName,
    organization: getRecordValue(record, 'ORG').trim(),
    jobTitle: getRecordValue(record, 'TITLE').trim(),
    address: joinNonEmpty(getParts('ADR'), ', '),
    note: getRecordValue(record, 'NOTE', 'MEMO').trim(),
    phones: getValues('TEL', 'TEL-AV'),
    emails: getValues('EMAIL'),
    urls: getValues('URL'),
  });
}
