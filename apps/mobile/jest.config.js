const babel = (platform, caller) => ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, ...caller } }];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  // As in Metro, the React Compiler takes our own code and leaves libraries alone. The first pattern that fits is used.
  transform: {
    '/node_modules/.+\\.[jt]sx?$': babel(platform),
    '\\.[jt]sx?$': babel(platform, { supportsReactCompiler: true }),
  },
  setupFiles: ['<rootDir>/test/standIns.ts'],
  // These ship as ES modules, which Jest must compile as Metro does.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@streamparser|uuid))',
  ],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000, verbose: true, forceExit: true };
