import fc from 'fast-check';

import { detectSensitiveKind } from '@/domain/sensitive/detectSensitiveKind';

import { findLinkInText } from '../findLinkInText';
import { getPayloadTitle } from '../getPayloadTitle';
import { parsePayload } from '../parsePayload';

test.each([
  [
    'UPI://Pay/?PA=a%40b&PN=A+%26+B%&am=01.50&cu=',
    'upi',
    { payeeAddress: 'a@b', payeeName: 'A & B%', amount: '01.50' },
  ],
  [
    ' upi://pay?pa=a@b&tn=Bill #1=2%2B\n',
    'upi',
    { uri: 'upi://pay?pa=a@b&tn=Bill #1=2%2B', note: 'Bill #1=2+' },
  ],
  ['upi://pay?pa=%E2%80%AEa@b&pn=\u2067Shop', 'upi', { payeeAddress: 'a@b', payeeName: 'Shop' }],
  ['mailto:a+b@c,d%40e?TO=f@g&Subject=1+1%3D2%', 'email', { to: 'a+b@c,d@e,f@g', subject: '1+1=2%' }],
  ['mailto:?body=Why?%20#1', 'email', { to: '', body: 'Why? #1' }],
  ['matmsg:body:a\\;b\nc;\r\nto:a@b', 'email', { to: 'a@b', subject: '', body: 'a;b\nc' }],
  ['SMTP:a@b:Hello:At 9:30', 'email', { to: 'a@b', subject: 'Hello', body: 'At 9:30' }],
  ['smsto:+123:50%25 at 9:30?body=a', 'sms', { number: '+123', body: '50%25 at 9:30?body=a' }],
  ['SMSTO:123', 'sms', { number: '123', body: '' }],
  ['SMS:123:JOIN', 'sms', { number: '123', body: 'JOIN' }],
  ['sms:%2B1,+2?&body=a+b%26', 'sms', { number: '+1,+2', body: 'a+b&' }],
  ['sms://123;?&BODY=a', 'sms', { number: '123', body: 'a' }],
  ['sms:123;phone-context=x?body=a', 'sms', { number: '123', body: 'a' }],
  ['geo:52,52,-13,4', 'geo', { latitude: 52.52, longitude: -13.4 }],
  ['MATMSG:TO:a@b;BODY:Two; at 9:30;;', 'email', { body: 'Two; at 9:30' }],
  ['sms:?body=a', 'sms', { number: '', body: 'a' }],
  ['tel:*100%23', 'phone', { number: '*100#' }],
  ['Tel: (030) 123-45;ext=6', 'phone', { number: '(030) 123-45;ext=6' }],
  ['tel://1-800-EXAMPLE', 'phone', { number: '1-800-EXAMPLE' }],
  ['GEO:-90,%20+180,5;crs=wgs84?z=3', 'geo', { latitude: -90, longitude: 180, query: '' }],
  ['geo:.5,1e-7?z=3&Q=a+b%2B', 'geo', { latitude: 0.5, longitude: 1e-7, query: 'a b+' }],
])('parses %j as %s', (value, type, fields) => {
  expect(parsePayload(value)).toMatchObject({ type, fields });
});

test.each([
  '',
  'upi://pay?pn=Shop',
  'upi://mandate?pa=a@b',
  'upi://pay?pa=shown@b&pa=paid@b',
  'upi://pay?pa=a@b&am=1&AM=1000',
  'mailto:',
  'tel:',
  'Tel: 123\nFax: 456',
  'SMS: reply to stop',
  'geo:,',
  'geo:1',
  'geo:0x10,1',
  'geo:0,180.1',
  '4012345001433',
])('keeps %j as text', (value) => {
  expect(parsePayload(value)).toEqual({ type: 'text', fields: { text: value } });
});

test.each(['ean_13', 'ean_8', 'upc_a', 'upc_e'])('keeps a %s value as scanned', (format) => {
  expect(parsePayload('00123457', format)).toEqual({ type: 'product', fields: { code: '00123457' } });
});

test.each([
  ['https://bank.example@example.com/a', 'example.com'],
  [`https://${'a.'.repeat(80)}example.com`, `…${'a.'.repeat(44)}example.com`],
  ['WIFI:S:Guest;P:secret;;', 'Guest'],
  ['MECARD:TEL:1;ORG:Company;;', 'Company'],
  ['BEGIN:VEVENT\nSUMMARY:Fair\\nHall\nDTSTART:20280101', 'Fair'],
  ['upi://pay?pa=a@b', 'a@b'],
  ['geo:1.5,-2', '1.5, -2'],
  ['\n \u202eFirst\u0000\tline\u2028Second', 'First line'],
  ['😀'.repeat(60), `${'😀'.repeat(49)}…`],
])('gives %j its title', (value, title) => {
  expect(getPayloadTitle(parsePayload(value))).toBe(title);
});

test('never throws, and yields a one-line title, for any mixture of syntax', () => {
  const prefix = fc.constantFrom(
    ...'|https://|URLTO:|MEBKM:URL:|WIFI:S:|MECARD:N:|upi://pay?pa=|mailto:|MATMSG:TO:|sms:|tel:|geo:'.split(
      '|',
    ),
    'BEGIN:VCARD\nFN;QUOTED-PRINTABLE:',
    'BEGIN:VEVENT\nDTSTART;TZID=',
    'BEGIN:VEVENT\nDTSTART:99981231\nDURATION:P',
    'BEGIN:VEVENT\nDTSTART;TZID=a:20280101T000000\nBEGIN:VTIMEZONE\nTZID:a\nBEGIN:STANDARD\nTZOFFSETTO:+99\nRRULE:',
  );
  const fragment = fc.oneof(
    fc.constantFrom(...'\\;:,="%&?@.-\n\r \ud800\u202e9DW', '%ED%A0%80', '=FF', ':20280101T000000', '\nEND:'),
    fc.constantFrom(';BYMONTH=', ';BYDAY=', ';BYMONTHDAY=', ';COUNT=', ';UNTIL=', '99999999999'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(prefix, fc.array(fragment), (start, fragments) => {
      const value = start + fragments.join('');
      const payload = parsePayload(value);
      detectSensitiveKind(payload, 'qr_code');
      findLinkInText(value);
      expect(getPayloadTitle(payload)).not.toMatch(/[\p{Cc}\p{Bidi_Control}]/u);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
