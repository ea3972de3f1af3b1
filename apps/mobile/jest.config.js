const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  // As the preset has it, but with the React Compiler, which Metro turns on from app.json.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  setupFiles: ['<rootDir>/test/standIns.ts'],
  // These ship as ES modules, which Jest must compile as Metro does.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@streamparser|uuid))',
  ],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000, verbose: true, forceExit: true };
