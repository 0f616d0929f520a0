import { applyMessage, applyRate } from './chat-drafts';

const TODAY = '2027-03-21';
const USD_RATE = { currency: 'USD', rateCurrency: 'USD', rateToDefault: '1' };
const EUR_RATE = { currency: 'EUR', rateCurrency: 'USD', rateToDefault: '1.1' };

function buildDraft(overrides) {
  const emptyDraft = { amountMinor: null, categoryId: null, note: '', isRefund: false };
  return { ...emptyDraft, currency: 'USD', rate: USD_RATE, date: TODAY, ...overrides };
}

const unpriced = buildDraft({ note: 'Groceries', categoryId: 'groceries', date: '2027-03-20' });
const uncategorized = buildDraft({ note: 'Okafor', amountMinor: 900 });

describe('applyMessage', () => {
  it('completes the first draft with a bare amount, keeping its date', () => {
    const message = { drafts: [buildDraft({ amountMinor: 4200 })], categoryId: null };
    expect(applyMessage([unpriced], message, TODAY)).toEqual([{ ...unpriced, amountMinor: 4200 }]);
  });

  it('takes the currency from the answer', () => {
    const answer = buildDraft({ amountMinor: 4200, currency: 'EUR', rate: null });
    const drafts = applyMessage([unpriced], { drafts: [answer], categoryId: null }, TODAY);
    expect(drafts).toMatchObject([{ currency: 'EUR', rate: null }]);
  });

  it('keeps the question open when the message is another purchase', () => {
    const taxi = buildDraft({ amountMinor: 1800, categoryId: 'transport' });
    const message = { drafts: [taxi], categoryId: 'transport' };
    expect(applyMessage([unpriced], message, TODAY)).toEqual([taxi, unpriced]);
  });

  it('completes the first draft with a typed category name', () => {
    const drafts = applyMessage([uncategorized], { drafts: [], categoryId: 'pets' }, TODAY);
    expect(drafts).toEqual([{ ...uncategorized, categoryId: 'pets' }]);
  });

  it('never overwrites an amount', () => {
    const other = buildDraft({ amountMinor: 500 });
    const drafts = applyMessage([uncategorized], { drafts: [other], categoryId: null }, TODAY);
    expect(drafts).toEqual([other, uncategorized]);
  });

  it('returns null for a message that neither answers nor adds', () => {
    expect(applyMessage([unpriced], { drafts: [], categoryId: null }, TODAY)).toBeNull();
  });
});

describe('applyRate', () => {
  it('sets the rate of the drafts in its currency only', () => {
    const drafts = ['EUR', 'JPY', 'EUR'].map((currency) => buildDraft({ currency, rate: null }));
    expect(applyRate(drafts, EUR_RATE).map(({ rate }) => rate)).toEqual([EUR_RATE, null, EUR_RATE]);
  });
});
