const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Keeps Node's fetch, which reaches the emulators, instead of Expo's native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const APP_ALIAS = { '^@/(.*)$': '<rootDir>/apps/mobile/$1' };
const IGNORED_PATHS = ['<rootDir>/(apps|dev)/[^/]+/dist/', '<rootDir>/\\.(cache|dev-data)/'];

/** Packages that are published as Flow, JSX or ES modules, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase/',
  '@shopify/flash-list',
  '@kayahr',
  'uuid/',
];

function createBabelTransform(platform, caller) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, ...caller } }];
}

function createAppProject(displayName, platform, testMatch) {
  const { watchPlugins, snapshotResolver, ...preset } =
    platform === 'ios' ? getIOSPreset() : getAndroidPreset();
  return {
    ...preset,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    modulePathIgnorePatterns: IGNORED_PATHS,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...APP_ALIAS,
      // The React Native build needs XMLHttpRequest, which Node lacks.
      '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
    },
    transform: {
      // The app relies on React Compiler's memoization, so its tests run the compiled code.
      '/apps/mobile/(?!.*\\.test\\.).+\\.tsx?$': createBabelTransform(platform, {
        supportsReactCompiler: true,
      }),
      '\\.mjs$': createBabelTransform(platform),
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/@firebase/[^/]+/dist/(?!postinstall|.*esm)',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/set-up-app-tests.ts'],
  };
}

module.exports = {
  // A ceiling for tests that wait on the emulators on a busy machine. No test measures time.
  testTimeout: 90_000,
  // Jest's default leaves one core free, which would halve the speed on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,apps/functions,dev}/**/*.test.ts',
        '<rootDir>/test/{functions,rules,sync,browser}/**/*.test.ts',
      ],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ['/node_modules/(?!@kayahr|@gutenye)'],
      modulePathIgnorePatterns: IGNORED_PATHS,
      moduleNameMapper: APP_ALIAS,
    },
    createAppProject('mobile', 'ios', ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}']),
    createAppProject('acceptance-ios', 'ios', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    createAppProject('acceptance-android', 'android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
  ],
};
