import type { YearMonth } from '../calendar/dates';
import type { RecurringRule } from '../documents/recurring-rule';
import { convertRatedAmount, type ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';

interface FixedCostSummary {
  /** Monthly amounts by category id. */
  amounts: Map<string, number>;
  missingCurrencies: CurrencyCode[];
}

/** Totals the rules that pay in `month` by category. */
export function summarizeFixedCosts(
  rules: readonly RecurringRule[],
  month: YearMonth,
  target: ConversionTarget,
): FixedCostSummary {
  const amounts = new Map<string, number>();
  const missingCurrencies = new Set<CurrencyCode>();
  for (const rule of rules) {
    if (month < rule.startMonth || month > (rule.endMonth ?? month)) continue;
    const amountMinor = convertRatedAmount(rule, target);
    if (amountMinor === null) missingCurrencies.add(rule.rateCurrency);
    else amounts.set(rule.categoryId, (amounts.get(rule.categoryId) ?? 0) + amountMinor);
  }
  return { amounts, missingCurrencies: [...missingCurrencies] };
}
