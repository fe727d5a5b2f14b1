import fc from 'fast-check';

import { createPageBaseName, escapeUriFileName, sanitizeFileName } from '../fileNames';

const titleArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'./\\:*?"<>|#% \t\n\0[]-', '\u202e', '\ud800', '..', 'con'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
  maxLength: 200,
  size: 'max',
});

test.each([
  ['Rental agreement.pdf', 'Rental agreement.pdf'],
  ['किराया समझौता.pdf', 'किराया समझौता.pdf'],
  ['租赁合同（2027）.pdf', '租赁合同（2027）.pdf'],
  ['Mu\u0308ller & Söhne, Inc..pdf', 'Müller & Söhne, Inc.pdf'],
  ['Invoice 03/2027.pdf', 'Invoice 03-2027.pdf'],
  ['Re: "paid"? [copy].pdf', 'Re- paid (copy).pdf'],
  ['../../etc/passwd.pdf', 'etc-passwd.pdf'],
  ['.hidden.png', 'hidden.png'],
  ['two\nlines.csv', 'two lines.csv'],
  ['photo\u202egpj.exe.png', 'photogpj.exe.png'],
  ['NUL.pdf', 'NUL_.pdf'],
  ['???.pdf', 'Scanwren.pdf'],
  ['.pdf', 'Scanwren.pdf'],
])('sanitizeFileName(%j) is %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test('any title gives one valid path segment that ends with its page number', () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      const fileName = sanitizeFileName(`${createPageBaseName(title, 7, 120)}.jpg`);
      expect(fileName).toMatch(/^[^. ][^]* 007\.jpg$/);
      expect(fileName).not.toMatch(/[/\\:*?"<>|#%\p{Cc}\p{Cs}]/u);
      expect(Buffer.byteLength(fileName)).toBeLessThan(200);
    }),
    { seed: 1 },
  );
});

test.each([1, 12, 200])('the names of %i pages sort in page order', (pageCount) => {
  const names = Array.from({ length: pageCount }, (_, index) =>
    createPageBaseName('Notes', index + 1, pageCount),
  );
  expect([...names].sort()).toEqual(names);
  expect(names[0]).toBe(pageCount < 100 ? 'Notes 01' : 'Notes 001');
});

test('escapeUriFileName keeps the name and leaves only characters that MimeTypeMap accepts', () => {
  fc.assert(
    fc.property(fc.oneof(titleArbitrary, fc.string()), (title) => {
      const fileName = sanitizeFileName(`${title}.jpg`);
      const uri = escapeUriFileName(new URL(`file:///cache/${fileName}`).href);
      expect(uri).toMatch(/^file:\/\/\/cache\/[\w.\-()%]+\.jpg$/);
      expect(decodeURIComponent(uri)).toBe(`file:///cache/${fileName}`);
    }),
    { seed: 2 },
  );
});
