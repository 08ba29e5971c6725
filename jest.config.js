const ESM_PACKAGES = ['uuid', 'make-plural'];
const REACT_NATIVE_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation'];

function createNodeProject(displayName, testMatch, overrides) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')}|expo/virtual)`],
    ...overrides,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  maxConcurrency: 3,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,test,plugins}/**/*.test.ts'], {
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/', '<rootDir>/test/browser/'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('server', ['<rootDir>/server/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts'], {
      globalSetup: '<rootDir>/test/browser/buildPreview.ts',
    }),
  ],
};
