const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = ['p-limit', 'yocto-queue'];
const NEED_BABEL = ['color', '@gorhom', '@shopify/flash-list', 'lucide-react-native', ...ESM_ONLY];

const common = (platform, supportsReactCompiler) => ({
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // The files that Metro takes, where Jest would resolve the package otherwise.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
});

const phone = (platform, other) => ({
  ...common(platform, true),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  testPathIgnorePatterns: [`\\.${other}\\.test\\.js$`],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${NEED_BABEL.join('|')}|`),
  ),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common('ios', false),
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY.join('|')})`],
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/logic/**/*.test.js'],
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
  ],
};
