import { splitCoordinatePair } from '../coordinates';
import { evaluateDraft } from '../evaluateDraft';
import { addHttpsScheme } from '../normalizeInput';
import { EMPTY_DRAFT } from '../types';

const evaluateValues = (type, values) => evaluateDraft(type, { ...EMPTY_DRAFT, ...values });

test.each([
  ['text', { text: ' a\r\n１ ' }, ' a\r\n１ '],
  ['text', { text: 'a'.repeat(2953) }, 'a'.repeat(2953)],
  ['url', { url: ' \u200bHttps://example.org/A\n' }, 'https://example.org/A'],
  ['wifi', { ssid: ' a ', password: 'unused' }, 'WIFI:T:nopass;S: a ;;'],
  [
    'wifi',
    { ssid: 'a;', password: '"b" ', security: 'SAE', hidden: true },
    'WIFI:T:SAE;S:a\\;;P:\\"b\\" ;H:true;;',
  ],
  ['wifi', { ssid: 'a', password: 'f'.repeat(64), security: 'WPA' }, `WIFI:T:WPA;S:a;P:${'f'.repeat(64)};;`],
  [
    'contact',
    { organization: 'A, B' },
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;;;;\r\nFN:A\\, B\r\nORG:A\\, B\r\nEND:VCARD',
  ],
  ['email', { emailAddress: ' Desk <a+b＠example.org> ' }, 'mailto:a+b@example.org'],
  [
    'email',
    { emailAddress: 'a@example.org', body: '&\n\ud800' },
    'mailto:a@example.org?body=%26%0D%0A%EF%BF%BD',
  ],
  ['sms', { phoneNumber: '(202) 555-0101', body: ' At 9:30 ' }, 'SMSTO:2025550101:At 9:30'],
  ['phone', { phoneNumber: '\u202a+1\u00a0202\u2011555.0101\u202c' }, 'tel:+12025550101'],
  ['phone', { phoneNumber: '+49 (0)30 / 123' }, 'tel:+4930123'],
  ['phone', { phoneNumber: '＋８６ ०१२३४५६७८९ ٩' }, 'tel:+8601234567899'],
  ['geo', { latitude: '५२,५२', longitude: ' −１３。４０ ' }, 'geo:52.52,-13.4'],
  ['geo', { latitude: '-0', longitude: '0.0000001' }, 'geo:0,0.0000001'],
  ['geo', { latitude: '90', longitude: '-180' }, 'geo:90,-180'],
  ['geo', { latitude: '33°52′30″S', longitude: '70.5° w' }, 'geo:-33.875,-70.5'],
])('builds the %s payload of case %#', (type, values, payload) => {
  expect(evaluateValues(type, values)).toEqual({ payload, errors: [] });
});

test.each([
  ['textRequired', 'text', 'text', {}],
  ['capacity', 'text', 'text', { text: '字'.repeat(985) }],
  ['capacity', 'note', 'contact', { givenName: 'a', note: ';'.repeat(1500) }],
  ['linkRequired', 'url', 'url', { url: ' ' }],
  ['linkSchemeMissing', 'url', 'url', { url: 'example.org:8080/a' }],
  ['linkSchemeMissing', 'website', 'contact', { familyName: 'a', website: 'example.org' }],
  ['linkSchemeUnsupported', 'url', 'url', { url: 'javascript:alert(1)' }],
  ['linkWhitespace', 'url', 'url', { url: 'https://example.org/a b' }],
  ['linkHost', 'url', 'url', { url: 'https://' }],
  ['ssidRequired', 'ssid', 'wifi', {}],
  ['ssidLength', 'ssid', 'wifi', { ssid: '字'.repeat(11) }],
  ['passwordRequired', 'password', 'wifi', { ssid: 'a', security: 'SAE' }],
  ['wpaPasswordShort', 'password', 'wifi', { ssid: 'a', security: 'WPA', password: '1234567' }],
  ['wpaPasswordLong', 'password', 'wifi', { ssid: 'a', security: 'WPA', password: 'z'.repeat(64) }],
  ['wepPasswordLength', 'password', 'wifi', { ssid: 'a', security: 'WEP', password: '123456' }],
  ['nameRequired', 'givenName', 'contact', { phoneNumber: '123' }],
  ['emailRequired', 'emailAddress', 'email', {}],
  ['emailFormat', 'emailAddress', 'email', { emailAddress: 'a@example.org?bcc=b' }],
  ['phoneRequired', 'phoneNumber', 'sms', { phoneNumber: '+' }],
  ['phoneCharacters', 'phoneNumber', 'phone', { phoneNumber: '12+3' }],
  ['phoneCharacters', 'phoneNumber', 'phone', { phoneNumber: '1-800-EXAMPLE' }],
  ['latitudeRange', 'latitude', 'geo', { latitude: '90.01', longitude: '0' }],
  ['longitudeRange', 'longitude', 'geo', { latitude: '0', longitude: '-181' }],
  ['longitudeRequired', 'longitude', 'geo', { latitude: '0' }],
  ['coordinateFormat', 'latitude', 'geo', { latitude: '13.4 E', longitude: '0' }],
])('reports %s beside %s', (code, fieldName, type, values) => {
  expect(evaluateValues(type, values)).toMatchObject({ payload: null, errors: [{ fieldName, code }] });
});

test('reports the errors of all fields at once', () => {
  const { errors } = evaluateValues('wifi', { security: 'WPA' });
  expect(errors.map((error) => error.code)).toEqual(['ssidRequired', 'passwordRequired']);
});

test.each([' example.org ', '//example.org', 'https//example.org'])('adds https:// to %j', (link) => {
  expect(addHttpsScheme(link)).toBe('https://example.org');
});

test.each([
  ['52.52, 13.40', '52.52', '13.40'],
  ['geo:52.52,-13.40', '52.52', '-13.40'],
  ['(52,52, 13,40)', '52,52', '13,40'],
  ['52,52; 13,40', '52,52', '13,40'],
  ['５２.５２，１３.４０', '52.52', '13.40'],
  ['52,52° N, 13,40° E', '52,52° N', '13,40° E'],
  [`52°31'12.0"N 13°24'00.0"E`, `52°31'12.0"N`, `13°24'00.0"E`],
])('splits the coordinate pair %j', (text, latitude, longitude) => {
  expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
});

test.each(['52,52', '13,40° E', '52.52,', 'Main Street, 5'])('does not split %j', (text) => {
  expect(splitCoordinatePair(text)).toBeNull();
});
