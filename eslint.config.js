import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['packages/*/src/**/*.ts', 'apps/*/src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const coreByName = { group: ['**/packages/**', '@mill/core/*'], message: 'Import core as @mill/core.' };

// Hermes, the phone's engine, lacks these, and the browser tests would not notice.
const notOnPhones = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced', 'toLocaleString'].map((property) => ({ property })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
  ],
};

export default defineConfig(
  { ignores: ['dist', '**/.expo', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      ...notOnPhones,
      ...forbidImports({
        group: ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@mill/*', '**/apps/**'],
        message: 'Core runs everywhere: no React, no Expo, no Node and no app.',
      }),
    },
  },
  {
    files: ['apps/server/src/**'],
    ignores: TESTS,
    rules: forbidImports(coreByName, {
      group: ['**/mobile/**', '@mill/mobile'],
      message: 'Apps share code through core.',
    }),
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      ...notOnPhones,
      ...forbidImports(coreByName, {
        group: ['node:*', '**/server/**', '@mill/server'],
        message: 'Apps share code through core.',
      }),
    },
  },
);
