import { createAmountTextCodec } from './amount-text';
import { createReceiptDraft, getTotalDifference, toEntryValues } from './receipt-draft';

const RECEIPT = {
  merchant: 'Corner Market',
  isRestaurant: false,
  date: '2026-12-21',
  isDateDoubtful: false,
  currency: null,
  items: [
    { label: 'Bread', amount: '5.20', isDoubtful: false, categoryKey: 'groceries' },
    { label: 'Bandages', amount: '3.40', isDoubtful: false, categoryKey: 'health' },
    { label: 'Zorblat', amount: '3.10', isDoubtful: false, categoryKey: null },
  ],
  tax: '0.80',
  tip: '1.00',
  discount: '1.00',
  total: '12.50',
  isTotalDoubtful: false,
};

function buildDraft(changes = {}) {
  return createReceiptDraft(
    { ...RECEIPT, ...changes },
    {
      today: '2027-01-10',
      suggestCategory: (_, defaultKey) => defaultKey ?? null,
      rate: { currency: 'USD', rateCurrency: 'USD', rateText: '', isInverted: false },
      isPrivate: false,
    },
  );
}

describe('createReceiptDraft', () => {
  it('gives an unknown item the main category', () => {
    expect(buildDraft().items[2].categoryId).toBe('groceries');
  });

  it('uses today with a warning when the date is missing', () => {
    expect(buildDraft({ date: null })).toMatchObject({
      date: '2027-01-10',
      dateWarning: 'missing',
    });
  });
});

describe('getTotalDifference', () => {
  it('is 0 when items, tax, tip and discount give the total', () => {
    expect(getTotalDifference(buildDraft())).toBe(0);
  });

  it('is positive when an item is missing', () => {
    expect(getTotalDifference(buildDraft({ total: '14.50' }))).toBe(200);
  });
});

describe('toEntryValues', () => {
  it('files the entry under the category with the largest sum', () => {
    const draft = buildDraft();
    draft.items[2].categoryId = 'health';
    expect(toEntryValues(draft, '.').categoryId).toBe('health');
  });

  it('has no category while an item lacks one', () => {
    expect(toEntryValues(buildDraft({ items: RECEIPT.items.slice(2) }), '.').categoryId).toBeNull();
  });

  it('keeps the printed figure when the currency changes', () => {
    const draft = buildDraft({ total: '1500' });
    draft.rate.currency = 'JPY';
    expect(toEntryValues(draft, '.').amountText).toBe('1500');
  });
});

describe('createAmountTextCodec', () => {
  const codec = createAmountTextCodec('EUR', ',', (error) => error);

  it('reads a decimal comma', () => {
    expect(codec.requiredSchema.parse('14,99')).toBe('14.99');
  });

  it('reads an empty optional field as null', () => {
    expect(codec.optionalSchema.parse('')).toBeNull();
  });
});
