// Only what needs the iOS and Android presets runs here. All else runs under Vitest.
const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'toastify',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'd3-',
  'internmap',
  'color',
  'pure-rand',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.native.test.tsx'],
  transform: { '\\.m[jt]s$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  // The preset would follow tsconfig.json to the declaration file.
  moduleNameMapper: { '^toastify-react-native$': require.resolve('toastify-react-native') },
  setupFilesAfterEnv: ['<rootDir>/src/testing/hermes.ts', '<rootDir>/src/testing/nativeModules.ts'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
