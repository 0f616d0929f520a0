import { requireProductionSources } from './production-sources';

const DOMAIN_PATH = '/packages/domain/src/money/amount.ts';

describe('requireProductionSources', () => {
  it.each(['/dev/mobile/stand-ins/clock.ts', 'test/support/emulators.ts', 'apps/a.test.tsx'])(
    'refuses a bundle that contains %s',
    (sourcePath) => {
      expect(() => requireProductionSources('app', [DOMAIN_PATH, sourcePath])).toThrow(sourcePath);
    },
  );

  it('refuses a list whose paths it cannot recognise', () => {
    expect(() => requireProductionSources('app', ['C:\\app\\index.ts'])).toThrow('lists no source');
  });
});
