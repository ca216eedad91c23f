const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = ['p-limit', 'yocto-queue'];
const NEED_TRANSFORM = ['color', '@gorhom', '@shopify/flash-list', 'lucide-react-native', ...ESM_ONLY];
/** The largest libraries that are written without Flow. */
const NEED_NO_BABEL = [
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native-paper',
  'react-native-paper-dates',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
];

const SCRIPT = '\\.m?[jt]sx?$';

const babel = (caller) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', ...caller },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

const phone = (platform, other) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
  // As the preset's own environment has them.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  testPathIgnorePatterns: [`\\.${other}\\.test\\.js$`],
  transform: {
    [`/node_modules/(${NEED_NO_BABEL.join('|')})/.*${SCRIPT}`]: '<rootDir>/test/phone/quickTransform.js',
    [`/node_modules/.*${SCRIPT}`]: babel({ platform, isNodeModule: true }),
    [SCRIPT]: babel({ platform, supportsReactCompiler: true }),
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${NEED_TRANSFORM.join('|')}|`),
  ),
  // The files that Metro takes, where Jest would resolve the package otherwise.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-paper-dates$': 'react-native-paper-dates/src',
  },
});

module.exports = {
  // With no cache, a file's first test compiles the whole app, which takes minutes on a busy machine.
  testTimeout: 900_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/slowestFirst.js',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/logic/**/*.test.js'],
      // Jest's sandbox makes every use of a global slow, which doubles the models' time.
      sandboxInjectedGlobals: 'Array Date JSON Map Math Number Object Promise Set String Symbol'.split(' '),
      transform: { [SCRIPT]: babel({ platform: 'ios' }) },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY.join('|')})`],
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
  ],
};
