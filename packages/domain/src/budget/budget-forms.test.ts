import { createIncomeFormSchema, createLimitsFormSchema } from './budget-forms';

const OPTIONS = { currency: 'EUR', decimalMark: ',', getErrorMessage: (error) => error };

function createValues(totalText, amountText) {
  return { totalText, rows: [{ categoryId: 'housing', amountText }] };
}

describe('createLimitsFormSchema', () => {
  const schema = createLimitsFormSchema(OPTIONS);

  it('reads a decimal comma', () => {
    expect(schema.parse(createValues('', '14,99')).categoryLimits).toEqual({ housing: 1499 });
  });

  it('takes an empty field and zero as no limit', () => {
    expect(schema.parse(createValues('', '0'))).toEqual({
      overallLimitMinor: null,
      categoryLimits: {},
    });
  });

  it('reports a malformed limit on its own row', () => {
    expect(schema.safeParse(createValues('', '-5')).error.issues).toMatchObject([
      { path: ['rows', 0, 'amountText'], message: 'notANumber' },
    ]);
  });
});

describe('createIncomeFormSchema', () => {
  const schema = createIncomeFormSchema(OPTIONS);

  it('reads a decimal comma', () => {
    expect(schema.parse(createValues('14,99', '')).incomeMinor).toBe(1499);
  });

  it.each(['900', '901'])('refuses fixed costs of %s against an income of 900', (amountText) => {
    expect(schema.safeParse(createValues('900', amountText)).error.issues).toMatchObject([
      { message: 'nothingToDistribute' },
    ]);
  });
});
