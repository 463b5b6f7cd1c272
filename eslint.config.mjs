import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const banDirectories = (names, message) => ({ regex: `^[./]+/(${names.join('|')})/`, message });

const HEAVY_PACKAGE_ROOTS = {
  regex: '^(zod|date-fns|date-fns/locale|@expo/vector-icons(/[A-Z].*)?|libphonenumber-js|geolib)$',
  caseSensitive: true,
  message: 'Import the subpath (zod/v3, date-fns/addDays): the package root inflates the bundle.',
};
const HEAVY_PAPER_EXPORTS = {
  regex: '^react-native-paper$',
  allowImportNames: ['DefaultTheme', 'Modal', 'Switch', 'ThemeProvider'],
  message: 'Most other exports bundle the whole icon font. Check with "npm run bench -- android".',
};
const DEVELOPMENT_CODE = banDirectories(
  ['dev', 'test', 'bench', 'scripts'],
  'Production code receives stand-ins from its entry point.',
);
const FIREBASE = { regex: '^@?firebase', message: 'Only src/services imports Firebase.' };
const SERVER_CODE = banDirectories(['functions'], 'The app and the server share only the domain.');
const APP_CODE = banDirectories(['src'], 'The app and the server share only the domain.');

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [HEAVY_PACKAGE_ROOTS, HEAVY_PAPER_EXPORTS, DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, bannedLayers) {
  const direction = 'Imports go one way: navigation, screens, hooks, redux, services.';
  return restrictImports(
    [`src/${layer}/**`],
    [
      SERVER_CODE,
      banDirectories(bannedLayers, direction),
      ...(layer === 'services' ? [] : [FIREBASE]),
    ],
  );
}

export default defineConfig(
  globalIgnores(['**/lib', '**/dist', '**/.expo', '.local', '**/*.generated.*']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{js,cjs}', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,domain,functions,dev,scripts,bench}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev/app}/**/*.{ts,tsx}', 'App.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['App.tsx', 'index.ts'], [SERVER_CODE, FIREBASE]),
  restrictImports(['functions/src/**'], [APP_CODE]),
  restrictImports(
    ['domain/**'],
    [
      banDirectories(['src', 'functions'], 'The domain imports neither side.'),
      { regex: '^(node:|@?firebase|react|expo)', message: 'The domain does no I/O.' },
    ],
  ),
  restrictLayer('navigation', ['services']),
  restrictLayer('screens', ['navigation']),
  restrictLayer('hooks', ['navigation', 'screens']),
  restrictLayer('redux', ['navigation', 'screens', 'components', 'hooks']),
  restrictLayer('services', ['navigation', 'screens', 'components', 'hooks', 'redux']),
  restrictLayer('components', ['navigation', 'screens', 'redux', 'services']),
  restrictLayer('{constants,locales,types,utils}', ['navigation', 'screens', 'hooks', 'redux']),
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain never reads the clock: take nowMs as a parameter.',
        },
      ],
    },
  },
);
