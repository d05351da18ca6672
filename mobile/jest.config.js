const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Directories whose code runs without React Native, so their tests skip its start-up cost. */
const NODE_TEST_PATTERN = '/src/(api|lib|sync)/.*\\.test\\.ts$';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: NODE_TEST_PATTERN,
      transform: expoPreset.transform,
      transformIgnorePatterns: ['/node_modules/'],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: ['/node_modules/', NODE_TEST_PATTERN],
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
      ],
      moduleNameMapper: { ...moduleNameMapper, '\\.css$': '<rootDir>/test/emptyModule.js' },
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
  ],
};
