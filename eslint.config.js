import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**'];

const missingFromHermes = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use groupBy from shared.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use groupBy from shared.' },
];

const impure = [
  { object: 'Date', property: 'now', message: 'Time is passed in.' },
  { object: 'Math', property: 'random', message: 'Randomness is passed in.' },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'mobile/{ios,android}', 'mobile/expo-env.d.ts'] },
  js.configs.recommended,
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler checks imports, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-undef': 'off',
      'no-redeclare': 'off',
      'no-unused-vars': 'off',
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/**'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    files: ['packages/**'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes, ...impure] },
  },
  {
    files: ['mobile/src/{app,components,hooks}/**'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', 'fetch', 'localStorage', 'indexedDB'] },
  },
);
