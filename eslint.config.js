const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { PHONE_RULES } = require('./config/phoneLintRules');

// Directories of src/, lowest first. A directory imports only those before it.
const SOURCE_LAYERS = [
  'services',
  'store',
  'ui',
  'map',
  'photos',
  'account',
  'reminders',
  'conditions',
  'notices',
  'spots',
  'navigation',
  'wrecks',
  'catches',
  'boats',
  'trips',
  'maintenance',
  'checklists',
  'papers',
  'ledger',
  'import-export',
  'offline-areas',
  'planner',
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
    rules: PHONE_RULES,
  },
]);
