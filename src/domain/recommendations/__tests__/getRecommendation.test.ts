import fc from 'fast-check';

import { parsePayload } from '@/domain/payload/parsePayload';

import catalog from '../catalog.json';
import { getRecommendation } from '../getRecommendation';

const getCodeRecommendation = (value, format, affiliateTag = '') =>
  getRecommendation(parsePayload(value, format), affiliateTag);

it.each([
  ['4006381333931', 'ean_13', 'product'],
  ['9780306406157', 'ean_13', 'book'],
  ['9791090636071', 'ean_13', 'book'],
  ['9771234567003', 'ean_13', 'magazine'],
  ['978030640613', 'upc_a', 'product'],
  ['97812345', 'ean_8', 'product'],
])('searches for %s (%s) as a %s', (code, format, expectedKind) => {
  const { kind, url } = getCodeRecommendation(code, format);
  expect(kind).toBe(expectedKind);
  expect(new URL(url).searchParams.get('k')).toBe(code);
});

it.each([
  ['Order 4471: WATER-FILTERS, 3 pack', 'water filter'],
  ['Kopfhorer, schwarz', 'Kopfhörer'],
  ["Huile d'olive vierge", 'huile d’olive'],
  ['मसाला चाय।', 'चाय'],
  ['无线蓝牙耳机说明书', '耳机'],
])('offers the keyword in %s', (text, expectedQuery) => {
  expect(getCodeRecommendation(text)).toMatchObject({ kind: 'keyword', query: expectedQuery });
});

it.each([
  'Stoneridge Road',
  'ग्राम पंचायत',
  'https://example.org/coffee',
  'WIFI:S:coffee;;',
  'WIFI:T:WPA;P:coffee;;',
  '',
])('offers nothing for "%s"', (value) => {
  expect(getCodeRecommendation(value)).toBeNull();
});

it('adds the encoded affiliate tag only when one is configured', () => {
  expect(getCodeRecommendation('green tea').url).toBe('https://www.amazon.com/s?i=grocery&k=green%20tea');
  expect(getCodeRecommendation('green tea', 'qr_code', 'a&b').url).toMatch(/&k=green%20tea&tag=a%26b$/);
});

it('puts a catalog keyword in the URL and none of the text around it', () => {
  const keyword = fc.constantFrom(...catalog.productTypes.flatMap(({ keywords }) => keywords));
  const property = fc.property(keyword, fc.string(), (word, text) => {
    expect(getCodeRecommendation(`${word} / ${text}`).url).toBe(getCodeRecommendation(word).url);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
