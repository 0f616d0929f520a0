import { buildEntry, USD_TARGET } from '../../../../test/support/build-documents';
import { DEFAULT_CATEGORIES } from '../documents/category';
import { buildModelBudget } from './model-budget';

function buildLines(overrides = {}) {
  return buildModelBudget({
    monthlyTotalMinor: 200_050,
    demographics: { ageBand: '25to34', householdType: 'single' },
    categories: DEFAULT_CATEGORIES,
    periods: [],
    target: USD_TARGET,
    ...overrides,
  }).lines;
}

const findLine = (lines, categoryId) => lines.find((line) => line.categoryId === categoryId);

describe('buildModelBudget', () => {
  it('splits the monthly total exactly', () => {
    expect(buildLines().reduce((sum, line) => sum + line.modelMinor, 0)).toBe(200_050);
  });

  it('averages the shares of the age band and the household type', () => {
    // Dining is 3918 of 58763 dollars for ages 25 to 34, and 2249 of 42239 for one person: 6.0%.
    expect(findLine(buildLines(), 'dining').modelMinor).toBe(12_000);
  });

  it('gives health a larger share at 65 than under 25', () => {
    const [younger, older] = ['under25', '65plus'].map((ageBand) =>
      findLine(buildLines({ demographics: { ageBand, householdType: 'single' } }), 'health'),
    );

    expect(older.modelMinor).toBeGreaterThan(younger.modelMinor);
  });

  it('shows a custom category with its own spend and no model amount', () => {
    const periods = [{ entries: [buildEntry({ categoryId: 'pets' })] }];

    expect(findLine(buildLines({ periods }), 'pets')).toMatchObject({
      modelMinor: 0,
      ownMinor: 1000,
    });
  });

  it('has no own figures without history', () => {
    expect(findLine(buildLines(), 'dining').ownMinor).toBeNull();
  });
});
