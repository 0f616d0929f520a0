import {
  createRateInput,
  invertRateInput,
  listUsedCurrencies,
  resolveRateInput,
  toRateInput,
} from './rate-input';

const profile = { defaultCurrency: 'USD', lastUsedRates: { EUR_USD: '1.08' } };
const yenInput = { currency: 'JPY', rateCurrency: 'USD', rateText: '', isInverted: false };

describe('createRateInput', () => {
  it('prefills the last-used rate with the locale decimal mark', () => {
    expect(createRateInput('EUR', profile, ',').rateText).toBe('1,08');
  });

  it('does not default an unknown foreign rate to 1', () => {
    expect(resolveRateInput(createRateInput('JPY', profile, '.'), '.')).toBeNull();
  });
});

describe('resolveRateInput', () => {
  it('gives the default currency a rate of 1', () => {
    expect(resolveRateInput(createRateInput('USD', profile, '.'), '.').rateToDefault).toBe('1');
  });

  it('reads a decimal comma', () => {
    expect(resolveRateInput({ ...yenInput, rateText: '0,0067' }, ',').rateToDefault).toBe('0.0067');
  });

  it('inverts a rate typed in the other direction', () => {
    const input = { ...yenInput, rateText: '160', isInverted: true };
    expect(resolveRateInput(input, '.').rateToDefault).toBe('0.00625');
  });

  it.each(['0', '0.00', '-1', 'abc'])('rejects the rate "%s"', (rateText) => {
    expect(resolveRateInput({ ...yenInput, rateText, isInverted: true }, '.')).toBeNull();
  });
});

describe('toRateInput', () => {
  it('restores the direction in which the rate was typed', () => {
    const typedInput = { ...yenInput, rateText: '149.3', isInverted: true };
    expect(toRateInput(resolveRateInput(typedInput, '.'), '.')).toEqual(typedInput);
  });

  it.each(['0.0067', '1.08', '0.00669792364367', '25000', '0.00000000000000000001'])(
    'resolves back to the stored rate %s',
    (rateToDefault) => {
      const rate = { currency: 'JPY', rateCurrency: 'USD', rateToDefault };
      expect(resolveRateInput(toRateInput(rate, ','), ',')).toEqual(rate);
    },
  );
});

describe('invertRateInput', () => {
  it('converts the typed rate', () => {
    expect(invertRateInput({ ...yenInput, rateText: '0.00625' }, '.')).toEqual({
      ...yenInput,
      rateText: '160',
      isInverted: true,
    });
  });
});

describe('listUsedCurrencies', () => {
  it('lists the default currency first and each currency once', () => {
    expect(listUsedCurrencies(profile)).toEqual(['USD', 'EUR']);
  });
});
