const { availableParallelism } = require('node:os');
const { transform: expoTransform } = require('jest-expo/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';
const [babelJest, babelOptions] = expoTransform[SOURCE_FILES];

// Jest's sandbox is slow to look up a global, and tests of whole shifts use these millions of times.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Number', 'Object'];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/native/phone/setUp.ts'],
  sandboxInjectedGlobals,
  transform: {
    // Hundreds of files that need nothing of Babel's, and would nearly double its work.
    '/node_modules/(react-native-reanimated|@react-navigation)/.+\\.[jt]sx?$': '@swc/jest',
    // The presets for one platform drop Expo's Babel preset when there is no Babel file.
    [SOURCE_FILES]: [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, platform } }],
  },
});

module.exports = {
  testTimeout: 60_000,
  // Any more could use up PostgreSQL's usual 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      sandboxInjectedGlobals,
      transform: { [SOURCE_FILES]: '@swc/jest' },
      // node-pg-migrate is published only as an ES module, which Jest cannot require.
      transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/)'],
    },
    phoneProject('android'),
    phoneProject('ios'),
  ],
};
