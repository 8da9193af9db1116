const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Directories of src/, lowest first. A directory imports only those before it.
const SOURCE_LAYERS = [
  'services',
  'store',
  'ui',
  'map',
  'photos',
  'account',
  'conditions',
  'notices',
  'spots',
  'wrecks',
  'catches',
  'planner',
  'boats',
  'trips',
  'maintenance',
  'checklists',
  'import-export',
  'offline-areas',
  'home',
  'app',
].map((name) => `./src/${name}`);

const NON_PRODUCTION_DIRECTORIES = ['./dev', './tests', './benchmarks', './scripts'];

// In each zone, files in `target` must not import files in `from`.
const importZones = [
  ...SOURCE_LAYERS.map((target, index) => ({
    target,
    from: [...SOURCE_LAYERS.slice(index + 1), './src/adapters'],
  })),
  { target: './src/adapters', from: SOURCE_LAYERS.slice(1) },
  { target: ['./index.ts', './src'], from: ['./functions', ...NON_PRODUCTION_DIRECTORIES] },
  { target: './functions', from: ['./src', ...NON_PRODUCTION_DIRECTORIES] },
  { target: './domain', from: ['./src', './functions', ...NON_PRODUCTION_DIRECTORIES] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const IOS_ONLY_MESSAGE = 'This API does not exist on Android.';
const MISSING_INTL_PROPERTIES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/lib', '**/.expo', '.cache', 'ios', 'android', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'domain/**/*.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Pass the implementation from the entry point.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['ActionSheetIOS'], message: IOS_ONLY_MESSAGE },
        { name: '@expo/ui/swift-ui', message: IOS_ONLY_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'prompt', message: IOS_ONLY_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'toBase64', message: HERMES_MESSAGE },
        ...MISSING_INTL_PROPERTIES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
]);
