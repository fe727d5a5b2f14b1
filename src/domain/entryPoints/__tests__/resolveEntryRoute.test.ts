import fc from 'fast-check';

import { resolveEntryRoute } from '../resolveEntryRoute';

test.each([
  ['app://scan', 'scan', 'tab'],
  ['app://document', 'document', 'stack'],
  ['app://generate', 'generate', 'tab'],
  ['app://documents', 'documents', 'tab'],
  ['app://expo-sharing', 'shared-image', 'stack'],
  ['scanwren://document', 'document', 'stack'],
  ['app:///generate', 'generate', 'tab'],
  [' APP://Documents/ ', 'documents', 'tab'],
])('%s opens %s', (link, name, presentation) => {
  expect(resolveEntryRoute(link)).toEqual({ name, presentation });
});

test.each([
  '',
  'app:///',
  'app://vault',
  'app://vault/backup',
  'app://history',
  'app://settings',
  'app://editor/1',
  'app://shared-image',
  'app://generate/../vault',
  'app://generate@vault',
  'app://generated',
  'app://constructor',
  'app://%',
  'other://generate',
  'https://example.org/generate',
  '/generate',
])('"%s" opens the Scanner', (link) => {
  expect(resolveEntryRoute(link).name).toBe('scan');
});

test('a query or fragment never changes the route', () => {
  fc.assert(
    fc.property(fc.constantFrom('?', '#', '/?'), fc.string({ unit: 'binary' }), (separator, suffix) => {
      expect(resolveEntryRoute(`app://document${separator}${suffix}`)).toEqual({
        name: 'document',
        presentation: 'stack',
      });
    }),
    { seed: 1 },
  );
});
