import {readdirSync} from 'node:fs';

import {defineConfig} from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'].map(name => `./src/${name}`);

// A directory imports only from earlier levels. docs/architecture.md shows both orders.
const FEATURE_LEVELS = [
  ['localisation'],
  ['core'],
  ['appLock', 'documents', 'legal', 'links', 'profiles', 'reminderSetup', 'sharing', 'sources'],
  ['news', 'pharmacies', 'products', 'vaccinations'],
  ['medications', 'scanner'],
  ['cabinet', 'diaries', 'medicationPlans', 'prescriptions'],
  ['diaryImport', 'pillBox'],
  ['navigation'],
  ['health', 'reminders', 'reports'],
  ['backup', 'dataDeletion'],
];

const SERVER_LEVELS = [
  ['database', 'geography', 'html'],
  ['http'],
  ['health', 'sources'],
  ['imports'],
  ['doping', 'localities', 'media', 'substances'],
  ['news', 'pharmacies', 'products', 'vaccines'],
  ['duties', 'shortages'],
  ['overpass'],
  ['commands'],
];

const listLevelZones = (parentDirectory, levels) =>
  readdirSync(new URL(parentDirectory, import.meta.url), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .flatMap(({name}) => {
      const levelIndex = levels.findIndex(level => level.includes(name));
      if (levelIndex < 0) {
        throw new Error(`${parentDirectory}/${name} must have a level in eslint.config.mjs`);
      }
      return levels
        .slice(levelIndex)
        .flat()
        .filter(otherName => otherName !== name)
        .map(otherName => ({
          target: `${parentDirectory}/${name}`,
          from: `${parentDirectory}/${otherName}`,
        }));
    });

const ICON_IMPORT_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by path; the root import bundles all of them.',
};

const SYNTAX_RESTRICTIONS = [
  {
    selector:
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
    message: 'Read the time from dependencies.clock.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a token from src/shared/theme.',
  },
];

const FEATURE_HOOK_MESSAGE = 'Call a named hook from src/features.';

const importZones = [
  ...listLevelZones('./src/features', FEATURE_LEVELS),
  ...listLevelZones('./server/src', SERVER_LEVELS),
  ...LAYERS.map((target, index) => ({target, from: [...LAYERS.slice(0, index), './src/native']})),
  {
    target: './src/widgets/**/!(*Step).tsx',
    from: ['./src/shared/ui/layout/Screen.tsx', './src/shared/ui/layout/ScrollScreen.tsx'],
    message: 'A component that renders a whole route belongs in src/screens.',
  },
  {target: './src/native', from: LAYERS.slice(0, -1)},
  {target: ['./src', './index.js'], from: ['./server', './dev', './test']},
  {target: './server', from: ['./src', './dev', './test']},
  {target: './contract', from: ['./src', './server', './dev', './test']},
];

export default defineConfig(
  {ignores: ['android', 'ios', '.cache', 'build']},
  typescript.configs.recommended,
  {
    plugins: {import: importPlugin, 'import-sort': importSort, 'react-hooks': reactHooks},
    settings: {
      'import/resolver': {typescript: true},
      'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', {zones: importZones}],
      'import-sort/imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './server/tsconfig.json', './dev/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {files: ['**/*.js', 'test/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['src/**'],
    ignores: ['src/native/**', 'src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS],
      'no-restricted-imports': ['error', {paths: [ICON_IMPORT_RESTRICTION]}],
    },
  },
  {
    files: ['src/screens/**', 'src/widgets/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_RESTRICTIONS,
        {selector: "Identifier[name='database']", message: FEATURE_HOOK_MESSAGE},
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [ICON_IMPORT_RESTRICTION],
          patterns: [
            {
              group: [
                '@tanstack/react-query',
                '**/usePersonal*',
                '**/useRemoteQuery',
                '**/useFormMutation',
              ],
              allowTypeImports: true,
              message: FEATURE_HOOK_MESSAGE,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'contract/**'],
    rules: {
      // Hermes and React Native lack these or implement them partially.
      'no-restricted-globals': [
        'error',
        'TextDecoder',
        'URL',
        'Buffer',
        'crypto',
        'structuredClone',
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
        {property: 'toSorted'},
      ],
    },
  },
);
