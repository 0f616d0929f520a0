import { buildRecurringRule } from '../../../../test/support/build-documents';
import { createRecurringFormSchema, toRecurringFormValues } from './recurring-form';

const TODAY = '2026-03-21';
const RULE = buildRecurringRule();

function parseForm(overrides, decimalMark = '.') {
  const values = { ...toRecurringFormValues(RULE, decimalMark), ...overrides };
  return createRecurringFormSchema(TODAY, decimalMark, String).safeParse(values);
}

describe('createRecurringFormSchema', () => {
  it("returns a rule's own fields when nothing is edited", () => {
    expect(RULE).toMatchObject(parseForm({}).data);
  });

  it('reads a decimal comma', () => {
    expect(parseForm({ amountText: '14,99' }, ',').data.amountMinor).toBe(1499);
  });

  it('accepts a rule of one month', () => {
    expect(parseForm({ startMonth: '2026-03', endMonth: '2026-03' }).success).toBe(true);
  });

  it.each([
    ['amountText', '0', 'notPositive'],
    ['categoryId', null, 'categoryMissing'],
    ['endMonth', '2025-12', 'endBeforeStart'],
    ['startMonth', '2016-02', 'startTooEarly'],
    [
      'rate',
      { currency: 'EUR', rateCurrency: 'USD', rateText: '0', isInverted: false },
      'rateInvalid',
    ],
  ])('refuses %s %j as %s', (field, value, message) => {
    expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('accepts the unchanged start of a rule that is over ten years old', () => {
    const oldRule = buildRecurringRule({ startMonth: '2010-01' });
    const schema = createRecurringFormSchema(TODAY, '.', String, oldRule);
    expect(schema.safeParse(toRecurringFormValues(oldRule, '.')).success).toBe(true);
  });
});
