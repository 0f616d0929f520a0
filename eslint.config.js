const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer may import those after it and none before it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};

const HERMES_MESSAGE = 'Hermes does not implement this, although Node does.';
const MISSING_INTL_MEMBERS = [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'supportedValuesOf',
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.dev-data/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      // TypeScript makes these checks, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['apps/**']),
  restrictImports(['packages/domain/**'], {
    regex: '^(react|expo|firebase|@firebase|@/|node:)',
    message: 'The domain depends on neither React, Firebase nor Node.',
  }),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    restrictImports([`apps/mobile/${layer}/**`], {
      regex: `^(@|\\.\\.(/\\.\\.)*)/(${APP_LAYERS.slice(0, index + 1).join('|')})/`,
      message: `Imports point one way: ${APP_LAYERS.join(', ')}.`,
    }),
  ),
  {
    files: ['apps/mobile/**', 'packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry point.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'label', 'message', 'placeholder', 'subtitle', 'title'],
          },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);
