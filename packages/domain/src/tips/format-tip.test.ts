import { PERSONALITIES } from '../documents/pet';
import { ADVICE_TEMPLATES } from './advice-templates';
import { formatTip } from './format-tip';

const OPTIONS = { personality: 'strict', categoryName: 'Dining', currency: 'USD', locale: 'en-US' };
const FACTS = {
  categoryId: 'dining',
  monthlySavingMinor: 300,
  name: 'Video',
  purchaseCount: 8,
  subscriptionCount: 3,
  totalMinor: 3600,
  recentMinor: 1800,
  usualMinor: 1200,
  weekendDayMinor: 1500,
  weekdayMinor: 200,
  previousMinor: 1299,
  currentMinor: 1599,
  spentMinor: 9000,
  limitMinor: 10_000,
  projectedMinor: 13_000,
};

describe('formatTip', () => {
  it('quotes the figures of the pattern as evidence', () => {
    expect(formatTip({ kind: 'priceRise', ...FACTS }, OPTIONS).evidence).toBe(
      'The monthly price went from $12.99 to $15.99.',
    );
  });

  it('names an unnamed bill by its category', () => {
    expect(formatTip({ kind: 'priceRise', ...FACTS, name: '' }, OPTIONS).title).toBe(
      'A bill in Dining costs more',
    );
  });

  it.each(Object.keys(ADVICE_TEMPLATES.kind))(
    'formats %s differently for each personality',
    (kind) => {
      const lines = PERSONALITIES.map(
        (personality) => formatTip({ kind, ...FACTS }, { ...OPTIONS, personality }).advice,
      );

      expect(new Set(lines).size).toBe(PERSONALITIES.length);
    },
  );
});
