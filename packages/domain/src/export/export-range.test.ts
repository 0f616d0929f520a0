import { listRangePresets } from './export-range';

describe('listRangePresets', () => {
  const findRange = (name) =>
    listRangePresets('2027-01-10', ['2027-01', '2024-02']).find((preset) => preset.name === name)
      .range;

  it('crosses the year boundary for last month', () => {
    expect(findRange('lastMonth')).toEqual({ start: '2026-12-01', end: '2026-12-31' });
  });

  it('spans the oldest to the newest month for everything', () => {
    expect(findRange('everything')).toEqual({ start: '2024-02-01', end: '2027-01-31' });
  });
});
