import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/domain/settings';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenStrings(value, `${prefix}${name}.`),
  );
}

const loadStrings = async (language) =>
  Object.fromEntries(flattenStrings((await import(`../locales/${language}.json`)).default));
const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

test.each(LANGUAGES)(
  '%s has every key, its own plural forms and the English placeholders',
  async (language) => {
    const englishStrings = await loadStrings('en');
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedEntries = Object.entries(englishStrings).flatMap(([key, text]) => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, listPlaceholders(text)]];
      const baseKey = key.replace(PLURAL_SUFFIX, '');
      return pluralCategories.map((category) => {
        const pluralKey = `${baseKey}_${category}`;
        return [pluralKey, listPlaceholders(englishStrings[pluralKey] ?? englishStrings[`${baseKey}_other`])];
      });
    });
    const entries = Object.entries(await loadStrings(language)).map(([key, text]) => [
      key,
      text.trim() && listPlaceholders(text),
    ]);
    expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
  },
);

test('every key is used in the source, as a literal or through a template', async () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`),
  );
  const unusedKeys = Object.keys(await loadStrings('en'))
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
