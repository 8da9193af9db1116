const { compilerOptions } = require('./tsconfig.json');

// Keeps Node's fetch, which can reach the emulators, instead of Expo's native implementation.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const EMULATOR_SETUP_FILE = '<rootDir>/tests/support/setUpEmulatorAccess.ts';

// Jest does not expand <rootDir> in the keys of `transform`.
const APP_SOURCE_PATTERN = `^${__dirname.replace(/\W/g, '\\$&')}/src/.+\\.tsx?$`;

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
  '@exodus/bytes',
  'p-limit',
  'yocto-queue',
  'lineclip',
  'quick-lru',
];

// Reading a global through Jest's sandbox is slow enough to dominate a numeric loop.
const INJECTED_GLOBALS = [
  'Array',
  'Float32Array',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Uint8Array',
];

// `paths` also lists @neaps/tide-predictor, whose `exports` neither Jest nor tsx can require.
const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

function createBabelTransform(callerOptions) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', ...callerOptions };
  return ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }];
}

function createModuleOptions(platform, packageNames) {
  return {
    moduleNameMapper: {
      ...pathAliases,
      // Jest cannot resolve the wildcards in this package's `exports`.
      '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
    },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: {
      '\\.[jt]sx?$': createBabelTransform({ platform }),
      '\\.mjs$': createBabelTransform({ platform }),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${packageNames.join('|')}))`],
  };
}

function createPhoneProject(platform, testMatch) {
  const packageNames = [...TRANSFORMED_PACKAGES, 'firebase/', '@firebase'];
  const moduleOptions = createModuleOptions(platform, packageNames);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [EMULATOR_SETUP_FILE, '<rootDir>/tests/support/setUpPhoneTests.ts'],
    ...moduleOptions,
    transform: {
      // The first matching pattern applies. The app's source is compiled as Metro compiles it.
      [APP_SOURCE_PATTERN]: createBabelTransform({ platform, supportsReactCompiler: true }),
      ...moduleOptions.transform,
    },
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  setupFilesAfterEnv: [EMULATOR_SETUP_FILE],
  ...createModuleOptions('ios', TRANSFORMED_PACKAGES),
};

const iosProject = createPhoneProject('ios', ['<rootDir>/tests/**/*.test.tsx']);

const androidProject = createPhoneProject('android', [
  '<rootDir>/tests/acceptance/*.test.tsx',
  '<rootDir>/tests/**/*.platforms.test.tsx',
]);

const samplesProject = {
  ...nodeProject,
  displayName: 'samples',
  testMatch: ['<rootDir>/tests/samples/*.samples.ts'],
};

const sampleScreensProject = {
  ...createPhoneProject('ios', ['<rootDir>/tests/samples/*.samples.tsx']),
  displayName: 'sample screens',
  // These tests also load the Admin SDK, for which the phone preset selects uuid's ES module.
  moduleNameMapper: { ...iosProject.moduleNameMapper, '^uuid$': require.resolve('uuid') },
};

const benchmarkProject = {
  ...createPhoneProject('ios', ['<rootDir>/benchmarks/*.tsx']),
  displayName: 'benchmark',
  setupFiles: [
    '<rootDir>/benchmarks/support/renderCounter.ts',
    '<rootDir>/benchmarks/support/productionReact.js',
  ],
};

function selectProjects() {
  if (process.env.SAMPLES_DIRECTORY) return [samplesProject, sampleScreensProject];
  if (process.env.IS_BENCHMARK) return [benchmarkProject];
  return [nodeProject, iosProject, androidProject];
}

module.exports = {
  projects: selectProjects(),
  testSequencer: '<rootDir>/tests/support/testSequencer.js',
  // A cold transform cache adds minutes to the first screen test.
  testTimeout: 240_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
