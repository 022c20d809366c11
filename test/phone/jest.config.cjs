const path = require('node:path');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.cjs'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/start-server.cjs',
  globalTeardown: '<rootDir>/stop-server.cjs',
  maxWorkers: 2,
  // The first test of a run includes the Babel transform of the whole app.
  testTimeout: 240_000,
};
