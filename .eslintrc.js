/** The diagram in docs/architecture.md: what each folder of `src` may import beside itself. */
const SHARED = ['types', 'rules', 'assets'];
const DISPLAY = [...SHARED, 'theme', 'i18n'];
const SCREEN = [...DISPLAY, 'components', 'store', 'navigation/types.ts'];
const LAYERS = {
  types: [],
  rules: SHARED,
  theme: SHARED,
  i18n: SHARED,
  device: SHARED,
  services: SHARED,
  store: [...SHARED, 'services'],
  components: DISPLAY,
  'screens/calendar': SCREEN,
  'screens/editor': SCREEN,
  'screens/jar': SCREEN,
  'screens/lock': SCREEN,
  'screens/settings': [...SCREEN, 'screens/lock'],
  navigation: [...SCREEN, 'screens'],
};

const REACT = [
  'react',
  'react-*',
  '@react-*/*',
  '@rneui/*',
  '@shopify/*',
  'styled-components',
];
const REDUX = ['@reduxjs/*', 'react-redux', 'redux*'];
const DEVICE = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  ...[
    'biometrics',
    'fs',
    'haptic-feedback',
    'localize',
    'quick-crypto',
    'sensors',
    'share',
  ].map(name => `react-native-${name}`),
];

const forbid = (files, group) => ({
  files,
  excludedFiles: '*.test.*',
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [{group, message: 'See docs/architecture.md.'}]},
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'build', 'test-results', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: '*.test.*',
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: Object.entries(LAYERS).map(([layer, allowed]) => ({
              target: `src/${layer}`,
              from: 'src',
              except: [...new Set([layer, ...allowed])],
              message: 'See docs/architecture.md.',
            })),
          },
        ],
      },
    },
    forbid(['src/{screens,navigation,store}/**'], DEVICE),
    forbid(['src/{components,theme,i18n}/**'], [...DEVICE, ...REDUX]),
    forbid(['src/device/**'], REDUX),
    forbid(['src/{rules,services}/**'], [...REACT, ...REDUX]),
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['jest/**', '__tests__/**', '*.test.*'],
      env: {jest: true, node: true, es2021: true},
    },
    {
      files: ['scripts/**', 'bench/**', 'e2e/**', 'bin/**', '*.mts'],
      env: {node: true, browser: true, es2021: true},
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
  ],
};
