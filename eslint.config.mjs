import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PHONE_SOURCE = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'];

const CORE_LAYERS = ['domain', 'ports', 'services'];
const STATE_LAYERS = [...CORE_LAYERS, 'theme', 'i18n', 'store'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  ports: ['domain'],
  services: ['domain', 'ports'],
  database: ['domain', 'ports'],
  adapters: ['domain', 'ports'],
  theme: [],
  i18n: ['domain'],
  store: CORE_LAYERS,
  context: STATE_LAYERS,
  components: [...STATE_LAYERS, 'context'],
  screens: [...STATE_LAYERS, 'context', 'components'],
  navigation: [...STATE_LAYERS, 'context', 'components', 'screens'],
};

const NATIVE_IO_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-mail',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-zip-archive',
    'uuid',
  ],
  message: 'Only src/adapters imports a native I/O library.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-*', '@react-*/*', '@rneui/*'],
  message: 'This layer is independent of React.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const MISSING_HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
  // React Native's AbortSignal polyfill has only `aborted` and the abort event.
  {property: 'throwIfAborted'},
];
const NETWORK_GLOBALS = ['EventSource', 'WebSocket', 'XMLHttpRequest', 'fetch'];

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: PHONE_SOURCE,
    rules: {
      'no-console': 'error',
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.js', './App.tsx', './src'],
              from: ['./dev', './test'],
            },
            {target: './App.tsx', from: ['./src/adapters', './src/database']},
            ...Object.entries(ALLOWED_LAYER_IMPORTS).map(
              ([layer, allowedLayers]) => ({
                target: `./src/${layer}`,
                from: './src',
                except: [layer, ...allowedLayers].map(name => `./${name}`),
              }),
            ),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...NETWORK_GLOBALS.map(name => ({
          name,
          message: 'The app makes no network call.',
        })),
        {name: '__DEV__', message: 'Development code belongs in dev/.'},
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(api => ({
          ...api,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: PHONE_SOURCE,
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': ['error', {patterns: [NATIVE_IO_LIBRARIES]}],
    },
  },
  {
    files: ['src/{domain,ports,services,database}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [NATIVE_IO_LIBRARIES, REACT_LIBRARIES]},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/{components,context,navigation,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color token from src/theme.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Text that users see goes through react-i18next.',
        },
      ],
    },
  },
  {
    files: ['*.config.{js,mjs}', 'test/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
