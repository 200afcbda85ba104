const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const phoneLintRules = require('./dev/phoneLintRules');

const DEVELOPMENT_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};

module.exports = [
  {ignores: ['build/', 'server/', 'src/api/generated/', 'test-results/']},
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: {'import-sort': importSort},
    rules: {
      'import-sort/imports': 'error',
      'no-undef': 'error',
      'prefer-const': 'error',
      // The project has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'console/**'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {files: ['src/**'], ignores: ['**/*.test.{js,jsx}'], rules: phoneLintRules},
  {
    files: ['*.js', 'console/**', 'dev/**', 'test/**'],
    languageOptions: {globals: {...globals.browser, ...globals.node}},
  },
  {
    files: ['**/*.test.{js,jsx}', 'test/**'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['**/*.test.{js,jsx}'],
    rules: {'jest/expect-expect': 'error'},
  },
];
