const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const USER_INTERFACE_LAYERS = ['modals', 'listItems', 'controls', 'boards', 'components'];

/** Directories of `src/`, top first. A layer imports only from the layers after it. */
const LAYERS = [
  'screens',
  ...USER_INTERFACE_LAYERS,
  'stores',
  'fileFormats',
  'usageStats',
  'storage',
  'translations',
  'theme',
  'adapters',
  ...['competitions', 'teams', 'match', 'sports', 'engines', 'core'].map((name) => `domain/${name}`),
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: 'Imports point down the layer list in eslint.config.js.',
  })),
  ...USER_INTERFACE_LAYERS.map((layer) => ({
    target: `./src/${layer}`,
    from: './src/stores',
    message: 'Only screens read the stores.',
  })),
  { target: './src', from: ['./dev', './test', './server', './bench'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const USER_TEXT_PROPS = [
  'accessibilityLabel',
  'accessibilityHint',
  'label',
  'title',
  'placeholder',
  'message',
  'caption',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', 'screenshots/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    // The type checker covers these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'server/**/*.ts', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
        'structuredClone',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: USER_TEXT_PROPS },
          callees: { exclude: ['translate', 'translateLabel'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);
