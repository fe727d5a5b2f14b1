import { formatDegrees } from './coordinates';
import type { GeneratorFields } from './generatorSchema';

type FieldsOf<Type extends GeneratorFields['type']> = Extract<GeneratorFields, { type: Type }>;

/** Returns `key`, `separator` and the escaped value for each non-empty entry. */
function formatEntries(
  entries: Record<string, string>,
  separator: string,
  escapeValue: (value: string) => string,
) {
  return Object.entries(entries)
    .filter(([, value]) => value)
    .map(([key, value]) => key + separator + escapeValue(value));
}

function buildWifi({ ssid, password, security, hidden }: FieldsOf<'wifi'>): string {
  const entries = { T: security, S: ssid, P: password, H: hidden ? 'true' : '' };
  return `WIFI:${formatEntries(entries, ':', (value) => value.replace(/[\\;,:"]/g, '\\$&')).join(';')};;`;
}

function escapeVCardText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n');
}

function buildVCard(contact: FieldsOf<'contact'>): string {
  const { givenName, familyName, organization } = contact;
  const textProperties = {
    FN: `${givenName} ${familyName}`.trim() || organization,
    ORG: organization,
    TITLE: contact.jobTitle,
    TEL: contact.phoneNumber,
    EMAIL: contact.emailAddress,
    NOTE: contact.note,
  };
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeVCardText(familyName)};${escapeVCardText(givenName)};;;`,
    ...formatEntries(textProperties, ':', escapeVCardText),
    // URL is a URI value, in which commas and semicolons are literal.
    ...formatEntries({ URL: contact.website }, ':', (url) => url.replace(/\\/g, '\\\\')),
    ...formatEntries({ ADR: contact.address }, ':', (street) => `;;${escapeVCardText(street)};;;;`),
    'END:VCARD',
  ].join('\r\n');
}

function buildMailto({ emailAddress, subject, body }: FieldsOf<'email'>): string {
  const path = encodeURIComponent(emailAddress).replace('%40', '@').replace(/%2B/g, '+');
  const query = formatEntries({ subject, body }, '=', encodeURIComponent).join('&');
  return `mailto:${path}${query && `?${query}`}`;
}

/** Returns the text to encode. Values are escaped, so none can add or change a field. */
export function buildPayload(fields: GeneratorFields): string {
  switch (fields.type) {
    case 'text':
      return fields.text;
    case 'url':
      return fields.url;
    case 'wifi':
      return buildWifi(fields);
    case 'contact':
      return buildVCard(fields);
    case 'email':
      return buildMailto(fields);
    case 'sms':
      // The message is the last field and readers take it literally.
      return `SMSTO:${fields.phoneNumber}:${fields.body}`;
    case 'phone':
      return `tel:${fields.phoneNumber}`;
    case 'geo':
      return `geo:${formatDegrees(fields.latitude)},${formatDegrees(fields.longitude)}`;
  }
}
