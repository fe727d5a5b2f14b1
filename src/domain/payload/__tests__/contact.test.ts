import fc from 'fast-check';

import { parsePayload } from '../parsePayload';

const createVCard = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\r\n');

describe('vCard', () => {
  test.each([
    [
      'N when FN is blank',
      ['FN: ', 'N:Family;Given;Middle;Dr.;'],
      { name: 'Given Family', givenName: 'Given' },
    ],
    ['folds with a space or a tab', ['NO', ' TE:a', '\tb', '  c'], { note: 'ab c' }],
    [
      'groups and URI values',
      ['a.TEL:TEL:+1', 'TEL:', 'b.email:mailto:a@b'],
      { phones: ['+1'], emails: ['a@b'] },
    ],
    ['a colon in a quoted parameter', ['ADR;LABEL="To: a;b":;;Road;Town'], { address: 'Road, Town' }],
    ['an unclosed parameter quote', ['TEL;TYPE="cell:123'], { phones: ['123'] }],
    ['the first non-empty address', ['ADR:;;;;;;', 'ADR:;;a\\;b;;;1;'], { address: 'a;b, 1' }],
    ['organization units', ['ORG:Company;Sales;'], { organization: 'Company, Sales' }],
    ['escapes in one pass', ['NOTE:a\\\\nb\\Nc', 'URL:http\\://a'], { note: 'a\\nb\nc', urls: ['http://a'] }],
    ['a bare encoding parameter', ['FN;QUOTED-PRINTABLE:=c3=A9=ZZ'], { name: 'é=ZZ' }],
    ['a soft break before a space', ['NOTE;ENCODING=QUOTED-PRINTABLE:a=', ' b:=', 'c'], { note: 'a b:c' }],
    [
      'a soft break before a blank line',
      ['FN;QUOTED-PRINTABLE:a=', '', 'TEL:1'],
      { name: 'a', phones: ['1'] },
    ],
    ['a fold before the encoding', ['FN;ENCODING=QUOTED-', ' PRINTABLE:=C3=', '=A9'], { name: 'é' }],
    ['a soft break before END', ['FN;QUOTED-PRINTABLE:a='], { name: 'a' }],
    ['an encoded semicolon', ['N;QUOTED-PRINTABLE:a=3Bb;c'], { familyName: 'a;b', givenName: 'c' }],
    ['a declared charset', ['FN;charset=windows-1252;encoding=quoted-printable:=80=C3=A9'], { name: '€Ã©' }],
    ['undeclared ISO-8859-1', ['FN;QUOTED-PRINTABLE:Caf=E9'], { name: 'Café' }],
    ['base64 padding as no soft break', ['PHOTO;ENCODING=b:AA==', 'FN:a=41'], { name: 'a=41' }],
    ['around a nested card', ['AGENT:', createVCard('TEL:2'), 'TEL:1'], { phones: ['1'] }],
    ['only the first card', ['TEL:1', 'END:VCARD', 'BEGIN:VCARD', 'TEL:2'], { phones: ['1'] }],
  ])('reads %s', (_, lines, fields) => {
    expect(parsePayload(createVCard(...lines))).toMatchObject({ type: 'contact', fields });
  });

  test.each(['\n', '\r', '\r\r\n', '\n\n', '\n    '])(
    'reads lines separated by %j, without END',
    (separator) => {
      const value = ['\ufeffbegin:vcard', 'fn:Front Desk', 'tel:1'].join(separator);
      expect(parsePayload(value).fields).toMatchObject({ name: 'Front Desk', phones: ['1'] });
    },
  );

  test('decodes quoted-printable UTF-8 with a soft break after any byte', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.nat(), (text, breakIndex) => {
        const note = `<${text.replaceAll('\\', '')}>`;
        const escapes = [...Buffer.from(note)].map((byte) => `=${byte.toString(16).padStart(2, '0')}`);
        escapes.splice(breakIndex % escapes.length, 0, '=\r\n');
        const value = createVCard(`NOTE;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:${escapes.join('')}`);
        expect(parsePayload(value).fields.note).toBe(note);
      }),
      { seed: 1 },
    );
  });
});

describe('MECARD', () => {
  test.each([
    ['MECARD:N:Family, Given;;', { name: 'Given Family', givenName: 'Given', familyName: 'Family' }],
    ['MECARD:N:Nuts\\, Ltd', { name: 'Nuts, Ltd' }],
    ['mecard:tel:1;\ntel:;\nx:y;tel-av:2;n:,Given;', { name: 'Given', phones: ['1', '2'] }],
    ['MECARD:ADR:,,1 Road, Town,,123,;URL:http://a;;', { address: '1 Road, Town, 123', urls: ['http://a'] }],
  ])('reads %j', (value, fields) => {
    expect(parsePayload(value)).toMatchObject({ type: 'contact', fields });
  });
});

test.each([createVCard(), 'MECARD:;;'])('keeps the empty contact %j as text', (value) => {
  expect(parsePayload(value).type).toBe('text');
});
