import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const tests = ['**/tests/**', 'e2e/**'];

const wholePackages = [
  { name: 'lodash', message: 'Import by subpath, such as lodash/sumBy.js: the root adds the whole package.' },
  { name: '@expo/vector-icons', message: 'Use the Icon part: the root adds every icon font.' },
];

/** Imports run one way: screens, components, hooks, then api and offline, then core. */
function mayNotImport(files, group) {
  const patterns = [{ group, message: 'Imports run one way: see docs/architecture.md.', allowTypeImports: false }];
  return { files, rules: { 'no-restricted-imports': ['error', { paths: wholePackages, patterns }] } };
}

const screens = ['**/app/**'];
const server = ['@hoops/backend', '@hoops/backend/*', '**/backend/**'];

export default defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'data/**', 'data-demo/**', 'test-results/**'] },
  expo,
  {
    // TypeScript already checks these, and the plugin parses every dependency to do it.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['frontend/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['e2e/**', 'backend/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  mayNotImport(['core/src/**'], ['react*', 'expo*', 'node:*', '**/frontend/**', ...server]),
  mayNotImport(['frontend/app/**'], ['@/api/*', '@/offline/*', ...server]),
  mayNotImport(['frontend/src/components/**'], ['@/api/*', '@/offline/*', ...screens, ...server]),
  mayNotImport(['frontend/src/hooks/**'], ['@/components/*', ...screens, ...server]),
  mayNotImport(
    ['frontend/src/api/**', 'frontend/src/offline/**'],
    ['@/components/*', '@/hooks/*', ...screens, ...server],
  ),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[object.name='Math'][property.name='random']", message: 'Take a seed.' },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as an argument.',
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Take the time as an argument.' },
      ],
    },
  },
]);
