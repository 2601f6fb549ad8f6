const APP = ['./src', './App.tsx', './index.js'];
const TOOLING = [
  './dev',
  './bench',
  './scripts',
  './e2e',
  './__tests__',
  './server/test',
];

// Each layer of the app may import only those after it.
const LAYERS = ['screens', 'components', 'stores', 'services', 'types'].map(
  layer => `./src/${layer}`,
);

const zones = [
  {
    target: [...APP, './contract', './server/src'],
    from: TOOLING,
    message: 'Nothing that ships imports tooling or stand-ins.',
  },
  {
    target: APP,
    from: './server',
    message: 'App and server share only the contract.',
  },
  {
    target: './server/src',
    from: APP,
    message: 'App and server share only the contract.',
  },
  {
    target: './contract',
    from: [...APP, './server'],
    message: 'The contract stands alone.',
  },
  {
    target: [
      ...LAYERS,
      './src/navigation',
      './src/i18n',
      './src/theme',
      './App.tsx',
    ],
    from: './src/native',
    message: 'Only an entry point imports the native adapters.',
  },
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: ['./src/navigation', ...LAYERS.slice(0, index + 1)],
    message:
      'Imports run one way: screens, components, stores, services, ports.',
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['@typescript-eslint', 'import'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  env: {es2022: true, node: true},
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/ban-ts-comment': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
  ],
};
