const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');
const missing = require('./test/phone/missing-from-hermes.json');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer, and the layers that it may import. */
const LAYERS = {
  core: [],
  data: ['core'],
  platform: ['core'],
  ui: ['core', 'platform'],
  state: ['core', 'data', 'platform', 'ui'],
  features: ['core', 'data', 'platform', 'ui', 'state'],
  shell: ['core', 'data', 'platform', 'ui', 'state', 'features'],
};

const layerZones = Object.entries(LAYERS).flatMap(([layer, allowed]) =>
  Object.keys(LAYERS)
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => ({
      target: `src/${layer}`,
      from: `src/${other}`,
      message: `${layer} may not import ${other}.`,
    })),
);

const features = readdirSync(`${__dirname}/src/features`);
const featureZones = features.map((feature) => ({
  target: [
    'src/shell',
    ...features.filter((other) => other !== feature).map((other) => `src/features/${other}`),
  ],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Use another feature through its index.ts.',
}));

const REACT = { regex: '^(react|@react-|@tanstack)', message: 'This layer is plain TypeScript.' };
const SQL = { regex: '^drizzle-orm', message: 'Queries belong in src/data.' };
const DEVICE = {
  regex:
    '^(expo($|-(?!status-bar))|@kingstinct|@react-native-(documents|community)|react-native-(health|cloud|webview))',
  message: 'Device capabilities belong in src/platform.',
};
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const MISSING_FROM_HERMES = [
  ...missing.methods.map((property) => ({ property })),
  ...missing.intl.map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes, the engine on phones, lacks this.' }));
const STALE_ZONE = [
  'getHours',
  'getMinutes',
  'getDate',
  'getDay',
  'getMonth',
  'getFullYear',
  'getTimezoneOffset',
].map((property) => ({
  property,
  message: 'Date keeps the old zone after a flight. Use src/core/time.',
}));
const NOT_INJECTED = [
  { object: 'Date', property: 'now', message: 'Read the injected clock.' },
  { object: 'Math', property: 'random', message: 'Randomness is passed in.' },
];
/** What Hermes, React Native and Expo provide of the browser's and Node's globals, as far as the app needs. */
const ON_PHONES =
  /^((set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame|queueMicrotask|Text(En|De)coder|URL|URLSearchParams|Abort(Controller|Signal)|fetch|btoa|atob|structuredClone|performance|console|Intl|require)$/;
const NOT_ON_PHONES = [
  ...new Set([...Object.keys({ ...globals.browser, ...globals.node }), ...missing.globals]),
]
  .filter((name) => !ON_PHONES.test(name))
  .map((name) => ({ name, message: 'A phone lacks this. Put it in a .web file in src/platform.' }));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.tools', 'test-results', 'src/data/migrations'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      // The type checker covers these, far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // A valibot schema and its type may share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/platform/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, ...STALE_ZONE, ...NOT_INJECTED] },
  },
  {
    files: ['src/platform/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, ...STALE_ZONE] },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', { globals: NOT_ON_PHONES, checkGlobalObject: true }] },
  },
  forbidImports(['src/core/**'], REACT, SQL, DEVICE),
  forbidImports(['src/data/**'], REACT, DEVICE),
  forbidImports(['src/{ui,state,features,shell}/**'], SQL, DEVICE),
  {
    files: TESTS,
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
