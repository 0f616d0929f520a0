import { findRangePreset, getPresetRange } from './range-presets';

describe('range presets', () => {
  it('takes last month from the previous year in January', () => {
    expect(getPresetRange('lastMonth', '2027-01-10')).toEqual({
      start: '2026-12-01',
      end: '2026-12-31',
    });
  });

  it('recognizes the range of a preset', () => {
    const range = { start: '2026-01-01', end: '2026-12-31' };
    expect(findRangePreset(range, '2027-01-10')).toBe('lastYear');
  });
});
