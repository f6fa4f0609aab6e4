const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** For each directory of src/, the other parts of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  theme: ['domain'],
  services: ['domain', 'config.ts'],
  store: ['domain', 'i18n', 'services'],
  components: ['domain', 'i18n', 'theme'],
  screens: [
    'components',
    'domain',
    'i18n',
    'navigation',
    'services',
    'store',
    'theme',
  ],
};

const dependencyZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedPaths],
  })),
  {
    target: ['src/App.tsx', 'src/navigation', 'src/screens', 'src/store'],
    from: ['src/services/device', 'src/services/firebase'],
    message: 'Use the Services interfaces.',
  },
  { target: 'src', from: 'functions' },
  { target: 'functions', from: 'src', except: ['domain', 'config.ts'] },
  {
    target: ['index.js', 'src', 'functions'],
    from: ['dev', 'scripts', 'tests'],
    message: 'Production code must not import development code.',
  },
];

module.exports = [
  { ignores: ['android', 'ios', 'training', 'vendor', 'coverage', '**/lib'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['index.js', '**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: dependencyZones },
      ],
    },
  },
  {
    files: ['tests/support/jest/*.js'],
    languageOptions: { globals: { __filename: 'readonly', jest: 'readonly' } },
  },
];
