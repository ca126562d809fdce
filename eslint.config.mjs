import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_SOURCE = ['app/src/**/*.{ts,tsx}', 'app/index.ts'];
const TYPED_SOURCE = [...APP_SOURCE, '{backend,contract}/src/**/*.ts', 'dev/**/*.{ts,tsx}'];

/** Imports run one way: test and bench → dev → app and backend → contract. */
function forbidWorkspaces(...names) {
  return {
    regex: `^(@solapa/|(\\.\\./)+)(${[...names, 'test', 'bench'].join('|')})(/|$)`,
    message: 'This import runs against the direction dev → app, backend → contract.',
  };
}

const NODE_MODULES = { regex: '^node:', message: 'This code runs on phones.' };
const APP_IMPORTS = {
  patterns: [forbidWorkspaces('dev', 'backend'), NODE_MODULES],
  paths: ['lucide-react-native', 'date-fns'].map(name => ({
    name,
    message: 'Import the single module.',
  })),
};

function restrictImports(files, options) {
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'app/android', 'app/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TYPED_SOURCE,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error', eqeqeq: 'error' },
  },
  { files: [...APP_SOURCE, 'dev/app/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  // Jest's mock factories can load modules only with `require`.
  { files: ['app/test/**', 'app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  restrictImports(['contract/src/**'], {
    patterns: [forbidWorkspaces('dev', 'app', 'backend'), NODE_MODULES],
  }),
  restrictImports(['backend/src/**'], { patterns: [forbidWorkspaces('dev', 'app')] }),
  restrictImports(['dev/**/*.{ts,tsx}'], { patterns: [forbidWorkspaces()] }),
  restrictImports(APP_SOURCE, APP_IMPORTS),
  restrictImports(['app/src/screens/**'], {
    ...APP_IMPORTS,
    paths: [
      ...APP_IMPORTS.paths,
      {
        name: 'react-native',
        importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TouchableOpacity'],
        message: 'Screens are built from components/ui.',
      },
    ],
  }),

  {
    files: [...APP_SOURCE, 'contract/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'crypto',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['app/src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token.',
        },
      ],
    },
  },
);
