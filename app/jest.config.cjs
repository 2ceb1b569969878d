const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedPackages, ...untransformedTools] = transformIgnorePatterns;

const phone = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  // Those in src/, named *.node.test.js, belong to node:test.
  testMatch: [`<rootDir>/tests/${tests}.test.js`],
  testEnvironment: './testing/environment.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./testing/nativeModules.js', './testing/setup.js'],
  transformIgnorePatterns: [
    // The date picker's colour packages ship only as ES modules.
    untransformedPackages.replace('(?!(', '(?!(color|'),
    ...untransformedTools,
  ],
});

module.exports = {
  projects: [phone('android', '*'), phone('ios', 'billing')],
  // With a cold cache, each further worker would transform the same libraries again.
  maxWorkers: 1,
  testTimeout: 120_000,
};
