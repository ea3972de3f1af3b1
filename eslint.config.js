import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['packages/*/src/**/*.ts', 'apps/*/src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const coreByName = { group: ['**/packages/**', '@mill/core/*'], message: 'Import core as @mill/core.' };

// Hermes, the phone's engine, lacks these, and the browser tests would not notice.
const notOnPhones = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced', 'toLocaleString'].map((property) => ({ property })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
  ],
};

const wordsFollowTheLanguage = {
  'no-restricted-syntax': [
    'error',
    {
      selector: 'CallExpression[callee.name="t"]:not(:function *)',
      message: 'A word that is read when the module loads stays in the first language. Call t inside a function.',
    },
    {
      selector: 'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(label|title|placeholder|aria-label)$/] > Literal',
      message: 'Put the words in the catalogue.',
    },
  ],
};

const lightElements = {
  regex: '^react-native$',
  importNames: ['View', 'Text', 'Pressable'],
  message: 'Use native/elements, which is lighter in a browser.',
};

const APP = 'apps/mobile/src';

/** The app's folders, lowest first. Each imports only from those before it, and no feature imports another. */
const APP_LAYERS = [
  'native',
  'api',
  'i18n',
  'design',
  'components',
  'data',
  'session',
  'navigation',
  'shared',
  'features',
  'shell',
];

const namesIn = (folder) => readdirSync(new URL(folder, import.meta.url)).filter((name) => !name.startsWith('.'));

// Anything left off the list would escape the rule.
const unlisted = namesIn(APP).filter((name) => !APP_LAYERS.includes(name));
if (unlisted.length > 0) throw new Error(`Give ${unlisted.join(', ')} a place in APP_LAYERS, in eslint.config.js.`);

/** The import rules of one folder of the app. `forbidden` names the folders that it must not reach. */
const appFolder = (folder, forbidden, message) => ({
  files: [`${APP}/${folder}/**`],
  ignores: TESTS,
  rules: forbidImports(
    coreByName,
    { group: ['node:*', '**/server/**', '@mill/server'], message: 'Apps share code through core.' },
    ...(folder === 'native' ? [] : [lightElements]),
    ...forbidden.map((name) => ({ regex: `^(\\.\\./)+(src/)?${name}(/|$)`, caseSensitive: true, message })),
  ),
});

const layersAbove = (layer) => APP_LAYERS.slice(APP_LAYERS.indexOf(layer) + 1);

const layerRules = APP_LAYERS.map((layer) =>
  appFolder(layer, layersAbove(layer), `${layer}/ imports only from the folders before it in APP_LAYERS.`),
);

const features = namesIn(`${APP}/features`);

const featureRules = features.map((feature) =>
  appFolder(
    `features/${feature}`,
    [...layersAbove('features'), 'features', ...features.filter((other) => other !== feature)],
    'A feature imports neither another feature nor the shell. Move what they both need to shared/.',
  ),
);

export default defineConfig(
  { ignores: ['dist', '**/.expo', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      ...notOnPhones,
      ...forbidImports({
        group: ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@mill/*', '**/apps/**'],
        message: 'Core runs everywhere: no React, no Expo, no Node and no app.',
      }),
    },
  },
  {
    files: ['apps/server/src/**'],
    ignores: TESTS,
    rules: forbidImports(coreByName, {
      group: ['**/mobile/**', '@mill/mobile'],
      message: 'Apps share code through core.',
    }),
  },
  {
    files: [`${APP}/**`],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    // `todo` finds syntax that the React Compiler cannot take yet. It would skip the whole component, and say nothing.
    rules: { ...notOnPhones, ...wordsFollowTheLanguage, 'react-hooks/todo': 'error' },
  },
  layerRules,
  featureRules,
);
