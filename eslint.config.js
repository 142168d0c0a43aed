const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];
const FEATURES = readdirSync(`${__dirname}/src/features`);

const UI_LAYERS = ['app', 'src/shell', 'src/features', 'src/shared', 'src/design', 'src/i18n'];
const DEVICE_LAYERS = ['src/storage', 'src/api', 'src/imaging', 'src/services'];

/** Each target may not import from the directories beside it. */
const IMPORT_ZONES = [
  { target: ['index.ts', 'app', 'src', 'engine'], from: ['dev', 'bench', 'e2e'] },
  { target: ['index.ts', 'app', 'src'], from: 'engine' },
  { target: ['engine', 'src/domain'], from: [...UI_LAYERS, 'src/workflows', ...DEVICE_LAYERS] },
  { target: DEVICE_LAYERS, from: [...UI_LAYERS, 'src/workflows'] },
  { target: 'src/workflows', from: UI_LAYERS },
  { target: ['src/design', 'src/i18n'], from: ['src/shared', 'src/workflows', ...DEVICE_LAYERS] },
  { target: ['src/shared', 'src/design'], from: ['src/features', 'src/shell'] },
  ...FEATURES.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`],
  })),
];

const PHONE_RESTRICTIONS = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|toBase64|fromBase64|withResolvers|throwIfAborted)$/]',
    message: 'Hermes or React Native lacks this method.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|DisplayNames|ListFormat|RelativeTimeFormat|Locale)$/]',
    message: 'Hermes lacks this Intl class.',
  },
  {
    selector: 'MemberExpression[object.name="AbortSignal"]',
    message: 'React Native lacks the static methods of AbortSignal.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
    message: 'TextDecoder on the phone decodes only UTF-8.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Stand-ins come from a dev entry.',
  },
];

const STYLE_RESTRICTIONS = [
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
    message: 'Use start and end.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a color from src/design/colors.ts.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      'assets/generated',
      '**/dist',
      'output',
      'ios',
      'android',
      'server',
      '**/.expo',
      'src/api/generated',
    ],
  },
  expoConfig,
  {
    // The type checker finds these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/testing/jestSetup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro bundles an asset through `require`.
      '@typescript-eslint/no-require-imports': 'off',
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'WebAssembly',
        'Worker',
        'Buffer',
        'document',
        'localStorage',
        '__DEV__',
      ],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, ...STYLE_RESTRICTIONS] },
  },
]);
