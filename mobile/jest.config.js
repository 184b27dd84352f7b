const path = require('node:path');

const lucideCommonJs = path.dirname(require.resolve('lucide-react-native'));

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  '@shopify/flash-list',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)', `<rootDir>/test/**/*.test.${platform}.ts?(x)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': `${lucideCommonJs}/icons/$1.js`,
      // The entry point for React Native is an ES module; this build is the same code.
      '^axios$': require.resolve('axios/dist/browser/axios.cjs'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
