const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const devImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import dev/ or test/.',
};
const deviceImports = {
  group: ['**/device/**'],
  message: 'Only index.js imports device adapters.',
};
const reactImports = {
  regex:
    '^(react|react-native|@tanstack/react-query|zustand)$|/(screens|components|hooks|context|navigation)/',
  message: 'This module runs in a headless task, so it must not depend on React.',
};
const dataImports = {
  regex: '^axios$|/(storage|sync|session)/|/services/(?!apiConstraints)',
  message: 'Screens and components get their data through hooks.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: ['**/*.test.js', ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'playwright-report/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: 'On a phone, NativeWind drops a function `style` on Pressable.',
        },
      ],
    },
  },
  restrictImports(['index.js', 'src/device/**', 'backoffice/src/**'], [devImports]),
  restrictImports(['App.js', 'src/**'], [devImports, deviceImports], ['src/device/**']),
  restrictImports(
    ['src/{session,sync,tracking,services,storage}/**', 'src/createServices.js'],
    [devImports, deviceImports, reactImports],
  ),
  restrictImports(['src/{screens,components}/**'], [devImports, deviceImports, dataImports]),
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
]);
