import fc from 'fast-check';

import { parsePayload } from '@/domain/payload/parsePayload';

import { buildPayload } from '../buildPayload';
import { generatorSchema } from '../generatorSchema';
import { WIFI_SECURITY_OPTIONS } from '../types';

const SYNTAX_FRAGMENTS = [
  ...';:,"\\ \n\r\t&?=+#%',
  '\\n',
  '%41',
  ';P:',
  '\nTEL:1',
  '\r\nEND:VCARD',
  '&body=',
];
const createText = (minLength, maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...SYNTAX_FRAGMENTS),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
    minLength,
    maxLength,
  });
const text = createText(0, 12);
const phoneNumber = fc.stringMatching(/^\+?\d[\d ()-]{0,14}$/);
const emailAddress = fc.emailAddress();
const link = text.map((path) => `https://example.org/${path.replace(/\s/g, '')}`);
const createDegrees = (max) =>
  fc.double({ min: -max, max, noNaN: true }).map((degrees) => degrees.toFixed(9));

/** For each type: its draft, and a function from its normalised fields to the expected parsed fields. */
const CASES = {
  url: [{ url: link }, ({ url }) => ({ url, host: 'example.org', warnings: [] })],
  wifi: [
    {
      ssid: createText(1, 6),
      password: fc.oneof(text, fc.string({ minLength: 13, maxLength: 13 })),
      security: fc.constantFrom(...WIFI_SECURITY_OPTIONS),
      hidden: fc.boolean(),
    },
    (network) => ({ ...network, eapMethod: '', phase2Method: '', identity: '' }),
  ],
  contact: [
    {
      givenName: text,
      familyName: text,
      organization: text,
      jobTitle: text,
      address: text,
      note: text,
      phoneNumber,
      emailAddress,
      website: link,
    },
    ({ phoneNumber, emailAddress, website, ...texts }) => ({
      ...texts,
      name: [texts.givenName, texts.familyName].filter(Boolean).join(' ') || texts.organization,
      phones: [phoneNumber],
      emails: [emailAddress],
      urls: [website],
    }),
  ],
  email: [
    { emailAddress, subject: text, body: text },
    ({ emailAddress, ...texts }) => ({ ...texts, to: emailAddress }),
  ],
  sms: [{ phoneNumber, body: text }, ({ phoneNumber, body }) => ({ number: phoneNumber, body })],
  phone: [{ phoneNumber }, ({ phoneNumber }) => ({ number: phoneNumber })],
  geo: [{ latitude: createDegrees(90), longitude: createDegrees(180) }, (point) => ({ ...point, query: '' })],
};

test.each(Object.entries(CASES))(
  'a built %s payload parses to its normalised fields',
  (type, [draft, getExpected]) => {
    fc.assert(
      fc.property(fc.record(draft), (values) => {
        const { data } = generatorSchema.safeParse({ ...values, type });
        fc.pre(data !== undefined);
        const { type: expectedType, ...fields } = data;
        expect(parsePayload(buildPayload(data))).toEqual({ type: expectedType, fields: getExpected(fields) });
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

test('a text payload equals the input', () => {
  fc.assert(
    fc.property(createText(1, 30), (value) => {
      expect(buildPayload(generatorSchema.parse({ type: 'text', text: value }))).toBe(value);
    }),
    { seed: 1 },
  );
});
