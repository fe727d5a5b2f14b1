import { wordlist } from '@scure/bip39/wordlists/english.js';
import fc from 'fast-check';

import { parsePayload } from '@/domain/payload/parsePayload';

import { detectSensitiveKind } from '../detectSensitiveKind';
import { getSeedWords } from '../getSeedWords';

const detectKind = (value, format = 'qr_code') => detectSensitiveKind(parsePayload(value, format), format);
const createBase58Token = (prefix, length) => prefix.padEnd(length, 'Zx7k');

const HEX_KEY = 'a1'.repeat(32);
const ETHEREUM_ADDRESS = `0x${'aB'.repeat(20)}`;

const VALUES_BY_KIND = {
  other: [`OTPAUTH://totp/a?secret=${HEX_KEY}`, 'otpauth-migration://offline?data=AA'],
  privateKey: [
    `{"address":"${ETHEREUM_ADDRESS}","key":"0x${HEX_KEY}"}`,
    `私钥${HEX_KEY}`,
    createBase58Token('5J', 51),
    `p2wpkh:${createBase58Token('L', 52)}`,
    ...['xprv', 'yprv', 'zprv'].map((prefix) => `wpkh(${createBase58Token(prefix, 111)}/0/*)`),
    createBase58Token('6P', 58),
  ],
  crypto: [
    `Send to ${createBase58Token('1', 34)}.`,
    `bitcoin:${createBase58Token('3', 34)}?amount=1`,
    `BITCOIN:${'BC1'.padEnd(42, 'QZ7')}`,
    `ethereum:pay-${ETHEREUM_ADDRESS}@1?value=4111111111111111`,
  ],
  payment: [
    'upi://pay?pa=a@b',
    '3056 930902 5904',
    '4111\u00a01111  1111 1111',
    'pan=4111-1111-1111-1111;',
    '4111 1111 1111 1111 08/29',
    '08/29 4111 1111 1111 1111 123',
    '4111111111111111 0829 123',
    'A1 4111111111111111 5555555555554444',
    '12\n4111111111111111\n34',
  ],
};

test.each(Object.entries(VALUES_BY_KIND).flatMap(([kind, values]) => values.map((value) => [value, kind])))(
  'flags %j as %s',
  (value, kind) => {
    expect(detectKind(value)).toBe(kind);
  },
);

test.each([
  `${HEX_KEY}a`,
  `g${HEX_KEY}`,
  `${ETHEREUM_ADDRESS}1`,
  createBase58Token('xpub', 111),
  '1a'.repeat(16),
  `https://example.com/${HEX_KEY}`,
  `WIFI:S:a;P:${HEX_KEY};;`,
  'tel:4111111111111111',
  'SN4111111111111111',
  '4111111111111111X',
  '0.4111111111111111',
  '9400 4111 1111 1111 1111 00',
  '4111-1111-1111-1111-2222',
  'zoo '.repeat(13),
  `${'zoo '.repeat(11)}zoos`,
  '2048'.repeat(12),
  `${'0001'.repeat(12)}1`,
])('does not flag %j', (value) => {
  expect(detectKind(value)).toBeNull();
});

test('exempts only an ITF value with a valid GS1 check digit', () => {
  expect(detectKind('00000000000208', 'itf')).toBeNull();
  expect(detectKind('00000000000208', 'code_128')).toBe('payment');
  expect(detectKind('30569309025904', 'itf')).toBe('payment');
});

test('reads a seed phrase in every notation', () => {
  const indexList = fc
    .constantFrom(12, 15, 18, 21, 24)
    .chain((length) => fc.array(fc.nat(2047), { minLength: length, maxLength: length }));
  fc.assert(
    fc.property(indexList, (indexes) => {
      const words = indexes.map((index) => wordlist[index]);
      const notations = [
        `\ufeff${words.join('\r\n').toUpperCase()}\n`,
        words.join(','),
        words.map((word, index) => `${index + 1}.${word}`).join(' '),
        words.map((word, index) => `${index + 1})\t${word}`).join(', '),
        indexes.map((index) => String(index).padStart(4, '0')).join(''),
      ];
      for (const value of notations) {
        expect(getSeedWords(value)).toEqual(words);
        expect(detectKind(value)).toBe('seed');
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
