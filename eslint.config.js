const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const LAYERS = ['domain', 'navigation', 'device', 'data', 'ui', 'components', 'features', 'root'];

const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  navigation: [],
  device: ['domain'],
  data: ['domain', 'device'],
  ui: ['domain', 'device'],
  components: ['domain', 'device', 'data', 'ui'],
  features: ['domain', 'navigation', 'device', 'data', 'ui', 'components'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)).map(
    (other) => `src/${other}`,
  ),
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature reaches another feature by route name only.',
}));

const entryZones = [
  {
    target: LAYERS.filter((layer) => layer !== 'device').map((layer) => `src/${layer}`),
    from: 'src/device/expo',
    message: 'Only index.tsx imports the Expo adapters.',
  },
  { target: ['src', 'index.tsx'], from: ['preview', 'test', 'e2e', 'bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

const restrictedImportPaths = [
  ...['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import a single module: the package root adds the whole package to the bundle.',
  })),
  { name: 'expo/fetch', message: 'The app makes no network calls.' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.profile.tsx'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    rules: {
      // TypeScript reports the same errors, and these rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{src,plugins,preview,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({
              name,
              message: 'The app makes no network calls.',
            })),
            ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: 'The app makes no network calls.' }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedImportPaths, patterns: [{ regex: '^@?(react|expo|tinybase)' }] },
      ],
    },
  },
]);
