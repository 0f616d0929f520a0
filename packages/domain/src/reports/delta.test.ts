import { getDelta } from './delta';

describe('getDelta', () => {
  it.each([
    [110, 100, { kind: 'increase', percent: 10 }],
    [69, 100, { kind: 'decrease', percent: 31 }],
    [100, 100, { kind: 'unchanged' }],
    [100, 0, { kind: 'new' }],
    [100, -20, { kind: 'new' }],
    [-50, 100, { kind: 'decrease', percent: 150 }],
  ])('describes %d against a base of %d', (currentMinor, baseMinor, expected) => {
    expect(getDelta(currentMinor, baseMinor)).toEqual(expected);
  });
});
