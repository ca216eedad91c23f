const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_MODULES = ['color', '@shopify/flash-list', 'lucide-react-native', 'standard-navigation'];

const phone = (platform, other) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  testPathIgnorePatterns: [`\\.${other}\\.test\\.js$`],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${SHIPPED_AS_MODULES.join('|')}|`),
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/logic/**/*.test.js'],
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
  ],
};
