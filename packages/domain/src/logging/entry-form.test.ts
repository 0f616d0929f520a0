import { createEntryFormSchema, toEntryFormValues } from './entry-form';

const validValues = {
  amountText: '12.50',
  rate: { currency: 'EUR', rateCurrency: 'EUR', rateText: '', isInverted: false },
  categoryId: 'groceries',
  date: '2027-03-21',
  note: '',
  paymentMethod: null,
  items: [],
  isRefund: false,
  isPrivate: false,
};

function parseForm(overrides, decimalMark = '.') {
  const schema = createEntryFormSchema('2027-03-21', decimalMark, (error) => error);
  return schema.safeParse({ ...validValues, ...overrides });
}

function listErrors(overrides) {
  return parseForm(overrides).error.issues.map(({ path, message }) => [path.join('.'), message]);
}

describe('createEntryFormSchema', () => {
  it('reads a decimal comma', () => {
    expect(parseForm({ amountText: '14,99' }, ',').data.amountMinor).toBe(1499);
  });

  it('accepts tomorrow', () => {
    expect(parseForm({ date: '2027-03-22' }).success).toBe(true);
  });

  it.each([
    [{ amountText: '0' }, 'amountText', 'notPositive'],
    [{ amountText: '100000000.01' }, 'amountText', 'tooLarge'],
    [{ categoryId: null }, 'categoryId', 'categoryMissing'],
    [{ date: '2027-03-23' }, 'date', 'dateTooLate'],
    [{ rate: { ...validValues.rate, currency: 'GBP', rateText: '0' } }, 'rate', 'rateInvalid'],
    [
      { items: [{ label: 'Milk', amountText: '', categoryId: null }] },
      'items.0.amountText',
      'notPositive',
    ],
  ])('rejects %j at %s', (overrides, path, message) => {
    expect(listErrors(overrides)).toEqual([[path, message]]);
  });

  it('reports every invalid field at once', () => {
    expect(listErrors({ amountText: '', categoryId: null })).toHaveLength(2);
  });

  it('gives an item without a category the category of its entry', () => {
    const items = [{ label: 'Milk', amountText: '3', categoryId: null }];
    expect(parseForm({ items }).data.items[0].categoryId).toBe('groceries');
  });

  it('drops an item row that was left blank', () => {
    const items = [{ label: ' ', amountText: '', categoryId: null }];
    expect(parseForm({ items }).data.items).toEqual([]);
  });
});

describe('toEntryFormValues', () => {
  it('gives values that parse back to the same fields', () => {
    const fields = {
      amountMinor: 463872,
      currency: 'LYD',
      rateCurrency: 'USD',
      rateToDefault: '0.205',
      categoryId: 'groceries',
      date: '2027-03-01',
      note: 'Market',
      paymentMethod: 'cash',
      items: [{ label: 'Bandages', amountMinor: 1500, categoryId: 'health' }],
      isRefund: true,
      isPrivate: true,
    };
    expect(parseForm(toEntryFormValues(fields, ','), ',').data).toEqual(fields);
  });
});
