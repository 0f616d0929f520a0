import { buildTextRows } from '../../../../test/support/build-text-rows';
import { parseReceipt } from './parse-receipt';

/** Lays out `label|amount` lines with the amounts aligned at the right. */
function parseLines(lines, options = {}) {
  const page = lines.map((line) => {
    const [label, amount = ''] = line.split('|');
    return label.padEnd(36) + amount.padStart(12);
  });
  return parseReceipt(buildTextRows(page.join('\n')), {
    dateOrder: 'MDY',
    defaultCurrency: 'USD',
    today: '2027-01-10',
    ...options,
  });
}

function listItems(lines) {
  return parseLines(lines).items.map(({ label, amount }) => `${label} ${amount}`);
}

describe('the total', () => {
  it('is the amount paid, not the discount', () => {
    const receipt = parseLines(['Pasta|8.00', 'Juice|4.00', 'Discount|-2.00', 'Total|10.00']);
    expect(receipt).toMatchObject({ total: '10.00', discount: '2.00' });
  });

  it('is null when it is cropped off', () => {
    expect(parseLines(['Pasta|8.00', 'Juice|4.00', 'Discount|-2.00']).total).toBeNull();
  });

  it('is null when the photo ends at the subtotal', () => {
    expect(parseLines(['Pasta|8.00', 'Subtotal|8.00', 'Tax|0.70']).total).toBeNull();
  });

  it.each([
    ['cash and change', ['Soup|6.50', 'Total|6.50', 'Cash|20.00', 'Change|13.50'], '6.50'],
    ['suggested tips', ['Soup|40.00', 'Total|40.00', '18% Tip|7.20', '20% Tip|8.00'], '40.00'],
    [
      'suggested totals',
      ['Soup|40.00', 'Total|40.00', '18%: Tip $7.20  Total|$47.20', '20%: Tip $8.00  Total|$48.00'],
      '40.00',
    ],
    ['a tip that was added', ['Soup|40.00', 'Total|40.00', 'Tip|8.00', 'Total|48.00'], '48.00'],
    ['a card slip', ['Amount|40.00', 'Tip|8.00', 'Total|48.00'], '48.00'],
    ['rounding', ['Tea|3.98', 'Total incl. GST|3.98', 'Rounding|0.02', 'Total|4.00'], '4.00'],
    [
      'rounding down without a sign',
      ['Tea|4.02', 'Total incl. GST|4.02', 'Rounding|0.02', 'Cash|4.00'],
      '4.00',
    ],
    [
      'a tax table',
      ['Tea|5.30', 'Total|5.30', 'GST Summary', 'SR  5.00|0.30', 'Total  5.00|0.30'],
      '5.30',
    ],
    ['savings', ['Tea|5.00', 'Total|5.00', 'Total savings|12.40'], '5.00'],
    ['a zero balance', ['Tea|5.00', 'Total|5.00', 'Visa|5.00', 'Balance due|0.00'], '5.00'],
    [
      'a split payment',
      ['Coat|80.00', 'Total|80.00', 'Gift card|25.00', 'Balance due|55.00', 'Visa|55.00'],
      '80.00',
    ],
    [
      'an order type as its label',
      ['Wrap|9.00', 'Subtotal|9.00', 'Tax|0.72', 'Eat in|9.72'],
      '9.72',
    ],
    ['a misread keyword', ['Wrap|9.00', 'T0TAI|9.00'], '9.00'],
    ['misread change', ['Wrap|9.50', 'Total|8.83', 'Cash|20.03', 'Change|1.20'], '8.83'],
    ['a thousands mark', ['Sofa|1.299,00', 'Summe EUR|1.299,00'], '1299.00'],
    ['a tax flag', ['Brot|2,49 A', 'zu zahlen|2,49 *'], '2.49'],
    ['a lost decimal mark', ['Nails|6.00', 'Total|6 00'], '6.00'],
  ])('is found on a receipt with %s', (_, lines, expectedTotal) => {
    expect(parseLines(lines).total).toBe(expectedTotal);
  });

  it('is doubtful when nothing else on the receipt agrees with it', () => {
    expect(parseLines(['Pasta|8.00', 'Total|9.00']).isTotalDoubtful).toBe(true);
  });

  it('has no decimals in yen', () => {
    const receipt = parseLines(['Onigiri|¥1,280', '合計|¥1,280'], { defaultCurrency: 'JPY' });
    expect(receipt.total).toBe('1280');
  });

  it('has three decimals in dinar', () => {
    const receipt = parseLines(['Dates|1.250', 'Total|1.250'], { defaultCurrency: 'KWD' });
    expect(receipt.total).toBe('1.250');
  });
});

