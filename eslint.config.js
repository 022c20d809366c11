import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const PHONE = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const UNTYPED_FILES = ['test/**', '**/*.test.{ts,tsx}', '*.config.ts'];

/** Forbids each layer to import the layers before it. */
function createLayerZones(...layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const IMPORT_ZONES = [
  { target: ['apps', 'packages'], from: ['dev', 'test', 'bench', 'scripts'] },
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  ...createLayerZones(
    'apps/mobile/app',
    `${PHONE}/components`,
    `${PHONE}/hooks`,
    `${PHONE}/providers`,
    `${PHONE}/lib`,
  ),
  { target: `${PHONE}/components/ui`, from: `${PHONE}/components`, except: ['ui'] },
  { target: `${PHONE}/components/ui`, from: `${PHONE}/lib/api/client.ts` },
  ...createLayerZones(`${SERVER}/jobs`, `${SERVER}/features`, `${SERVER}/db`),
  { target: [`${SERVER}/features/**/!(*routes).ts`, `${SERVER}/db`], from: `${SERVER}/http` },
  { target: [`${SERVER}/!(main).ts`, `${SERVER}/!(adapters)/**`], from: `${SERVER}/adapters` },
];

const STAND_IN_MESSAGE = 'Shipped code must not branch on the build mode; an entry point hands in stand-ins.';
const BUILD_MODE_SELECTORS = [
  { selector: "Identifier[name='__DEV__']", message: STAND_IN_MESSAGE },
  { selector: "Identifier[name='NODE_ENV']", message: STAND_IN_MESSAGE },
];
const CLOCK_MESSAGE = 'Take the time from the clock or the `now` parameter.';
const SYSTEM_TIME_SELECTORS = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: CLOCK_MESSAGE },
  { selector: "MemberExpression[object.name='Date'][property.name='now']", message: CLOCK_MESSAGE },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'dev/phone/tsconfig.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'dev/phone/tsconfig.json'] } },
  },
  // Playwright and Vitest fixtures must destructure their first parameter, even when it is empty.
  {
    files: UNTYPED_FILES,
    rules: { 'no-empty-pattern': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/console/page.js'], languageOptions: { globals: globals.browser } },
  { files: ['apps/**/*.{ts,tsx}'], rules: { 'no-restricted-syntax': ['error', ...BUILD_MODE_SELECTORS] } },
  {
    files: ['packages/**/*.ts', `${SERVER}/features/**/*.ts`],
    rules: { 'no-restricted-syntax': ['error', ...BUILD_MODE_SELECTORS, ...SYSTEM_TIME_SELECTORS] },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: ['node:*', 'react-native*', 'expo*'] },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['toSorted', 'formatRange', 'groupBy'].map((property) => ({
          property,
          message: 'Not every Hermes version implements it.',
        })),
        {
          object: 'crypto',
          property: 'randomUUID',
          message: 'Hermes does not implement it; use expo-crypto.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/phone/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon by path; the index adds 240 KB.',
        },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Alert does nothing in a browser; use Dialog.',
        },
        { name: 'date-fns', message: 'Import each function by path; Metro does not remove unused exports.' },
      ],
    },
  },
);
