const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');
const hermesConfig = require('./eslint/hermes');
const importDirectionConfigs = require('./eslint/importDirection');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', 'coverage', 'test-results']},
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {...globals.node, ...globals.jest},
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    rules: {eqeqeq: 'error'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-console': 'error',
    },
  },
  hermesConfig,
  importDirectionConfigs,
);
