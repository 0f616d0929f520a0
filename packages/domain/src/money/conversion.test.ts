import { convertAtRate, invertRate, parseRate } from './conversion';

describe('convertAtRate', () => {
  it('accounts for both currencies’ digits', () => {
    expect(convertAtRate(1500, 'JPY', 'USD', '0.0067')).toBe(1005);
  });

  it('rounds a half up where binary floating point would round down', () => {
    expect(convertAtRate(100, 'EUR', 'USD', '1.005')).toBe(101);
  });
});

describe('parseRate', () => {
  it('reads a decimal comma', () => {
    expect(parseRate('0,025', ',')).toBe('0.025');
  });

  it.each(['', '0', '0.00', '-1', 'abc'])('refuses "%s"', (text) => {
    expect(parseRate(text, '.')).toBeNull();
  });
});

describe('invertRate', () => {
  it('keeps twelve significant digits', () => {
    expect(invertRate('150')).toBe('0.00666666666667');
  });
});
