import { createDocumentSearch } from '../createDocumentSearch';

const TITLES = [
  'Résumé 2027',
  'Große Straße',
  'Anna’s lease',
  'दस्तावेज़ किराया',
  'काम',
  '租赁合同',
  '100% (paid)',
];
const searchDocuments = createDocumentSearch(TITLES.map((title) => ({ title })));

test.each([
  ['  ', TITLES],
  ['RESUME', ['Résumé 2027']],
  ['２０２７\u3000re\u0301s ', ['Résumé 2027']],
  ['strasse', ['Große Straße']],
  ["anna's", ['Anna’s lease']],
  ['दस्तावेज किराया', ['दस्तावेज़ किराया']],
  ['कम', []],
  ['合同', ['租赁合同']],
  ['% (', ['100% (paid)']],
  ['resume lease', []],
])('the query %j finds %j', (query, expectedTitles) => {
  expect(searchDocuments(query).map(({ title }) => title)).toEqual(expectedTitles);
});
