module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|nanoid)/)',
  ],
};
