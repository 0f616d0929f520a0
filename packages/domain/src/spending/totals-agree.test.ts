import fc from 'fast-check';
import { parse } from 'papaparse';

import {
  buildBudget,
  buildEntriesByMonth,
  buildEntry,
} from '../../../../test/support/build-documents';
import { buildExportSource, PDF_TEXT } from '../../../../test/support/build-export';
import { getBudgetOverview } from '../budget/budget-overview';
import { getDateInMonth } from '../calendar/dates';
import { CATEGORY_KEYS } from '../documents/category';
import { generateCsvChunks } from '../export/csv-export';
import { generatePdfChunks } from '../export/pdf-export';
import { formatAmount, toMinorUnits } from '../money/amount';
import { listMemberTotals } from '../reports/member-totals';
import { buildMonthReport } from '../reports/month-report';
import { buildYearReport } from '../reports/year-report';

const MONTH = '2026-03';
const TODAY = '2026-03-21';
const TARGET = { defaultCurrency: 'USD', conversionRates: { GBP_USD: '1.2735' } };
const BUDGET = buildBudget({
  overallLimitMinor: 100_000,
  categoryLimits: Object.fromEntries(CATEGORY_KEYS.map((key) => [key, 10_000])),
});

const amountMinor = fc.integer({ min: 1, max: 10_000_000 });
const categoryId = fc.constantFrom(...CATEGORY_KEYS);
const entryLists = fc.array(
  fc
    .record({
      ownerId: fc.constantFrom('a', 'b'),
      date: fc.integer({ min: 1, max: 22 }).map((day) => getDateInMonth(MONTH, day)),
      amountMinor,
      categoryId,
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      rateToDefault: fc.constantFrom('0.0067', '1.0843', '3.257'),
      rateCurrency: fc.constantFrom('USD', 'GBP'),
      isRefund: fc.boolean(),
      items: fc.array(fc.record({ label: fc.constant('Item'), amountMinor, categoryId }), {
        maxLength: 5,
      }),
    })
    .map(buildEntry),
  { minLength: 1, maxLength: 40 },
);

const sumAmounts = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);

/** Calls `check` with what each screen computes from the same random entries. */
function assertForAllLedgers(check) {
  fc.assert(
    fc.property(entryLists, (entries) => {
      const entriesByMonth = buildEntriesByMonth(entries);
      const context = { entriesByMonth, target: TARGET, today: TODAY, isPremium: false };
      const ledger = { entriesByMonth, budgets: [BUDGET] };
      check({
        overview: getBudgetOverview({
          ledger,
          recurringRules: [],
          month: MONTH,
          today: TODAY,
          target: TARGET,
        }),
        monthReport: buildMonthReport(MONTH, context),
        yearReport: buildYearReport(MONTH, context),
        source: buildExportSource(entries, { target: TARGET }),
      });
    }),
    { seed: 5, numRuns: 200 },
  );
}

describe('totals over mixed currencies, items and refunds', () => {
  it('agree between Home, Budget, Reports and the CSV export', () => {
    assertForAllLedgers(({ overview, monthReport, yearReport, source }) => {
      const csv = [...generateCsvChunks(source, '.')].join('');
      const rows = parse(csv, { header: true, skipEmptyLines: true }).data;
      const csvMinor = sumAmounts(rows.map((row) => toMinorUnits(row['Converted to USD'], 'USD')));

      expect([
        overview.summary.totalMinor,
        overview.status.overall.spentMinor,
        monthReport.totalMinor,
        yearReport.totalMinor,
        sumAmounts(monthReport.categories.map((row) => row.totalMinor)),
        sumAmounts(listMemberTotals(source.entries, TARGET).map((row) => row.totalMinor)),
      ]).toEqual(Array(6).fill(csvMinor));
    });
  });

  it('agree between Budget and Reports in each category', () => {
    assertForAllLedgers(({ overview, monthReport }) => {
      for (const row of monthReport.categories) {
        expect(overview.status.categories.get(row.categoryId).spentMinor).toBe(row.totalMinor);
      }
    });
  });

  it('agree between Reports and the PDF export', () => {
    assertForAllLedgers(({ monthReport, source }) => {
      const html = [...generatePdfChunks({ ...source, text: PDF_TEXT })].join('');

      expect(html).toContain(
        `Total spent</span><b>${formatAmount(monthReport.totalMinor, 'USD', 'en-US')}</b>`,
      );
    });
  });
});
