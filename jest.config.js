const sharedSettings = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/dist'],
};

// axios returns no data under jest-expo, so everything without React Native runs in plain Node.
const createNodeProject = (displayName, testMatch) => ({
  ...sharedSettings,
  displayName,
  testMatch: [testMatch],
  testPathIgnorePatterns: ['/node_modules/', '/lib/device/expo/'],
  setupFiles: ['<rootDir>/test/support/mockAsyncStorage.ts'],
  testEnvironment: 'node',
  // A global look-up in Jest's sandbox is slow, and the astronomy tests make millions.
  sandboxInjectedGlobals: ['Math'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('logic', '**/__tests__/*.test.ts'),
    createNodeProject('integration', '<rootDir>/test/integration/*.test.ts'),
    createNodeProject('faults', '<rootDir>/test/faults/*.test.ts'),
    {
      ...sharedSettings,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/__tests__/*.test.tsx', '<rootDir>/lib/device/expo/__tests__/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/mockAsyncStorage.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.tsx'],
    },
  ],
};
