import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['mobile/**/*.{ts,tsx,js}', 'dev/preview/**/*.{ts,tsx}'];

const DEV_IMPORT = { regex: '(^|/)dev(/|$)', message: 'Production code must not import dev/.' };

const NATIVE_IMPORT = {
  regex:
    '^(expo-(audio|background-task|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|linking|location|network|notifications|print|secure-store|sharing|task-manager|video)|react-native-maps|@react-native-async-storage/.*|@react-native-community/.*)(/|$)',
  message: 'Import native modules in src/device/ and reach them through an adapter.',
};

const DEVICE_IMPORT = {
  regex: '^@/device(/|$)',
  allowTypeImports: true,
  message: 'Only the entry point may import an adapter implementation.',
};

// Each layer may import only the layers after it.
const APP_LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['lib', 'i18n', 'constants'],
];
const SERVER_LAYERS = [['routers', 'tasks'], ['services'], ['queries', 'providers'], ['core']];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, ...patterns] }] } };
}

function restrictLayers(root, layers, patterns) {
  return layers.map((directories, index) => {
    const earlierDirectories = layers.slice(0, index).flat();
    const layerPattern = {
      regex: `^(@/|(\\.\\./)+)(${earlierDirectories.join('|')})(/|$)`,
      message: 'A layer must not import the layers above it.',
    };
    return restrictImports(
      directories.map((directory) => `${root}/${directory}/**`),
      index === 0 ? patterns : [...patterns, layerPattern],
    );
  });
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'mobile/src/services/api/generated.ts']),
  {
    files: APP_FILES,
    extends: [expoConfig],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: APP_FILES,
    // TypeScript checks these, and much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/src/**', 'domain/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'EventSource', 'Iterator', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'Intl.RelativeTimeFormat',
          'Intl.PluralRules',
          'Intl.ListFormat',
          'Intl.Segmenter',
          'Intl.supportedValuesOf',
        ].map((name) => {
          const [object, property] = name.split('.');
          return { object, property, message: HERMES_MESSAGE };
        }),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(values|keys|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
          message: 'Hermes has no iterator helpers; copy the iterator into an array first.',
        },
      ],
    },
  },
  restrictImports(['mobile/index.ts', 'mobile/src/**', 'server/src/**'], []),
  restrictImports(
    ['domain/src/**'],
    [{ regex: '^(?!\\.|zod$|uuid$|date-fns)', message: 'The domain must stay free of I/O and frameworks.' }],
  ),
  restrictLayers('mobile/src', APP_LAYERS, [NATIVE_IMPORT, DEVICE_IMPORT]),
  restrictLayers('server/src', SERVER_LAYERS, []),
  restrictImports(
    ['server/src/routers/**'],
    [{ regex: '/queries/', message: 'A router calls a service, which owns the transaction.' }],
  ),
);
