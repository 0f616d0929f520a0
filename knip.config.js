/** @type {import('knip').KnipConfig} */
module.exports = {
  // The Firebase CLI is a prerequisite on PATH, not a dependency.
  ignoreBinaries: ['firebase'],
  workspaces: {
    '.': {
      entry: [
        'dev/scripts/*.ts',
        'dev/scripts/screenshots/scenes/*.ts',
        '{dev,test}/**/*.test.{ts,tsx}',
      ],
      project: ['dev/*.ts', 'dev/scripts/**', 'test/**'],
    },
    'apps/functions': { entry: ['src/index.ts', '**/*.test.ts'], includeEntryExports: true },
    'apps/mobile': {
      entry: ['app.config.ts', 'plugins/*.js', '**/*.{ios,android}.tsx', '**/*.test.{ts,tsx}'],
      // app.config.ts throws without a deployment's settings, so knip reads the static part.
      expo: { config: ['app.json'] },
    },
    'packages/domain': { entry: ['**/*.test.ts'], includeEntryExports: true },
    'dev/functions': { entry: ['src/index.ts', '**/*.test.ts'] },
    'dev/mobile': {},
  },
};
