const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  // Each server test file holds several of PostgreSQL's 100 default connections.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
      ],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev}/test/**/*.test.ts'],
      globalSetup: '<rootDir>/server/test/support/createTemplate.ts',
      globalTeardown: '<rootDir>/server/test/support/dropDatabases.ts',
    },
    {
      ...onNode,
      displayName: 'e2e',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
    },
  ],
};
