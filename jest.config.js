const { availableParallelism } = require('node:os');

/** Packages that ship Flow, JSX, TypeScript or worklets, and so need Babel. Screens and SVG ship CommonJS. */
const BABEL_PACKAGES = [
  '@?react-native(?!-svg|-screens)[^/]*',
  '@dr.pogodin',
  '@invertase',
];

/** Packages that ship plain ES modules. */
const ES_MODULE_PACKAGES = [
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

/** Reading a global is slow in Jest's sandbox, so modules receive these as arguments. */
const INJECTED_GLOBALS = ['Array', 'Error', 'Math', 'Number', 'Object'];

const ESBUILD_TRANSFORMER =
  '<rootDir>/tests/support/jest/esbuildTransformer.js';

function createSourcePattern(packages) {
  return `node_modules/(${packages.join('|')})/.*\\.(m?js|tsx?)$`;
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
  testEnvironment: '<rootDir>/tests/support/jest/NodeEnvironment.js',
  sandboxInjectedGlobals: INJECTED_GLOBALS,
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
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: {
    [createSourcePattern(ES_MODULE_PACKAGES)]: ESBUILD_TRANSFORMER,
    [createSourcePattern(BABEL_PACKAGES)]: [
      'babel-jest',
      {
        configFile:
          require.resolve('./tests/support/jest/packages.babel.config'),
      },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BABEL_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/tests/support/jest/setUpFetch.js',
    '<rootDir>/tests/support/jest/setUpReact.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNativeModules.js'],
};

module.exports = {
  // Even two cores need three, because a press idles for 130 ms and requests for longer.
  maxWorkers: Math.max(3, availableParallelism() - 1),
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  testSequencer: '<rootDir>/tests/support/jest/TestSequencer.js',
  projects: [nodeProject, reactNativeProject],
};
