const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const zones = require('./eslint.layers');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

// Metro keeps every export of a barrel, and these two would add megabytes.
const BARRELS = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the one file that you need.',
}));

const EXPORT_ALL = {
  selector: 'ExportAllDeclaration[exportKind="value"]',
  message: 'Name each export: Metro then evaluates a module only when it is used.',
};

module.exports = [
  { ignores: ['.local/', 'build/', '**/lib/', 'android/', 'ios/', 'coverage/'] },
  ...reactNative,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            'parent',
            ['sibling', 'index'],
            'type',
          ],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@duocmua/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin', 'type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': ['error', EXPORT_ALL],
      // Navigators and lists take render functions as props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['*.js', '{.ci,deploy,dev,functions,test}/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/browser/**', 'test/**'], languageOptions: { globals: globals.browser } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/{app,components,features,hooks,navigation}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Go through @/api.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        EXPORT_ALL,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name="fontFamily"] > Literal',
          message: 'Take fonts from the theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]{3}/i]',
          message: 'Take text from the translations.',
        },
      ],
    },
  },
];
