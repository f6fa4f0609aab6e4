/** Packages that Jest must transform, because they ship as ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@invertase',
  '@reduxjs',
  '@shopify/flash-list',
  '@?firebase',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
  testEnvironment: '<rootDir>/tests/support/jest/NodeEnvironment.js',
  transform: {
    '\\.(js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
  setupFiles: ['<rootDir>/tests/support/jest/setUpFetch.js'],
};

const reactNativeProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/tests/support/jest/setUpFetch.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNativeModules.js'],
};

module.exports = {
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [nodeProject, reactNativeProject],
};
