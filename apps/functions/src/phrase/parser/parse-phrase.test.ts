import { readFileSync } from 'node:fs';
import path from 'node:path';

import { extractEntriesContract } from '@tallypaw/domain/phrase/phrase-contracts';
import fc from 'fast-check';

import { parsePhrase } from './parse-phrase';

const CONTEXT = { today: '2027-03-21', currency: 'USD', isDayFirst: false };

const parseText = (text, context = {}) => parsePhrase(text, { ...CONTEXT, ...context });
const parseAmounts = (text, context?) =>
  parseText(text, context).map(({ amountMinor }) => amountMinor);

function listMisreadPhrases(fixtureName) {
  const lines = readFileSync(path.join(__dirname, 'fixtures', `${fixtureName}.jsonl`), 'utf8');
  const listPricedPurchases = (text) =>
    parseText(text)
      .filter(({ amountMinor }) => amountMinor !== null)
      .map(({ amountMinor, currency, categoryKey, date }) => ({
        amountMinor,
        currency,
        categoryKey,
        date,
      }));
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(
      ({ text, expected }) =>
        JSON.stringify(listPricedPurchases(text)) !== JSON.stringify(expected),
    )
    .map(({ text }) => text);
}

describe('labelled phrases', () => {
  it.each(['reference', 'common-forms', 'mixed', 'rare-words', 'mixed-2'])(
    'reads all of %s',
    (fixtureName) => {
      expect(listMisreadPhrases(fixtureName)).toEqual([]);
    },
  );

  it('reads the informal set, except a count that could be a price', () => {
    expect(listMisreadPhrases('informal')).toEqual(['12 drinks']);
  });

  it('reads the set with distracting numbers, except a purchase in two categories', () => {
    expect(listMisreadPhrases('distracting-numbers')).toEqual(['50 envelopes and stamps 14']);
  });
});

describe('amounts', () => {
  it('returns every purchase of a message', () => {
    expect(parseAmounts('metro 5, lunch 40, fruit 35')).toEqual([500, 4000, 3500]);
  });

  it.each(['I bought groceries', 'bought 2 coffees', 'lunch at 1pm'])(
    'guesses no amount for %s',
    (text) => {
      expect(parseAmounts(text)).toEqual([null]);
    },
  );

  it('reports an unpriced purchase beside a priced one', () => {
    expect(parseAmounts('coffee 4 and a taxi')).toEqual([400, null]);
  });

  it('reports no amount above the limit', () => {
    expect(parseAmounts('lunch 99999999999')).toEqual([null]);
  });

  it.each([
    ['12 50 for lunch', 1250],
    ['rent 1 200 €', 120000],
    ['1.200 euros rent', 120000],
    ['twelve fifty yen for ramen', 1250],
    ['lunch 12, no wait 13', 1300],
    ['sweater 40 20% off', 4000],
    ['3 pounds apples 6', 600],
    ['dinner 40 with a 6 tip', 4600],
    ['dinner 40 plus 20% tip', 4800],
  ])('reads %s as %i', (text, expected) => {
    expect(parseAmounts(text)).toEqual([expected]);
  });

  it.each([
    'lunch 12 with card 4111 1111 1111 1111',
    'lunch 12 on the card ending in 1234',
    'lunch 12 on visa 4242',
  ])('takes no card digits as an amount in %s', (text) => {
    expect(parseAmounts(text)).toEqual([1200]);
  });

  it('does not log the total of listed purchases again', () => {
    expect(parseAmounts('50 on groceries and 20 on gas, 70 total')).toEqual([5000, 2000]);
  });
});

describe('spoken digit pairs', () => {
  it.each([
    ['rent twelve fifty', 125000],
    ['flight to Denver three eighty', 38000],
    ['therapy session one fifty dollars', 15000],
  ])('reads %s as hundreds', (text, expected) => {
    expect(parseAmounts(text)).toEqual([expected]);
  });

  it.each([
    ['hotel breakfast nine fifty', 950],
    ['coffee at the hotel four fifty', 450],
    ['hotel eighty nine ninety', 8990],
    ['dentist nine dollars fifty', 950],
  ])('reads %s as cents', (text, expected) => {
    expect(parseAmounts(text)).toEqual([expected]);
  });
});

describe('currencies', () => {
  it('uses the minor digits of the default currency', () => {
    expect(parseAmounts('ramen 900', { currency: 'JPY' })).toEqual([900]);
  });

  it('reads dollars as the default currency when that is a dollar', () => {
    expect(parseText('$5 coffee', { currency: 'CAD' })).toMatchObject([{ currency: 'CAD' }]);
  });

  it('reads dollars as USD otherwise', () => {
    expect(parseText('$5 coffee', { currency: 'EUR' })).toMatchObject([{ currency: 'USD' }]);
  });
});

describe('dates', () => {
  it('follows the day-first order of the phone', () => {
    expect(parseText('lunch 14 on 3/2', { isDayFirst: true })).toMatchObject([
      { date: '2027-02-03' },
    ]);
  });

  it('reads a date directly before a currency symbol', () => {
    expect(parseText('hotel March 3 $80')).toMatchObject([
      { date: '2027-03-03', amountMinor: 8000 },
    ]);
  });

  it.each(['tickets for June 5 $80', 'hotel 200 next friday', 'hotel 200 on 2028-01-01'])(
    'uses today for the later event in %s',
    (text) => {
      expect(parseText(text)).toMatchObject([{ date: CONTEXT.today }]);
    },
  );
});

describe('notes', () => {
  it.each([
    ['fifteen dollars at the supermarket', 'Supermarket'],
    ['9 at Okafor & Sons', 'Okafor & Sons'],
    ['paid the electric bill, $84.10', 'Electric bill'],
    ['I had lunch for 12 at Joe’s yesterday', 'Lunch at Joe’s'],
  ])('describes %s as %s', (text, note) => {
    expect(parseText(text)).toMatchObject([{ note }]);
  });
});

describe('refunds', () => {
  it('sets isRefund for a returned purchase', () => {
    expect(parseText('returned the shoes, got 60 back')).toMatchObject([{ isRefund: true }]);
  });

  it('does not set isRefund for "returned home"', () => {
    expect(parseText('returned home and ordered pizza for 18')).toMatchObject([
      { isRefund: false },
    ]);
  });
});

it('returns purchases that satisfy the contract for any text', () => {
  const fragments = `12 1,5 .5 $ € k x and , point a half hundred on the 31st march ago days last
    friday 3/4 00 lunch each dollars cents 2027 İ ㍿ 🍦 total for`.split(/\s+/);
  const phrases = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.constant(' '), fc.string({ maxLength: 3 })), {
      maxLength: 30,
    })
    .chain((parts) => fc.constantFrom(parts.join(''), parts.join(' ')));
  fc.assert(
    fc.property(phrases, (text) => {
      extractEntriesContract.response.parse({ purchases: parseText(text) });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
