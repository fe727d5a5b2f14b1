const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ must not import dev/.' };

const PHONE_ONLY_IMPORTS = {
  group: [
    '**/modules/**',
    ...[
      'expo-calendar',
      'expo-contacts',
      'expo-file-system',
      'expo-intent-launcher',
      'expo-local-authentication',
      'expo-media-library',
      'expo-screen-capture',
      'expo-secure-store',
      'expo-sharing',
      'expo-widgets',
      'react-native-quick-crypto',
      'react-native-share',
      'react-native-vision-camera',
    ].flatMap((name) => [name, `${name}/*`]),
  ],
  message: 'Only src/platform/ may import a phone-only library.',
};

const UI_IMPORTS = {
  group: ['@/app/*', '@/components/*', '@/hooks/*', '@/contexts/*'],
  message: 'Imports point down: this layer must not import routes, components, hooks or contexts.',
};

const USE_CASE_IMPORTS = {
  group: ['@/services/*', '@/store/*'],
  message: 'Imports point down: this layer must not import services or stores.',
};

const IMPURE_IMPORTS = {
  regex: '^(react($|-)|expo($|-)|@expo/|@/(?!domain/|constants/))',
  message: 'domain/ is pure TypeScript and imports only domain/ and constants/.',
};

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/(label|title|message|placeholder|^hint|accessibilityHint)$/i]';
const WORD_LITERAL = 'Literal[value=/[a-z]/i][value=type(string)]';
const LITERAL_TEXT_SELECTOR = [
  'JSXText[value=/[a-z]/i]',
  `${TEXT_ATTRIBUTE} > ${WORD_LITERAL}`,
  `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer > ${WORD_LITERAL}`,
].join(', ');

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript and the bundlers report these errors without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  restrictImports(['index.tsx', 'src/**'], [DEV_IMPORTS, PHONE_ONLY_IMPORTS]),
  restrictImports(['src/platform/**'], [DEV_IMPORTS]),
  restrictImports(['src/{services,store}/**'], [DEV_IMPORTS, PHONE_ONLY_IMPORTS, UI_IMPORTS]),
  restrictImports(
    ['src/{database,security,imaging}/**'],
    [DEV_IMPORTS, PHONE_ONLY_IMPORTS, UI_IMPORTS, USE_CASE_IMPORTS],
  ),
  restrictImports(['src/domain/**'], [DEV_IMPORTS, IMPURE_IMPORTS]),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: LITERAL_TEXT_SELECTOR, message: 'Translate visible text with i18next.' },
      ],
    },
  },
]);
