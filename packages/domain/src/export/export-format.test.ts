import { findSizeProblem } from './export-format';

describe('findSizeProblem', () => {
  it.each([
    [0, 'csv', 'empty'],
    [5000, 'pdf', null],
    [5001, 'pdf', 'tooLong'],
    [50_000, 'csv', null],
  ])('for %d entries as %s returns %s', (entryCount, format, expected) => {
    expect(findSizeProblem(entryCount, format)).toBe(expected);
  });
});
