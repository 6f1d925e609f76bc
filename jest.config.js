const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['react-error-boundary'];

function createProject(platform, testPathIgnorePatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns,
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120000,
  // Code without a platform branch runs under one preset; screens and device adapters run under both.
  projects: [
    createProject('ios'),
    createProject('android', ['<rootDir>/test/(board|generator|template|threading|storage|config)/']),
  ],
};
