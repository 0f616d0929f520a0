module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,apps/functions,dev}/**/*.test.ts',
        '<rootDir>/test/{functions,rules,sync}/**/*.test.ts',
      ],
      transform: { '\\.ts$': '@swc/jest' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/$1' },
    },
  ],
};
