import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const react = ['mobile/**', 'dev/mobile/**', 'admin/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/coverage',
    '**/.expo',
    '**/.cache',
    '**/test-results',
    '**/playwright-report',
  ]),
  js.configs.recommended,
  { files: react, extends: [expo] },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc and dependency-cruiser check names and imports, and far more quickly.
      'no-undef': 'off',
      '@typescript-eslint/no-redeclare': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
