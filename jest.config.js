// It imports native modules, so it runs under the platform presets.
const DEVICE_TEST = '<rootDir>/test/services/device.test.ts';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,components}/**/*.test.{ts,tsx}', DEVICE_TEST],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // The precompiled build has no worklets, which the swipe gesture needs.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  };
}

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{utils,services}/**/*.test.ts'],
  testPathIgnorePatterns: [DEVICE_TEST],
  // The same transforms as the phone bundle, so that they are tested too.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

module.exports = {
  // A file's first test also loads the routes, and compiles them if the cache is cold.
  testTimeout: 120_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
