import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['frontend/**/*.{js,ts,tsx}', 'dev/*.{js,ts,tsx}', 'dev/fakes/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**', 'frontend/test/**'];
const HERMES_MESSAGE = 'Node and browsers have it, but it is undefined on iOS or Android.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'e2e/.output/', 'dev/.storage/']),
  javascript.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 350],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Metro loads assets with `require`, and Jest's mock factories cannot use `import`.
  { files: APP_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: ['frontend/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**/*.ts', 'dev/server/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name=/^(transaction|startTransaction)$/]',
          message: 'Use runTransaction, which retries after a deadlock, or readSnapshot.',
        },
      ],
    },
  },
  // TypeScript's `lib` cannot omit these: they share a library file with what Hermes has.
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}', 'dev/fakes/**/*.{ts,tsx}', 'domain/src/**/*.ts'],
    ignores: ['**/*.web.{ts,tsx}', ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Atomics', 'crypto', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          // i18n/polyfills.ts installs PluralRules.
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
          message: HERMES_MESSAGE,
        },
        ...['formatRange', 'formatRangeToParts', 'throwIfAborted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
);
