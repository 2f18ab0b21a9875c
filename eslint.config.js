import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const HERMES = 'Hermes lacks this or gets it wrong, and tests on Node will not notice.';
const MISSING_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'formatToParts',
  'absoluteFillObject',
];
const MISSING_STATICS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Iterator: ['from'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'],
};

const forbid = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports run one way.' }] }],
});

// Each folder of the app may import those after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'api', 'utils'];
const appLayers = APP_LAYERS.slice(1).map((layer, above) => ({
  files: [`mobile/${layer}/**`],
  rules: forbid(
    '**/server/**',
    ...APP_LAYERS.slice(0, above + 1).map((name) => `../**/${name}/**`),
    ...(layer === 'components' ? ['../**/api/**'] : []),
  ),
}));

export default [
  { ignores: ['**/dist/', '**/.expo/', '.data*/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: imports },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['*.js', '{server,scripts,bench,e2e,bin}/**', '*/tests/**', '*/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{mobile,console}/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.browser, process: 'readonly', require: 'readonly' } },
    plugins: { react, 'react-hooks': hooks },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react/no-danger': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['{e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{mobile,rules}/**/*.js'],
    ignores: ['*/tests/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES })),
        ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[object.callee.object.name!="Object"][property.name!="next"]',
          message: `Iterator helpers: ${HERMES}`,
        },
      ],
    },
  },
  { files: ['rules/*.js'], rules: forbid('node:*', 'react*', '../*') },
  {
    files: ['server/*/**/*.js'],
    ignores: ['server/{sandbox,tests}/**'],
    rules: forbid('**/sandbox/**', '**/mobile/**', '**/console/**'),
  },
  { files: ['console/src/**'], rules: forbid('**/server/**', '../../mobile/**') },
  ...appLayers,
];
