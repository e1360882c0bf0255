function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,components}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  };
}

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{utils,services}/**/*.test.ts'],
  // The same transforms as the phone bundle, so that they are tested too.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
