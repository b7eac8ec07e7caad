import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { bannedImports, engineRules, nativeRules, screenRules, wrappers } from './android.js';
import { importDirection } from './import-direction.js';
import { layers } from './layers.js';

const TESTS = ['test/**', 'apps/mobile/test/**', '**/*.spec.{ts,tsx}'];
const TOOL_SETTINGS = ['**/{app,drizzle,jest,metro,vitest}.config.*'];
const APP_SOURCE = ['apps/mobile/{app,src}/**', 'dev/app/**'];
const ON_THE_PHONE = ['packages/shared/src/**', ...APP_SOURCE];
const ROOT = resolve(import.meta.dirname, '../..');

const developmentOnly = {
  group: ['@turnabout/dev', '@turnabout/test', '@turnabout/bench'],
  message: 'A release runs without it. Define an interface, and let a setting name the module.',
};
const restrictImports = (paths = []) => ({
  'no-restricted-imports': ['error', { paths, patterns: [developmentOnly] }],
});

export const config = defineConfig(
  globalIgnores(['**/{dist,.cache,.data,.expo,coverage,scratch}/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  { ignores: [...APP_SOURCE, 'dev/page/**'], languageOptions: { globals: globals.node } },
  { files: ['dev/page/**'], languageOptions: { globals: globals.browser } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: APP_SOURCE,
    extends: [expo],
    settings: { react: { version: '19.2' } },
    // The type check finds all of these, without parsing every library a second time.
    rules: Object.fromEntries(
      [
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_SETTINGS],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: ROOT,
      },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowBoolean: false, allowNullish: false, allowRegExp: false },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Nest types its plain options through a class that it does not export.
    files: ['apps/api/src/create-app.ts'],
    rules: { '@typescript-eslint/no-unsafe-class-instance-assignment': 'off' },
  },
  {
    files: TESTS,
    rules: {
      // Vitest reads a fixture's needs from its parameter pattern, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // Jest's mock factories cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-properties': [
        'error',
        ...['describe', 'it', 'test'].map((object) => ({ object, property: 'only' })),
      ],
    },
  },
  {
    files: ['apps/mobile/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name="expect"] > AwaitExpression > CallExpression:matches([callee.name=/^find/], [callee.property.name=/^findBy/])',
          message:
            'The element can unmount between the query and the assertion. Use waitFor(() => expect(screen.getBy…)).',
        },
      ],
    },
  },
  {
    files: ['{apps,packages}/**'],
    ignores: TESTS,
    plugins: { turnabout: { rules: { 'import-direction': importDirection } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'turnabout/import-direction': ['error', ...layers],
      ...restrictImports(),
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    // Expo's config has taken the plugin's usual name.
    plugins: { imports },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
      'import/resolver': {
        [createRequire(import.meta.url).resolve('eslint-import-resolver-typescript')]: {
          project: resolve(ROOT, 'apps/mobile/tsconfig.json'),
        },
      },
    },
    rules: { 'imports/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['apps/api/src/**'],
    ignores: [...TESTS, 'apps/api/src/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Ask the injected Clock. For a timeout or a flood limit, use performance.now().',
        },
        {
          selector:
            'TemplateElement[value.raw=/\\b(now\\(\\)|current_(date|timestamp))/i], Identifier[name="defaultNow"]',
          message: "Pass the injected Clock's time to the query.",
        },
        {
          selector: 'CallExpression[callee.name="forwardRef"]',
          message: 'Work that spans two features belongs in a module above both.',
        },
      ],
    },
  },
  { files: ON_THE_PHONE, ignores: TESTS, rules: engineRules },
  { files: ON_THE_PHONE, ignores: [...TESTS, '**/*.web.{ts,tsx}'], rules: nativeRules },
  { files: APP_SOURCE, rules: { ...screenRules, ...restrictImports(bannedImports()) } },
  ...Object.entries(wrappers).map(([ban, file]) => ({
    files: [file],
    rules: restrictImports(bannedImports(ban)),
  })),
);