describe('the items', () => {
  it('lose their quantity, code and unit price', () => {
    expect(
      listItems(['2 Iced Tea @ 2.50|5.00', 'BREAD 007225003712 F|2.88 N', 'Total|7.88']),
    ).toEqual(['Iced Tea 5.00', 'Bread 2.88']);
  });

  it.each([
    'Colgate Total',
    'Italian Sub',
    'Protein Bar',
    'Tri Tip',
    'Birthday Card',
    'Parking Coupon',
  ])('include "%s"', (label) => {
    expect(listItems(['Milk|2.00', `${label}|4.00`, 'Eggs|3.00', 'Total|9.00'])).toContain(
      `${label} 4.00`,
    );
  });

  it('take the name above a row of figures', () => {
    expect(listItems(['Qty  Price', 'Milo', '2 x  2.80|5.60', 'Total|5.60'])).toEqual([
      'Milo 5.60',
    ]);
  });

  it('take the name below when the figures come first', () => {
    expect(listItems(['Item  Qty  Price', '10027  1  5.25|5.25', 'Crepe', 'Total|5.25'])).toEqual([
      'Crepe 5.25',
    ]);
  });

  it('leave out a unit price on its own line', () => {
    expect(listItems(['Apples|3.00', '  2 @ 1.50', 'Milk|2.00', 'Total|5.00'])).toEqual([
      'Apples 3.00',
      'Milk 2.00',
    ]);
  });

  it('keep their names when curled paper shifts the prices by a line', () => {
    expect(listItems(['Server: Al 12:13', '|2.00', 'Soda|9.00', 'Burger', 'Total|11.00'])).toEqual([
      'Soda 2.00',
      'Burger 9.00',
    ]);
  });

  it('are doubtful where the decimal mark was inferred', () => {
    const { items } = parseLines(['Milk|2.00', 'Eggs|3 40', 'Total|5.40']);
    expect(items.map((item) => item.isDoubtful)).toEqual([false, true]);
  });

  it('keep an inferred amount when the receipt does not add up', () => {
    expect(listItems(['Soup|9.50', 'Steak|24 00', 'Total|36.50'])).toContain('Steak 24.00');
  });

  it('have card numbers masked', () => {
    expect(listItems(['Reload 4012 8888 8888 1881 gift|20.00', 'Total|20.00'])).toEqual([
      'Reload •••• gift 20.00',
    ]);
  });
});

describe('tax, tip and discount', () => {
  it('count a repeated tax once', () => {
    const lines = [
      'Soup|10.00',
      'Subtotal|10.00',
      'City tax|0.30',
      'State tax|0.50',
      'Total tax|0.80',
      'Total|10.80',
    ];
    expect(parseLines(lines).tax).toBe('0.80');
  });

  it('leave out tax that the prices include', () => {
    expect(parseLines(['Soup|12.00', 'VAT 20%|2.00', 'Total|12.00']).tax).toBeNull();
  });

  it('keep the tip apart from tax and fees', () => {
    const lines = ['Soup|10.00', 'Tax|0.80', 'Service charge|1.00', 'Tip|2.00', 'Total|13.80'];
    expect(parseLines(lines)).toMatchObject({ tax: '1.80', tip: '2.00' });
  });

  it('take a tip printed directly below the items', () => {
    expect(parseLines(['Soup|10.00', 'Tip|2.00', 'Total|12.00']).tip).toBe('2.00');
  });

  it('take a tax whose label lost its space', () => {
    expect(parseLines(['Soup|10.00', 'SALESTAX|0.80', 'AMOUNTDUE|10.80']).tax).toBe('0.80');
  });

  it('sum the discounts among the items', () => {
    const lines = ['Tea|4.00', 'Member price|1.00-', 'Jam|3.00', 'Coupon|0.50', 'Total|5.50'];
    expect(parseLines(lines).discount).toBe('1.50');
  });
});

describe('the date', () => {
  function readDate(line, options) {
    return parseLines([line, 'Tea|4.00', 'Total|4.00'], options);
  }

  it.each([
    '5/26/201612:53',
    '05/26/16 12:53',
    '05/26/1612:53PM',
    '26.05.2016',
    'Date:26-05-16',
    '2016-05-26',
    '26-May-2016 8:53:47P',
    "May26'16 08:12PM",
    'May 26, 2016',
    'THU MAY 26 20:49:53 2016',
    '12:5305/26/2016',
    '16:4305/26/16',
  ])('is read from "%s"', (line) => {
    expect(readDate(line).date).toBe('2016-05-26');
  });

  it('follows dateOrder when both readings are possible', () => {
    expect(readDate('03/04/2026', { dateOrder: 'DMY' }).date).toBe('2026-04-03');
  });

  it('is never in the future', () => {
    expect(readDate('09/01/2027').date).toBe('2027-01-09');
  });

  it('is not a return deadline', () => {
    expect(readDate('Return by 12/30/2026').date).toBeNull();
  });

  it('is doubtful when a foreign receipt could have the other order', () => {
    expect(readDate('03/04/2026  EUR').isDateDoubtful).toBe(true);
  });
});

describe('the merchant and currency', () => {
  it('skips a greeting and the address', () => {
    const lines = ['Welcome to BOOK BARN', '12 Mill Road', 'Atlas|9.00', 'Total|9.00'];
    expect(parseLines(lines).merchant).toBe('Book Barn');
  });

  it('takes a printed currency', () => {
    expect(parseLines(['Tea|2.00', 'Total|GBP2.00']).currency).toBe('GBP');
  });

  it('takes euros from the name of the tax', () => {
    expect(parseLines(['Thé|2,00', 'Total|2,00', 'TVA 10%|0,18']).currency).toBe('EUR');
  });

  it("reads a dollar sign as the user's own dollar", () => {
    expect(parseLines(['Tea|$2.00', 'Total|$2.00'], { defaultCurrency: 'CAD' }).currency).toBe(
      'CAD',
    );
  });
});

describe('a page without prices', () => {
  it('is no receipt', () => {
    expect(parseLines(['Chapter|12', 'The long way home|48'])).toBeNull();
  });
});
