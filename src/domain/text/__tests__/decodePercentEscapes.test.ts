import fc from 'fast-check';

import { decodePercentEscapes } from '../decodePercentEscapes';

test('reverses encodeURIComponent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(decodePercentEscapes(encodeURIComponent(text))).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each(['%', '%2', '%zz', '%E9', '%C0%80', '%ED%A0%80', '%F4%90%80%80'])(
  'keeps the malformed escape %s and decodes its neighbours',
  (escape) => {
    expect(decodePercentEscapes(`%c3%a9${escape}%20`)).toBe(`é${escape} `);
  },
);
