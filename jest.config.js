// A zone with daylight saving, so that date tests give one result on every machine.
process.env.TZ = 'Europe/Madrid';

const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@shopify|react-error-boundary|uuid)/)',
];
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/server/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      modulePathIgnorePatterns,
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      // Metro bundles the package's sources; its CommonJS build requires a native module.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      modulePathIgnorePatterns,
      transformIgnorePatterns,
    },
  ],
};
