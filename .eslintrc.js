module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  env: {es2022: true, node: true},
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    '@typescript-eslint/no-explicit-any': 'error',
  },
  plugins: ['@typescript-eslint'],
};
