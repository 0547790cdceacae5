import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const workspace = (name) => ({
  regex: `^(@preflight/${name}|(\\.\\./)+${name}/src)`,
  message: 'The server and the app import core, and nothing else crosses workspaces.',
});
const phoneOnlyLibraries = {
  regex:
    '^(@dr\\.pogodin|@iternio|@notifee|@react-native-community/datetimepicker|@react-native-documents|@react-native-firebase|@sayem314|react-native-(background-fetch|config|geolocation-service|html-to-pdf|iap|keychain|maps|share|view-shot))',
  message: 'Phone-only libraries belong in src/platform, beside a web twin.',
};
const pureCore = {
  regex: '^(node:|react)',
  message: 'core is pure, and runs on both Hermes and Node.',
};

/** The folders of core/src. Each imports only those above it. */
const CORE_LAYERS = [
  'lists',
  'time',
  'geo',
  'sun',
  'units',
  'input',
  'authorities',
  'airports',
  'api',
  'offers',
  'checklists',
  'endorsements',
  'loading',
  'logbook',
  'currency',
  'reports',
  'advisories',
  'notams',
  'tfrs',
  'airspace',
  'pasted',
  'sources',
  'verdict',
  'planning',
  'briefing',
  'export',
  'narration',
  'history',
  'alerts',
];
const unlisted = readdirSync(new URL('core/src', import.meta.url)).filter(
  (name) => !name.startsWith('.') && !CORE_LAYERS.includes(name)
);
if (unlisted.length > 0) throw new Error(`Add to CORE_LAYERS in eslint.config.js: ${unlisted}`);

const coreLayers = CORE_LAYERS.flatMap((layer, index) =>
  // A folder may have the name of another's file, so each depth has its own way up.
  ['*', '*/*', '*/*/*'].map((files, depth) => ({
    files: [`core/src/${layer}/${files}.ts`],
    rules: forbidImports(workspace('server'), workspace('app'), pureCore, {
      regex: `^(\\.\\./){${depth + 1}}(${CORE_LAYERS.slice(index).join('|')})(/|$)`,
      message: `${layer} imports only the folders above it in CORE_LAYERS.`,
    }),
  }))
);
const noClock = 'core has no clock: take `now` as an argument.';

export default typescript.config(
  { ignores: ['**/dist', 'app/ios', 'app/android', 'app/vendor', '.data'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports(workspace('server'), workspace('app'), pureCore),
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: noClock }],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: noClock },
      ],
    },
  },
  coreLayers,
  { files: ['server/src/**'], rules: forbidImports(workspace('app')) },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [workspace('server'), phoneOnlyLibraries],
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'Alert'],
              message: 'Use Txt, which follows the text scale, and useConfirm.',
            },
          ],
        },
      ],
    },
  },
  { files: ['app/src/platform/**'], rules: forbidImports(workspace('server')) },
  {
    files: ['app/*.js', 'app/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['app/e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } }
);
