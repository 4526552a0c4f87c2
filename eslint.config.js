const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/jest/**'];

// Imports point one way: each layer may import only the layers after it.
const LAYERS = [['app'], ['screens'], ['components', 'hooks'], ['store'], ['lib'], ['services']];

const ENTRY_POINT_ONLY = {
  group: ['**/dev/**', '@/services/device/*'],
  message: 'Only an entry point imports service implementations.',
};
const REACT_AND_NATIVE = {
  regex: '^(@?react|@?expo|node:)',
  message: 'lib/ runs on the phone, in browsers and on Node: use a service.',
};

function restrictLayerImports(directories, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    ENTRY_POINT_ONLY,
    ...upperLayers.map((layer) => ({
      group: [`@/${layer}/*`],
      message: `${directories.join(' and ')} must not import ${layer}.`,
    })),
    ...(directories.includes('lib') ? [REACT_AND_NATIVE] : []),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', '**/.expo', 'dev/public']),
  expoConfig,
  { languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  ...LAYERS.map(restrictLayerImports),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not have the v flag.' },
      ],
    },
  },
]);
