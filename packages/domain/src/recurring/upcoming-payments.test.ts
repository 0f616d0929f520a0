import { buildRecurringRule } from '../../../../test/support/build-documents';
import { getNextDueDate, summarizeUpcomingPayments } from './upcoming-payments';

const TARGET = { defaultCurrency: 'USD', conversionRates: {} };

describe('getNextDueDate', () => {
  it('starts in startMonth', () => {
    expect(getNextDueDate(buildRecurringRule({ startMonth: '2026-05' }))).toBe('2026-05-01');
  });

  it('clamps the day in the month after the last generated one', () => {
    const rule = buildRecurringRule({ dayOfMonth: 31, lastGeneratedMonth: '2028-01' });
    expect(getNextDueDate(rule)).toBe('2028-02-29');
  });

  it('returns null after endMonth', () => {
    const rule = buildRecurringRule({ endMonth: '2026-03', lastGeneratedMonth: '2026-03' });
    expect(getNextDueDate(rule)).toBeNull();
  });
});

describe('summarizeUpcomingPayments', () => {
  it('lists the next 30 days soonest first', () => {
    const rules = [
      buildRecurringRule({ dayOfMonth: 1, lastGeneratedMonth: '2026-03' }),
      buildRecurringRule({ dayOfMonth: 25, lastGeneratedMonth: '2026-02' }),
    ];
    const { payments } = summarizeUpcomingPayments(rules, '2026-03-21', TARGET);
    expect(payments.map(({ date }) => date)).toEqual(['2026-03-25', '2026-04-01']);
  });

  it("converts at the rule's rate", () => {
    const fields = { currency: 'EUR', rateToDefault: '1.1', rateCurrency: 'USD' };
    const rule = buildRecurringRule({ ...fields, startMonth: '2026-04' });
    expect(summarizeUpcomingPayments([rule], '2026-03-21', TARGET).totalMinor).toBe(5500);
  });

  it('leaves a payment without a rate out of the total', () => {
    const rule = buildRecurringRule({ currency: 'INR', startMonth: '2026-04' });
    expect(summarizeUpcomingPayments([rule], '2026-03-21', TARGET)).toMatchObject({
      totalMinor: 0,
      missingCurrencies: ['INR'],
    });
  });
});
