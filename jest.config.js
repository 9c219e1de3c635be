const SCREEN_TESTS = '<rootDir>/__tests__/{acceptance,components}/**/*.test.ts';

const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' } };

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: [SCREEN_TESTS],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phone.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|standard-navigation))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: '<rootDir>/__tests__/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/__tests__/{config,domain,schemas,services,i18n}/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
