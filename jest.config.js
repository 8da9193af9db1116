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
  'Error',
  'Float32Array',
  'Float64Array',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Uint8Array',
  'WeakMap',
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
  const babelOptions = { presets: ['expo/internal/babel-preset'], caller };
  return ['<rootDir>/tests/support/babelTransformer.js', babelOptions];
}

function createModuleOptions(platform, packageNames) {
  return {
    moduleNameMapper: {
      ...pathAliases,
      // Jest cannot resolve the wildcards in this package's `exports`.
      '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
    },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    // Files are compiled as Metro compiles them. The first matching pattern applies.
    transform: {
      [APP_SOURCE_PATTERN]: createBabelTransform({ supportsReactCompiler: true }),
      // Babel inlines `platform` for `process.env.EXPO_OS`, which only Expo's packages read.
      '/node_modules/@?expo.+\\.[jt]sx?$': createBabelTransform({ platform }),
      '\\.[jt]sx?$': createBabelTransform(),
      '\\.mjs$': createBabelTransform(),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${packageNames.join('|')}))`],
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [EMULATOR_SETUP_FILE, '<rootDir>/tests/support/setUpPhoneTests.ts'],
    ...createModuleOptions(platform, [...TRANSFORMED_PACKAGES, 'firebase/', '@firebase']),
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
