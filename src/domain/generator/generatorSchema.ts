import { z } from 'zod';

import { MAX_LATITUDE, MAX_LONGITUDE } from '@/domain/payload/parseGeo';
import { parseUrl } from '@/domain/payload/url/parseUrl';

import { type CoordinateAxis, parseCoordinate } from './coordinates';
import {
  normalizeEmailAddress,
  normalizeLineBreaks,
  normalizeLink,
  normalizePhoneNumber,
} from './normalizeInput';
import { countUtf8Bytes } from './qrCapacity';
import { type GeneratorErrorCode, WIFI_SECURITY_OPTIONS, type WifiSecurityOption } from './types';

const MAX_SSID_BYTE_COUNT = 32;
const MIN_WPA_PASSWORD_BYTE_COUNT = 8;
const MAX_WPA_PASSWORD_BYTE_COUNT = 63;
const WPA_HEXADECIMAL_KEY = /^[\da-f]{64}$/i;
const WEP_KEY = /^(?:[ -~]{5}|[ -~]{13}|[ -~]{16}|[\da-f]{10}|[\da-f]{26}|[\da-f]{32})$/i;
const EMAIL_ADDRESS = /^[^\s@,;:<>()[\]\\"]+@(?:[a-z\d\u00a1-\uffff-]+\.)+[a-z\d\u00a1-\uffff-]{2,}$/i;

/** Turns a function that returns an error code into a refinement whose issue message is that code. */
function createRule<Value>(getErrorCode: (value: Value) => GeneratorErrorCode | false, path: string[] = []) {
  return z.superRefine<Value>((value, context) => {
    const message = getErrorCode(value);
    if (message) context.addIssue({ code: 'custom', message, path: [...path] });
  });
}

function requireValue(errorCode: GeneratorErrorCode) {
  return createRule((value: string) => value === '' && errorCode);
}

function getLinkError(link: string): GeneratorErrorCode | false {
  if (!link) return false;
  if (/\s/.test(link)) return 'linkWhitespace';
  if (/^https?:/.test(link)) return !parseUrl(link) && 'linkHost';
  // "example.org:8080" has a port, not a scheme.
  return /^[a-z][a-z\d+-]*:(?!\d{1,5}(?:[/?#]|$))/i.test(link)
    ? 'linkSchemeUnsupported'
    : 'linkSchemeMissing';
}

function getPasswordError(network: {
  security: WifiSecurityOption;
  password: string;
}): GeneratorErrorCode | false {
  const { security, password } = network;
  if (security === 'nopass') return false;
  if (!password) return 'passwordRequired';
  if (security === 'WEP') return !WEP_KEY.test(password) && 'wepPasswordLength';
  if (security === 'SAE' || WPA_HEXADECIMAL_KEY.test(password)) return false;
  const byteCount = countUtf8Bytes(password);
  if (byteCount < MIN_WPA_PASSWORD_BYTE_COUNT) return 'wpaPasswordShort';
  return byteCount > MAX_WPA_PASSWORD_BYTE_COUNT && 'wpaPasswordLong';
}

/** Text as typed, except for a lone surrogate, which UTF-8 cannot encode. */
const exactText = z
  .string()
  .overwrite((text) =>
    text.replace(/[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g, (units) =>
      units.length === 2 ? units : '\ufffd',
    ),
  );
const trimmedText = exactText.overwrite((text) => normalizeLineBreaks(text.trim(), '\n'));
const link = exactText.overwrite(normalizeLink).check(createRule(getLinkError));
const phoneNumber = exactText
  .overwrite(normalizePhoneNumber)
  .check(
    createRule(
      (number) => !/^(?:\+?\d+)?$/.test(number) && (number === '+' ? 'phoneRequired' : 'phoneCharacters'),
    ),
  );
const emailAddress = exactText
  .overwrite(normalizeEmailAddress)
  .check(createRule((address) => address !== '' && !EMAIL_ADDRESS.test(address) && 'emailFormat'));
const requiredPhoneNumber = phoneNumber.check(requireValue('phoneRequired'));

function createCoordinateSchema(axis: CoordinateAxis, maxDegrees: number) {
  return trimmedText
    .check(requireValue(`${axis}Required`))
    .transform((text) => parseCoordinate(text, axis))
    .pipe(
      z
        .number('coordinateFormat' satisfies GeneratorErrorCode)
        .check(createRule((degrees) => Math.abs(degrees) > maxDegrees && `${axis}Range`)),
    );
}

/** Normalises and validates a draft. Each issue's message is a `GeneratorErrorCode`. */
export const generatorSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: exactText.check(requireValue('textRequired')) }),
  z.object({ type: z.literal('url'), url: link.check(requireValue('linkRequired')) }),
  z
    .object({
      type: z.literal('wifi'),
      ssid: exactText.check(
        requireValue('ssidRequired'),
        createRule((ssid) => countUtf8Bytes(ssid) > MAX_SSID_BYTE_COUNT && 'ssidLength'),
      ),
      password: exactText,
      security: z.enum(WIFI_SECURITY_OPTIONS),
      hidden: z.boolean(),
    })
    .check(createRule(getPasswordError, ['password']))
    .overwrite((network) => (network.security === 'nopass' ? { ...network, password: '' } : network)),
  z
    .object({
      type: z.literal('contact'),
      givenName: trimmedText,
      familyName: trimmedText,
      phoneNumber,
      emailAddress,
      organization: trimmedText,
      jobTitle: trimmedText,
      website: link,
      address: trimmedText,
      note: trimmedText,
    })
    .check(
      createRule(
        ({ givenName, familyName, organization }) =>
          !(givenName || familyName || organization) && 'nameRequired',
        ['givenName'],
      ),
    ),
  z.object({
    type: z.literal('email'),
    emailAddress: emailAddress.check(requireValue('emailRequired')),
    // RFC 6068 forbids line breaks in a header and requires CRLF in the body.
    subject: trimmedText.overwrite((subject) => subject.replace(/\n/g, ' ')),
    body: trimmedText.overwrite((body) => normalizeLineBreaks(body, '\r\n')),
  }),
  z.object({ type: z.literal('sms'), phoneNumber: requiredPhoneNumber, body: trimmedText }),
  z.object({ type: z.literal('phone'), phoneNumber: requiredPhoneNumber }),
  z.object({
    type: z.literal('geo'),
    latitude: createCoordinateSchema('latitude', MAX_LATITUDE),
    longitude: createCoordinateSchema('longitude', MAX_LONGITUDE),
  }),
]);

/** The normalised, valid fields of one type. */
export type GeneratorFields = z.output<typeof generatorSchema>;
