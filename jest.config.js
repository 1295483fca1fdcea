const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const basePreset = require('jest-expo/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@scure/base',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'p-limit',
  'react-error-boundary',
  'tinybase',
  'yocto-queue',
];

function createProject({ preset, name, timeZone, testMatch }) {
  // A project cannot set watchPlugins, and the mapper aliases an icon package that is not installed.
  const { watchPlugins, moduleNameMapper, ...presetOptions } = preset;
  // The platform presets set the Babel caller but omit the base preset's Babel configuration.
  const babelTransform = [
    'babel-jest',
    { ...basePreset.transform[SCRIPT_PATTERN][1], ...preset.transform[SCRIPT_PATTERN][1] },
  ];
  return {
    ...presetOptions,
    displayName: name,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    transform: { ...preset.transform, [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.ts',
    ],
  };
}

module.exports = {
  // The first test of a file also pays for transforming its imports on a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject({
      preset: iosPreset,
      name: 'ios',
      timeZone: 'America/New_York',
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    }),
    createProject({
      preset: androidPreset,
      name: 'android',
      timeZone: 'Pacific/Auckland',
      testMatch: ['<rootDir>/{src/domain,src/device,test/acceptance}/**/*.test.{ts,tsx}'],
    }),
  ],
};
