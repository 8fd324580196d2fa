const android = require('jest-expo/android/jest-preset');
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

const onPhone = (displayName, { watchPlugins, passWithNoTests, ...preset }) => ({
  ...preset,
  ...shared,
  displayName,
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/dev/jest/phone-environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/jest/no-styles.js',
    // The source is what Metro bundles; in the compiled copy, worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    ...shared.moduleNameMapper,
    ...preset.moduleNameMapper,
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@rneui|@shopify|@gorhom|standard-navigation|nativewind))',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
  ],
  setupFilesAfterEnv: [
    ...(preset.setupFilesAfterEnv ?? []),
    '<rootDir>/dev/jest/native-modules.ts',
    '<rootDir>/dev/jest/mushaf.ts',
    '<rootDir>/dev/jest/strict-console.ts',
  ],
});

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
    onPhone('ios', ios),
    onPhone('android', android),
  ],
};
