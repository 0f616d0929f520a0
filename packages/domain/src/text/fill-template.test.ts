import { fillTemplate } from './fill-template';

describe('fillTemplate', () => {
  it('leaves a placeholder inside a value as text', () => {
    expect(fillTemplate('{category}: {amount}', { category: '{amount}', amount: '$1' })).toBe(
      '{amount}: $1',
    );
  });

  it('throws when a value is missing', () => {
    expect(() => fillTemplate('{amount}', {})).toThrow('values has no amount');
  });
});
