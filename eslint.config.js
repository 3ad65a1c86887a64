import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';
import { importsRunDown } from './scripts/lint/imports-run-down.ts';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

// Chromium and Jest have all of these, so only this list keeps them from crashing a phone.
const message = 'Hermes, the phone’s JavaScript engine, lacks this.';
const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property, message })),
  ...[
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property, message })),
  { object: 'Array', property: 'fromAsync', message },
  { object: 'crypto', property: 'randomUUID', message },
];

function forbidImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}
const server = {
  regex: '(/|^)server/(src|testing)|^@visual-ai-answer/server',
  message: 'Share code through the contract.',
};
const mobile = { regex: '(/|^)mobile/src|^@visual-ai-answer/mobile', message: 'Share code through the contract.' };
const nodeModules = { regex: '^node:', message: 'This code runs on the phone.' };
const allIcons = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons one by one.' };

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.data',
    '**/.expo',
    'test-results',
    'apps/mobile/{ios,android,public/vendor}',
  ]),
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/*/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: [...tests, '**/testing/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  { files: ['apps/server/**'], rules: forbidImports(mobile) },
  {
    files: ['apps/server/src/**'],
    ignores: [...tests, '**/testing/**'],
    plugins: { server: { rules: { 'imports-run-down': importsRunDown } } },
    rules: { 'server/imports-run-down': 'error' },
  },
  { files: ['apps/mobile/**'], extends: [reactHooks.configs.flat.recommended], rules: forbidImports(server) },
  {
    files: ['apps/mobile/src/**', 'packages/contract/src/**'],
    ignores: [...tests, '**/testing/**', '**/*.web.{ts,tsx}'],
    rules: {
      ...forbidImports(server, mobile, nodeModules, allIcons),
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message }],
    },
  },
);
