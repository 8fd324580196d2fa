const ios = require('jest-expo/ios/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/tools', '<rootDir>/dev', '<rootDir>/supabase'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^expo-sqlite$': '<rootDir>/dev/jest/expo-sqlite.ts',
    '^expo-crypto$': '<rootDir>/dev/jest/expo-crypto.ts',
  },
};

const inNode = {
  ...shared,
  testEnvironment: 'node',
  transform: ios.transform,
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
    },
    {
      ...inNode,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
    },
  ],
};
