const { transform: expoTransform } = require('jest-expo/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';
const [babelJest, babelOptions] = expoTransform[SOURCE_FILES];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/native/phone/setUp.ts'],
  // The presets for one platform drop Expo's Babel preset when there is no Babel file.
  transform: {
    [SOURCE_FILES]: [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, platform } }],
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transform: { [SOURCE_FILES]: '@swc/jest' },
      // node-pg-migrate is published only as an ES module, which Jest cannot require.
      transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/)'],
    },
    phoneProject('android'),
    phoneProject('ios'),
  ],
};
