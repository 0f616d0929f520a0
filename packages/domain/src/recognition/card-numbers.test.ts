import { isCardNumber, maskRecognizedText } from './card-numbers';

describe('maskRecognizedText', () => {
  it.each([
    ['VISA4012888888881881', 'VISA••••'],
    ['Card: 4012-8888-8888-1881', 'Card: ••••'],
    ['3782 822463 10005', '••••'],
    ['4012.8888.8888.1881', '••••'],
    ['4012 88B8 8888 1881', '••••'],
    ['4012 8888 8888 1881 12/27', '•••• 12/27'],
    ['007225003712 12.88', '•••• 12.88'],
  ])('masks %s', (text, expectedText) => {
    expect(maskRecognizedText(text)).toBe(expectedText);
  });

  it.each(['5/26/201612:53', 'Tel 617-868-8800', '2 19.99 39.98'])('keeps %s', (text) => {
    expect(maskRecognizedText(text)).toBe(text);
  });
});

describe('isCardNumber', () => {
  it('rejects a 13-digit barcode', () => {
    expect(isCardNumber('4078500017343')).toBe(false);
  });
});
