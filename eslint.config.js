import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', 'webkit/**'];

// Node and browsers have these and the phones' engine does not, so no test would notice.
const message = 'Hermes lacks it.';
const lacking = (object, properties) =>
  properties.map((property) => ({ object, property, message }));

const missingFromHermes = [
  { property: 'toSorted', message: `${message} Sort a copy.` },
  ...['Object', 'Map'].map((object) => ({
    object,
    property: 'groupBy',
    message: `${message} Use groupBy from shared.`,
  })),
  ...['toBase64', 'fromBase64', 'toHex', 'fromHex', 'getOrInsert', 'getOrInsertComputed'].map(
    (property) => ({ property, message }),
  ),
  ...lacking('Array', ['fromAsync']),
  ...lacking('RegExp', ['escape']),
  ...lacking('Math', ['sumPrecise', 'f16round']),
  ...lacking('JSON', ['rawJSON']),
  ...lacking('Intl', ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']),
  ...lacking('Intl', ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']),
];

const makesIterator =
  ':matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name=matchAll])';
const iteratorHelper = '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

const syntaxMissingFromHermes = [
  {
    selector: `MemberExpression[property.name=${iteratorHelper}] > CallExpression.object${makesIterator}`,
    message: 'Hermes lacks iterator helpers. Spread into an array first.',
  },
  {
    selector:
      ':matches(MemberExpression > .object, NewExpression > .callee)[name=/^(Iterator|Temporal|FinalizationRegistry|Atomics|SharedArrayBuffer|Float16Array|DisposableStack)$/]',
    message,
  },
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
    files: ['{mobile,packages}/**'],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...syntaxMissingFromHermes] },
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
