import {
  inferStatementMapping,
  readSpendAmounts,
  readStatement,
} from '../../../../test/support/read-statement';

const HEADER = 'Date;Description;Amount';

describe('decimal mark', () => {
  it('reads -3.000 as thousands beside -12,50', async () => {
    expect(
      await readSpendAmounts([HEADER, '2026-03-14;Rent;-3.000', '2026-03-15;Lunch;-12,50']),
    ).toEqual([300000, 1250]);
  });

  it('reads -110.7 € as a fraction beside -116.62 €', async () => {
    expect(
      await readSpendAmounts([HEADER, '2026-03-14;Fuel; -110.7 €', '2026-03-15;Fuel; -116.62 €']),
    ).toEqual([11070, 11662]);
  });

  it('is null when every amount has three digits after the usual decimal mark', async () => {
    const mapping = await inferStatementMapping([
      'Date,Description,Amount',
      '2026-03-14,Lunch,-12.500',
    ]);
    expect(mapping.decimalMark).toBeNull();
  });
});

describe('date order', () => {
  it('applies one order to the whole file', async () => {
    const { transactions } = await readStatement([
      HEADER,
      '12/01/2026;Lunch;-1',
      '12/31/2026;Lunch;-2',
    ]);
    expect(transactions.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-31']);
  });

  it('is null when the file is ambiguous', async () => {
    expect((await inferStatementMapping([HEADER, '01/02/2026;Lunch;-1'])).dateOrder).toBeNull();
  });
});

describe('direction', () => {
  it.each([
    ['a Unicode minus', [HEADER, '2026-03-14;Lunch;−100,00'], [10000]],
    [
      'parentheses',
      [HEADER, '2026-03-14;Lunch;($30.00)', '2026-03-15;Acme;$400.00'],
      [3000, -40000],
    ],
    [
      'only positive amounts',
      [HEADER, '2026-03-14;Lunch;3.00', '2026-03-15;Taxi;4.00'],
      [300, 400],
    ],
    [
      'a card payment',
      [HEADER, '2026-03-14;Lunch;3.00', '2026-03-15;PAYMENT - THANK YOU;-3.00'],
      [300, -300],
    ],
    ['a CR suffix', [HEADER, '2026-03-14;Lunch;3.00', '2026-03-15;Acme;4.00 CR'], [300, -400]],
    ['a DR suffix', [HEADER, '2026-03-14;Lunch;3.00 DR', '2026-03-15;Acme;4.00'], [300, -400]],
    [
      'an indicator column',
      [`${HEADER};`, '2026-03-14;Lunch;3,00;S', '2026-03-15;Acme;4,00;H'],
      [300, -400],
    ],
    [
      'a type column with two-word markers',
      [`${HEADER};Type`, '2026-03-14;Lunch;3.00;Money out', '2026-03-15;Acme;4.00;ACH_CREDIT'],
      [300, -400],
    ],
    [
      'debit and credit columns',
      ['Date,Details,Paid in,Paid out', '2026-03-14,Lunch,,3.00', '2026-03-15,Acme,4.00,'],
      [300, -400],
    ],
    [
      'unnamed debit and credit columns',
      ['2026-03-14,Lunch,3.00,,97.00', '2026-03-15,Acme,,4.00,101.00'],
      [300, -400],
    ],
    [
      'a reversal in the debit column',
      ['Date,Details,Debit,Credit', '2026-03-14,Shoes,3.00,', '2026-03-15,Shoes,-3.00,'],
      [300, -300],
    ],
    [
      'an account with mostly income',
      [
        `${HEADER};Balance`,
        '2026-03-14;Ann;5;15',
        '2026-03-15;Bo;6;21',
        '2026-03-16;Cy;7;28',
        '2026-03-17;Di;-8;20',
      ],
      [-500, -600, -700, 800],
    ],
  ])('follows %s', async (_, lines, expectedAmounts) => {
    expect(await readSpendAmounts(lines)).toEqual(expectedAmounts);
  });
});

describe('unsigned amounts', () => {
  it('are spending beside one row whose wording suggests income', async () => {
    const lines = [HEADER, '2026-03-14;Lunch;3.00', '2026-03-15;Bottle deposit;4.00'];
    expect(await readSpendAmounts(lines)).toEqual([300, 400]);
  });

  it.each([
    ['heading', 'Payment method', 'Debit'],
    ['content', 'Type', 'Cash'],
  ])('ignore "Credit" in a column whose %s shows a payment method', async (_, name, method) => {
    const lines = [
      `${HEADER};${name}`,
      '2026-03-14;Lunch;3.00;Credit',
      '2026-03-15;Taxi;4.00;Credit',
      `2026-03-16;Tea;5.00;${method}`,
    ];
    expect(await readSpendAmounts(lines)).toEqual([300, 400, 500]);
  });
});

describe('columns', () => {
  it('does not take a fee column for money coming in', async () => {
    const { skippedRows } = await readStatement([
      `${HEADER};Fee`,
      '2026-03-14;Lunch;-3.00;',
      '2026-03-15;Account;;-2.00',
    ]);
    expect(skippedRows).toMatchObject([{ line: 3, reason: 'missingAmount' }]);
  });

  it('prefers the purchase date to the posting date', async () => {
    const mapping = await inferStatementMapping([
      'Posted Date,Transaction Date,Amount',
      '2026-03-16,2026-03-14,-3.00',
    ]);
    expect(mapping.dateColumn).toBe(1);
  });

  it('uses the posting date for a row without a purchase date', async () => {
    const { transactions } = await readStatement([
      'Posted Date,Transaction Date,Amount',
      '2026-03-16,2026-03-14,-3.00',
      '2026-03-31,,-1.00',
    ]);
    expect(transactions.map(({ date }) => date)).toEqual(['2026-03-14', '2026-03-31']);
  });

  it('prefers the billed amount and its currency to the original ones', async () => {
    const { transactions } = await readStatement([
      'Date,Original amount,Original currency,Amount,Currency',
      '2026-03-14,-500,JPY,-3.00,EUR',
    ]);
    expect(transactions[0]).toMatchObject({ amountMinor: 300, currency: 'EUR' });
  });

  it('recognises an unnamed running balance before the amount', async () => {
    const lines = [
      '2026-03-14,Lunch,97.00,3.00',
      '2026-03-15,Taxi,93.00,4.00',
      '2026-03-16,Tea,91.50,1.50',
    ];
    expect(await readSpendAmounts(lines)).toEqual([300, 400, 150]);
  });

  it('never falls back to the balance when the amounts are unreadable', async () => {
    await expect(
      readStatement([`${HEADER};Balance`, '2026-03-14;Lunch;#REF!;97.00']),
    ).rejects.toMatchObject({ code: 'noTransactions' });
  });

  it('takes the currency from the amount heading', async () => {
    expect(
      (await inferStatementMapping(['Date,Payee,Amount (CHF)', '2026-03-14,Lunch,-3.00'])).currency,
    ).toBe('CHF');
  });
});

describe('a header in an unknown language', () => {
  const lines = ['Tarehe,Maelezo,Kiasi', '2026-03-14,Duka,-3.00'];

  it('is mapped by the content of its columns', async () => {
    expect((await readStatement(lines)).transactions[0].description).toBe('Duka');
  });

  it('is not listed as a skipped row', async () => {
    expect((await readStatement(lines)).skippedRows).toEqual([]);
  });
});
