import { buildEntry } from '../../../../test/support/build-documents';
import { readStatement } from '../../../../test/support/read-statement';
import { isDateInRange } from '../calendar/dates';
import { DEFAULT_CATEGORIES } from '../documents/category';
import { createCategorySuggester } from '../suggestion/category-suggester';
import { buildImportPreview, createImportDrafts } from './import-preview';

const USD_RATE = { currency: 'USD', rateCurrency: 'USD', rateToDefault: '1' };
const COFFEE_LINE = '2026-08-03,Coffee,-4.50';

async function buildPreview(lines, entries = []) {
  return buildImportPreview(await readStatement(['Date,Description,Amount,Category', ...lines]), {
    today: '2026-08-20',
    categories: DEFAULT_CATEGORIES,
    suggestCategory: createCategorySuggester({ categories: DEFAULT_CATEGORIES }),
    loadEntries: async (range) => entries.filter(({ date }) => isDateInRange(date, range)),
  });
}

async function getDuplicateKinds(lines, entryOverrides) {
  const entry = buildEntry({
    date: '2026-08-03',
    amountMinor: 450,
    note: 'Coffee',
    ...entryOverrides,
  });
  const { rows } = await buildPreview(lines, [entry]);
  return rows.map(({ duplicate }) => duplicate?.kind ?? null);
}

describe('duplicates', () => {
  it('matches one to one, so a second identical purchase is new', async () => {
    expect(await getDuplicateKinds([COFFEE_LINE, COFFEE_LINE])).toEqual(['exact', null]);
  });

  it('compares the first 10 characters without case', async () => {
    expect(
      await getDuplicateKinds(['2026-08-03,CORNER MARKET 12,-4.50'], { note: 'Corner mart' }),
    ).toEqual(['exact']);
  });

  it.each([
    ['a quick entry 3 days earlier', { note: '', date: '2026-07-31' }, 'possible'],
    ['a recurring entry 3 days later', { mode: 'recurring', date: '2026-08-06' }, 'possible'],
    ['a quick entry 4 days earlier', { note: '', date: '2026-07-30' }, null],
    ['an imported entry on another day', { mode: 'import', date: '2026-08-02' }, null],
    ['an entry in another currency', { currency: 'EUR' }, null],
    ['a refund', { isRefund: true }, null],
  ])('classifies a row with the same amount as %s', async (_, overrides, expectedKind) => {
    expect(await getDuplicateKinds([COFFEE_LINE], overrides)).toEqual([expectedKind]);
  });

  it('gives an entry to its exact match rather than to an earlier possible one', async () => {
    expect(await getDuplicateKinds(['2026-08-02,Tea,-4.50', COFFEE_LINE])).toEqual([null, 'exact']);
  });

  it('checks nothing when the same file is imported again', async () => {
    const lines = [
      COFFEE_LINE,
      COFFEE_LINE,
      '2026-08-04,,-9.00',
      '2026-08-05,Card 4111111111111111,-2.00',
    ];
    const entries = createImportDrafts((await buildPreview(lines)).rows, [USD_RATE], true).map(
      buildEntry,
    );
    const { rows } = await buildPreview(lines, entries);
    expect(rows.map(({ isChecked }) => isChecked)).toEqual([false, false, false, false]);
  });
});

describe('buildImportPreview', () => {
  it('leaves money coming in unchecked', async () => {
    const { rows } = await buildPreview([COFFEE_LINE, '2026-08-04,Salary,900.00']);
    expect(rows.map(({ isChecked }) => isChecked)).toEqual([true, false]);
  });

  it('skips a date after tomorrow', async () => {
    const { skippedRows } = await buildPreview(['2026-08-21,Tea,-1.00', '2026-08-22,Tea,-1.00']);
    expect(skippedRows).toMatchObject([{ line: 3, reason: 'futureDate' }]);
  });

  it('suggests a category from the description, then the file, then Other', async () => {
    const { rows } = await buildPreview([
      `${COFFEE_LINE},Misc`,
      '2026-08-04,Zxq,-1.00,Travel',
      '2026-08-04,Zxq,-2.00,',
    ]);
    expect(rows.map(({ categoryId }) => categoryId)).toEqual(['dining', 'travel', 'other']);
  });

  it('keeps the categories of a file that uses only the user’s own', async () => {
    expect((await buildPreview([`${COFFEE_LINE},Fun`])).rows[0].categoryId).toBe('fun');
  });
});

describe('createImportDrafts', () => {
  it('turns checked money coming in into a refund', async () => {
    const { rows } = await buildPreview([COFFEE_LINE, '2026-08-04,Refund,4.50']);
    const drafts = createImportDrafts([{ ...rows[1], isChecked: true }], [USD_RATE], true);
    expect(drafts).toMatchObject([{ amountMinor: 450, isRefund: true }]);
  });
});
