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
