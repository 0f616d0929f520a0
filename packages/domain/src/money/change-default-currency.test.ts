import { buildEntry } from '../../../../test/support/build-documents';
import { applyMutation } from '../mutations/mutation';
import { summarizeSpending } from '../spending/summarize-spending';
import { listCurrencyChangeMutations, listSavedRates } from './change-default-currency';

const INR_PROFILE = { defaultCurrency: 'INR', conversionRates: {} };
const INR_ENTRY = buildEntry({ amountMinor: 10000, currency: 'INR' });

function changeCurrency(initialProfile, newCurrency, rate) {
  return listCurrencyChangeMutations(initialProfile, newCurrency, rate).reduce(
    (profile, mutation) => ({ ...profile, ...applyMutation(mutation, { profile }).profileChanges }),
    initialProfile,
  );
}

describe('listCurrencyChangeMutations', () => {
  it('converts entries of the previous default currency', () => {
    const profile = changeCurrency(INR_PROFILE, 'EUR', '0.0123');
    expect(summarizeSpending([INR_ENTRY], profile).totalMinor).toBe(123);
  });

  it('still converts them after a second change', () => {
    const profile = changeCurrency(changeCurrency(INR_PROFILE, 'EUR', '0.0123'), 'USD', '2');
    expect(summarizeSpending([INR_ENTRY], profile).totalMinor).toBe(246);
  });

  it('restores the exact total on changing back', () => {
    const profile = changeCurrency(changeCurrency(INR_PROFILE, 'EUR', '0.0123'), 'INR', '81');
    expect(summarizeSpending([INR_ENTRY], profile).totalMinor).toBe(10000);
  });

  it('prefers a saved rate to a chained one', () => {
    const conversionRates = { INR_EUR: '0.0123', INR_USD: '0.012' };
    const profile = changeCurrency({ defaultCurrency: 'EUR', conversionRates }, 'USD', '2');
    expect(profile.conversionRates.INR_USD).toBe('0.012');
  });
});

describe('listSavedRates', () => {
  it('lists only the rates to targetCurrency', () => {
    expect(listSavedRates({ INR_EUR: '0.0123', EUR_USD: '1.1' }, 'USD')).toEqual([
      { sourceCurrency: 'EUR', rate: '1.1' },
    ]);
  });
});
