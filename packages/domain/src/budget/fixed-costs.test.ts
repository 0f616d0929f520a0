import { buildRecurringRule, USD_TARGET } from '../../../../test/support/build-documents';
import { summarizeFixedCosts } from './fixed-costs';

const summarizeRules = (rules) =>
  summarizeFixedCosts(rules.map(buildRecurringRule), '2026-03', USD_TARGET);

describe('summarizeFixedCosts', () => {
  it('adds the rules of one category', () => {
    expect(summarizeRules([{}, { amountMinor: 700 }]).amounts.get('housing')).toBe(5700);
  });

  it('leaves out rules that have ended or not begun', () => {
    expect(summarizeRules([{ endMonth: '2026-02' }, { startMonth: '2026-04' }]).amounts.size).toBe(
      0,
    );
  });

  it('reports the currency of a rule that has no rate', () => {
    expect(summarizeRules([{ currency: 'EUR' }]).missingCurrencies).toEqual(['EUR']);
  });
});
