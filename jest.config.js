const { compilerOptions } = require('./tsconfig.json');

// Keeps Node's fetch, which can reach the emulators, instead of Expo's native implementation.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const FETCH_SETUP_FILE = '<rootDir>/tests/support/disableKeepAlive.ts';

// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'fast-png',
  'iobuffer',
  'netcdfjs',
  '@neaps',
];

// `paths` also lists @neaps/tide-predictor, whose `exports` neither Jest nor tsx can require.
const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

function createTransformOptions(platform, packageNames) {
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${packageNames.join('|')}))`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [FETCH_SETUP_FILE, '<rootDir>/tests/support/setUpPhoneTests.ts'],
    moduleNameMapper,
    ...createTransformOptions(platform, [...TRANSFORMED_PACKAGES, 'firebase/', '@firebase']),
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  setupFilesAfterEnv: [FETCH_SETUP_FILE],
  moduleNameMapper,
  ...createTransformOptions('ios', TRANSFORMED_PACKAGES),
};

const samplesProject = {
  ...nodeProject,
  displayName: 'samples',
  testMatch: ['<rootDir>/tests/samples/*.samples.ts'],
};

const benchmarkProject = {
  ...createPhoneProject('ios'),
  displayName: 'benchmark',
  testMatch: ['<rootDir>/benchmarks/*.tsx'],
  setupFiles: ['<rootDir>/benchmarks/support/renderCounter.ts'],
  // Reading a global through Jest's sandbox is slow enough to dominate a numeric loop.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'JSON', 'Map', 'Math', 'Number', 'Object'],
};

function selectProjects() {
  if (process.env.SAMPLES_DIRECTORY) return [samplesProject];
  if (process.env.IS_BENCHMARK) return [benchmarkProject];
  return [nodeProject, createPhoneProject('ios'), createPhoneProject('android')];
}

module.exports = {
  projects: selectProjects(),
  // A cold transform cache adds minutes to the first screen test.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
};
