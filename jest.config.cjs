const path = require('node:path');

const SOURCE = '\\.[jt]sx?$';

// Packages that reach React Native as untranspiled modules.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'figma-squircle',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Jest takes this option at the top level only.
  delete preset.watchPlugins;
  const [babelJest, babelOptions] = preset.transform[SOURCE];
  return {
    ...preset,
    roots: ['<rootDir>/test/mobile'],
    transform: {
      ...preset.transform,
      [SOURCE]: [babelJest, { ...babelOptions, configFile: path.join(__dirname, 'mobile/babel.config.js') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/mobile/support/styleMock.ts',
      '^@/(.*)$': '<rootDir>/mobile/$1',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
