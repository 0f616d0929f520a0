import { CURRENCIES } from './currency';
import { searchCurrencies } from './search-currencies';

function listCodes(query, preferredCodes = []) {
  return searchCurrencies(query, preferredCodes).map(({ code }) => code);
}

describe('searchCurrencies', () => {
  it('lists every currency for an empty query', () => {
    expect(listCodes('')).toHaveLength(CURRENCIES.length);
  });

  it('finds a currency by name', () => {
    expect(listCodes('forint')).toEqual(['HUF']);
  });

  it('finds a currency by country', () => {
    expect(listCodes('portugal')).toEqual(['EUR']);
  });

  it('ranks an exact code above names that contain it', () => {
    expect(listCodes('try', ['USD'])[0]).toBe('TRY');
  });

  it('ranks preferred codes first', () => {
    expect(listCodes('', ['USD'])[0]).toBe('USD');
  });
});
