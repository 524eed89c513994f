const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '@test/**'],
  message: 'Production code must not import from dev/ or test/.',
};
const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/api/ imports the Firebase SDK.' };
const FRAMEWORKS = {
  regex: '^(@?react|@?expo|zustand)',
  message: 'src/domain/ is pure TypeScript.',
};
const PACKAGE_INDEXES = {
  regex: '^(lodash|date-fns|lucide-react-native|react-native-heroicons/\\w+)$',
  message: 'Metro bundles the whole index. Import the single module.',
};

/** Source directories from the top layer down. A layer imports only the layers below it. */
const LAYERS = [
  ['screens', 'navigation', 'components', 'hooks'],
  ['store'],
  ['sync'],
  ['api', 'storage', 'device'],
  ['domain'],
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, PACKAGE_INDEXES, ...patterns] }],
    },
  };
}

const layerRules = LAYERS.slice(1).flatMap((directories, index) => {
  const upperLayers = {
    regex: `^@/(${LAYERS.slice(0, index + 1)
      .flat()
      .join('|')})/`,
    message: 'Imports go one way: screens, store, sync, api and storage, domain.',
  };
  const packagesByDirectory = { api: [], domain: [FIREBASE, FRAMEWORKS] };
  return directories.map((directory) =>
    restrictImports(
      [`src/${directory}/**`],
      [upperLayers, ...(packagesByDirectory[directory] ?? [FIREBASE])],
    ),
  );
});

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on both platforms.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/', 'android/', 'ios/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // tsc checks these, and the import plugin re-parses every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  restrictImports(['src/**', 'functions/src/**', 'index.ts'], [FIREBASE]),
  layerRules,
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', '.*[mM]essage', '.*[hH]int', 'placeholder'],
          },
          callees: { exclude: ['.*'] },
          words: { exclude: ['[^A-Za-z\\u0900-\\u0A7F]+'] },
        },
      ],
    },
  },
]);
